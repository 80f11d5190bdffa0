import { getMountain } from '../content';
import type { Route } from '../content';
import type { NearestCheckpoint } from '../route';
import { formatCoordinate, formatMeters } from '../text';
import { formatClockTime, formatDate, getUtcOffsetMinutes, toCalendarDate } from '../time';
import type { CalendarDate } from '../time';
import { SEARCH_AND_RESCUE_NUMBER } from './rescueNumbers';
import { describeCheckpointDistance, formatRouteTitle } from './whereabouts';
import type { PositionFix } from './whereabouts';

export interface EmergencyDetails {
    fix: PositionFix | null;
    nearest: NearestCheckpoint | null;
    /** The route that the hiker chose, which is not necessarily the one that they are on. */
    plannedRoute: Route | null;
    departureDate: CalendarDate | null;
}

/** The message can be delivered hours later, so it carries the time of the fix, not its age. */
function formatFixTime(fix: PositionFix, route: Route | null): string {
    const timeZone = route ? getMountain(route.mountainId).timeZone : 'WIB';
    const utcOffsetMinutes = getUtcOffsetMinutes(timeZone);
    const date = formatDate(toCalendarDate(fix.timestamp, utcOffsetMinutes), 'short');
    return `${formatClockTime(fix.timestamp, utcOffsetMinutes)} ${timeZone}, ${date}`;
}

function buildPositionLines({ fix, nearest, plannedRoute }: EmergencyDetails): string[] {
    if (!fix) {
        return ['My phone has no position.'];
    }
    const accuracy = fix.accuracyM === null ? '' : ` (within ${formatMeters(fix.accuracyM)})`;
    const lines = [
        `Position: ${formatCoordinate(fix)}${accuracy}`,
        `Taken at ${formatFixTime(fix, nearest?.route ?? plannedRoute)}`,
    ];
    if (nearest) {
        lines.push(
            describeCheckpointDistance(nearest),
            `Nearest route: ${formatRouteTitle(nearest.route)}`,
        );
    }
    return lines;
}

/** A route without a trip was only viewed on the map, so a known checkpoint supersedes it. */
export function describePlan({
    nearest,
    plannedRoute,
    departureDate,
}: EmergencyDetails): string | null {
    if (!plannedRoute) {
        return null;
    }
    const title = formatRouteTitle(plannedRoute);
    if (departureDate) {
        return `Planned route: ${title}, from ${formatDate(departureDate, 'short')}`;
    }
    return nearest ? null : `Last route viewed: ${title}`;
}

/** The wording avoids "°" and "±", which are outside GSM-7 and would double the SMS part count. */
export function buildEmergencyMessage(details: EmergencyDetails): string {
    return [
        `SOS. I need help on a hike. Call search and rescue (Basarnas) on ${SEARCH_AND_RESCUE_NUMBER}.`,
        ...buildPositionLines(details),
        describePlan(details),
    ]
        .filter((line) => line !== null)
        .join('\n');
}
