import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme';
import { toneColors, useColors } from '../../theme';
import type { IconName } from '../Icon/Icon';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './style';

interface NoticeProps {
    icon: IconName;
    tone?: Tone;
    title?: string;
    message: string;
    /** Controls shown below the message. */
    children?: ReactNode;
}

/** A tinted inline message. */
export function Notice({ icon, tone = 'neutral', title, message, children }: NoticeProps) {
    const colors = useColors();
    const { foreground, background } = toneColors[tone];

    return (
        <View style={[styles.notice, { backgroundColor: colors[background] }]}>
            <Icon name={icon} size={18} color={foreground} />
            <View style={styles.body}>
                {title !== undefined && (
                    <Text variant="secondary" weight="bold" color={foreground}>
                        {title}
                    </Text>
                )}
                <Text variant="secondary" color={foreground}>
                    {message}
                </Text>
                {children && <View style={styles.actions}>{children}</View>}
            </View>
        </View>
    );
}
