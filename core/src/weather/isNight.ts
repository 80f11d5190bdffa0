import { getMountainDate } from '../time';
import type { Mountain } from '../content';
import { getDaylight } from '../itinerary/sunTimes';

/** Whether `timestamp` (epoch milliseconds) is between sunset and sunrise at `mountain`. */
export function isNight(mountain: Mountain, timestamp: number): boolean {
    const daylight = getDaylight(mountain, getMountainDate(mountain, timestamp));
    return timestamp < daylight.sunriseTimestamp || timestamp >= daylight.sunsetTimestamp;
}
