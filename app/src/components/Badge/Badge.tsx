import { View } from 'react-native';
import type { Tone } from '../../theme';
import { toneColors, useColors } from '../../theme';
import type { IconName } from '../Icon/Icon';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './style';

export interface BadgeProps {
    label: string;
    tone?: Tone;
    icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
    const colors = useColors();
    const { foreground, background } = toneColors[tone];

    return (
        <View style={[styles.badge, { backgroundColor: colors[background] }]}>
            {icon && <Icon name={icon} size={14} color={foreground} />}
            <Text variant="caption" weight="bold" color={foreground} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}
