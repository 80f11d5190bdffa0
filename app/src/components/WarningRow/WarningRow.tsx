import type { TripWarning } from '@puncak/core';
import { View } from 'react-native';
import { toneColors, useColors } from '../../theme';
import type { IconName } from '../Icon/Icon';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './style';
import { SEVERITY_TONES, WARNING_ICONS } from './warningStyles';

interface WarningRowProps {
    warning: TripWarning;
    /** The second line. */
    detail: string;
    trailingIcon?: IconName;
    onPress: () => void;
}

export function WarningRow({
    warning: { kind, severity, title },
    detail,
    trailingIcon = 'chevron-right',
    onPress,
}: WarningRowProps) {
    const colors = useColors();
    const { foreground, background } = toneColors[SEVERITY_TONES[severity]];

    return (
        <Touchable
            aria-label={`${title}. ${detail}`}
            onPress={onPress}
            style={[styles.row, { backgroundColor: colors[background] }]}
        >
            <Icon name={WARNING_ICONS[kind]} size={22} color={foreground} />
            <View style={styles.text}>
                <Text weight="bold" color={foreground}>
                    {title}
                </Text>
                <Text variant="secondary" color={foreground}>
                    {detail}
                </Text>
            </View>
            <Icon name={trailingIcon} color={foreground} />
        </Touchable>
    );
}
