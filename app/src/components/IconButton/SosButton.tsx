import { useNavigation } from '@react-navigation/native';
import type { RootStackParamList } from '../../navigation/types';
import { toneColors, useColors } from '../../theme';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './style';

const VARIANT_COLORS = {
    surface: { foreground: 'danger', background: 'surface' },
    primary: toneColors.primary,
    call: { foreground: 'onCall', background: 'call' },
} as const;

interface SosButtonProps {
    variant?: keyof typeof VARIANT_COLORS;
    params?: RootStackParamList['Emergency'];
}

export function SosButton({ variant = 'surface', params }: SosButtonProps) {
    const navigation = useNavigation();
    const colors = useColors();
    const { foreground, background } = VARIANT_COLORS[variant];

    return (
        <Touchable
            aria-label="SOS, open the emergency card"
            onPress={() => navigation.navigate('Emergency', params)}
            style={[styles.button, { backgroundColor: colors[background] }]}
        >
            <Text variant="secondary" weight="bold" color={foreground} maxFontSizeMultiplier={1.3}>
                SOS
            </Text>
        </Touchable>
    );
}
