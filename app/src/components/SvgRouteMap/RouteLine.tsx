import type { Point } from '@puncak/core';
import { formatSvgPath } from '@puncak/core';
import { G, Path } from 'react-native-svg';
import { useColors } from '../../theme';
import { OTHER_ROUTE_WIDTH, ROUTE_CASING_WIDTH, ROUTE_LINE_WIDTH } from '../RouteMap/layout';

const HALO_WIDTH = 18;
const ROUTE_DASHES = [9, 12];
const OTHER_ROUTE_DASHES = [5, 7];
const LINE_STYLE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function RouteLine({ lines, isDashed }: { lines: Point[][]; isDashed: boolean }) {
    const colors = useColors();
    const path = formatSvgPath(lines);
    const dashes = isDashed ? ROUTE_DASHES : undefined;

    return (
        <G {...LINE_STYLE}>
            <Path
                d={path}
                stroke={colors.routeLine}
                strokeOpacity={0.16}
                strokeWidth={HALO_WIDTH}
            />
            <Path
                d={path}
                stroke={colors.routeCasing}
                strokeWidth={ROUTE_CASING_WIDTH}
                strokeDasharray={dashes}
            />
            <Path
                testID="route-line"
                d={path}
                stroke={colors.routeLine}
                strokeWidth={ROUTE_LINE_WIDTH}
                strokeDasharray={dashes}
            />
        </G>
    );
}

export function OtherRouteLines({ lines }: { lines: Point[][] }) {
    const colors = useColors();

    return (
        <Path
            {...LINE_STYLE}
            d={formatSvgPath(lines)}
            stroke={colors.outline}
            strokeOpacity={0.6}
            strokeWidth={OTHER_ROUTE_WIDTH}
            strokeDasharray={OTHER_ROUTE_DASHES}
        />
    );
}
