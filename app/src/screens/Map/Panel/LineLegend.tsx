import type { Route } from '@puncak/core';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../../theme';
import { OverlayText } from '../OverlayText';
import { useStyles } from './style';

/** Says how far the drawn line can be trusted, and credits a recorded track. */
export function LineLegend({ route: { track } }: { route: Route }) {
    const styles = useStyles();
    const colors = useColors();
    const trackText = track?.credit ? `Recorded track · ${track.credit}` : 'Recorded track';

    return (
        <View style={styles.fact}>
            <Svg aria-hidden width={26} height={4}>
                <Path
                    d="M2 2H24"
                    stroke={colors.routeLine}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeDasharray={track ? undefined : [3.5, 5.75]}
                />
            </Svg>
            <OverlayText
                variant="caption"
                color="textSecondary"
                numberOfLines={2}
                style={styles.fill}
            >
                {track ? trackText : 'Overview line, not the exact trail'}
            </OverlayText>
        </View>
    );
}
