import { View } from 'react-native';
import type { Tone } from '../../theme';
import { radii, toneColors, useColors } from '../../theme';
import type { IconName } from '../Icon/Icon';
import { Icon } from '../Icon/Icon';
import { styles } from './style';

interface IconTileProps {
    icon: IconName;
    tone?: Tone;
    size?: number;
    isRound?: boolean;
}

export function IconTile({ icon, tone = 'success', size = 40, isRound = false }: IconTileProps) {
    const colors = useColors();
    const { foreground, background } = toneColors[tone];
    const shape = { width: size, height: size, borderRadius: isRound ? radii.pill : radii.card };

    return (
        <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
            <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
        </View>
    );
}
