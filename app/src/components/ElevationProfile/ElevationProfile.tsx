import type { Point, ProfilePoint, Route, RoutePoint } from '@puncak/core';
import {
    createProfileScale,
    formatKilometers,
    formatMeters,
    getElevationProfile,
} from '@puncak/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useColors } from '../../theme';
import { Text } from '../Text/Text';
import { ProfileChart } from './ProfileChart';
import { ProfileSlider } from './ProfileSlider';
import { CHART_HEIGHT, PLOT_INSET, useStyles } from './style';

const MAX_AXIS_FONT_SCALE = 1.3;

function formatProfilePoint([distanceKm, elevationM]: ProfilePoint): string {
    return `${formatKilometers(distanceKm)} · ${formatMeters(elevationM)}`;
}

function ProfileCursor({ x, y }: Point) {
    const colors = useColors();

    return (
        <>
            <Path d={`M${x} 0V${CHART_HEIGHT}`} stroke={colors.amber} strokeWidth={2} />
            <Circle
                cx={x}
                cy={y}
                r={6}
                fill={colors.amber}
                stroke={colors.surface}
                strokeWidth={2}
            />
        </>
    );
}

/** A short label leaves room for the cursor's readout. */
function AxisLabel({ point, isShort }: { point: ProfilePoint; isShort: boolean }) {
    return (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
            {isShort ? formatMeters(point[1]) : formatProfilePoint(point)}
        </Text>
    );
}

interface ElevationProfileProps {
    route: Route;
    cursor?: RoutePoint | null;
    /** Makes the chart draggable. `distanceKm` can lie beyond either end of the route. */
    onCursorChange?: (distanceKm: number) => void;
}

/** Renders nothing for a route without elevation. */
export function ElevationProfile({ route, cursor, onCursorChange }: ElevationProfileProps) {
    const styles = useStyles();
    const [size, handleLayout] = useLayoutSize();
    const width = size?.width ?? 0;
    const { profile, plot, toPoint } = useMemo(() => {
        const profile = getElevationProfile(route);
        const plot = {
            x: PLOT_INSET,
            y: PLOT_INSET,
            width: width - 2 * PLOT_INSET,
            height: CHART_HEIGHT - 2 * PLOT_INSET,
        };
        return { profile, plot, toPoint: createProfileScale(profile, route.distanceKm, plot) };
    }, [route, width]);

    const [start, end] = [profile[0], profile.at(-1)];
    if (!start || !end) {
        return null;
    }
    const cursorPoint: ProfilePoint | null =
        cursor && cursor.elevationM !== null ? [cursor.distanceKm, cursor.elevationM] : null;

    return (
        <View testID="elevation-profile" onLayout={handleLayout}>
            <Svg aria-hidden width={width} height={CHART_HEIGHT}>
                {size && <ProfileChart route={route} plot={plot} toPoint={toPoint} />}
                {cursorPoint && <ProfileCursor {...toPoint(cursorPoint)} />}
            </Svg>
            <View style={styles.axis}>
                <AxisLabel point={start} isShort={cursorPoint !== null} />
                {cursorPoint && (
                    <Text
                        variant="caption"
                        weight="bold"
                        color="warning"
                        maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
                        style={styles.readout}
                    >
                        {formatProfilePoint(cursorPoint)}
                    </Text>
                )}
                <AxisLabel point={end} isShort={cursorPoint !== null} />
            </View>
            {onCursorChange && (
                <ProfileSlider
                    plot={plot}
                    totalKm={route.distanceKm}
                    valueKm={cursor?.distanceKm ?? 0}
                    valueText={formatProfilePoint(cursorPoint ?? start)}
                    onChange={onCursorChange}
                />
            )}
        </View>
    );
}
