import type { Route } from '@puncak/core';
import {
    estimateHikingMinutes,
    formatDuration,
    formatKilometers,
    formatMeters,
} from '@puncak/core';
import { StatRow } from './StatRow';

export function RouteStats({ route }: { route: Route }) {
    return (
        <StatRow
            stats={[
                { label: 'One way', value: formatKilometers(route.distanceKm) },
                { label: 'Est. time up', value: formatDuration(estimateHikingMinutes(route)) },
                { label: 'Gain', value: formatMeters(route.gainM) },
            ]}
        />
    );
}
