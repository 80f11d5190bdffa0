import type { Point, ProfilePoint, Rect, Route } from '@puncak/core';
import { getElevationProfile } from '@puncak/core';
import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useColors } from '../../theme';
import { ProfileArea } from './ProfileArea';
import { CHART_HEIGHT } from './style';

interface ProfileChartProps {
    route: Route;
    plot: Rect;
    toPoint: (point: ProfilePoint) => Point;
}

/** The part of the chart that does not change during a drag. */
export const ProfileChart = memo(function ProfileChart({
    route,
    plot,
    toPoint,
}: ProfileChartProps) {
    const colors = useColors();
    const checkpointPoints = route.checkpoints
        .slice(1, -1)
        .flatMap(({ distanceKm, elevationM }) =>
            elevationM === null ? [] : [toPoint([distanceKm, elevationM])],
        );

    return (
        <>
            <Path
                d={`M${plot.x} ${plot.y}h${plot.width}m0 ${plot.height / 2}h${-plot.width}`}
                stroke={colors.divider}
                strokeDasharray={[4, 4]}
            />
            <ProfileArea
                points={getElevationProfile(route).map(toPoint)}
                baseline={CHART_HEIGHT}
                strokeWidth={2.5}
            />
            {checkpointPoints.map(({ x, y }, index) => (
                <Circle
                    key={index}
                    cx={x}
                    cy={y}
                    r={3.5}
                    fill={colors.surface}
                    stroke={colors.action}
                    strokeWidth={1.75}
                />
            ))}
        </>
    );
});
