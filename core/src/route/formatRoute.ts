import type { Route } from '../content';
import { formatKilometers } from '../text';
import { formatDuration } from '../time';
import { estimateHikingMinutes } from './hikingTime';

/** "8.0 km · 3:40" */
export function formatDistanceAndTime(route: Route): string {
    return `${formatKilometers(route.distanceKm)} · ${formatDuration(estimateHikingMinutes(route))}`;
}
