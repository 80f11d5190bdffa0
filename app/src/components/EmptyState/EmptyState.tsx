import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Text } from '../Text/Text';
import { styles } from './style';

interface EmptyStateProps {
    icon: IconName;
    tone?: Tone;
    title: string;
    message: string;
    /** The next action. */
    children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
    return (
        <View style={styles.container}>
            <IconTile icon={icon} tone={tone} size={72} isRound />
            <Text role="heading" variant="section" style={styles.centered}>
                {title}
            </Text>
            <Text color="textSecondary" style={styles.centered}>
                {message}
            </Text>
            {children && <View style={styles.actions}>{children}</View>}
        </View>
    );
}
