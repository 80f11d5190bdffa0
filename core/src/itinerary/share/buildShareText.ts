import { SEARCH_AND_RESCUE_NUMBER } from '../../emergency';
import { formatCoordinate } from '../../text';
import { formatClockTime, HOUR_MS } from '../../time';
import { formatDayAndTime, formatTripLength } from '../formatItinerary';
import { getElement } from '../getElement';
import type { Itinerary, ItineraryDay, ItineraryInput } from '../types';

const OVERDUE_DELAY_MS = 3 * HOUR_MS;

/** The time at which the hiker's contact should call search and rescue. */
function getOverdueTimestamp({ endTimestamp }: Itinerary): number {
    return endTimestamp + OVERDUE_DELAY_MS;
}

function describeDay(day: ItineraryDay, { days, top, utcOffsetMinutes }: Itinerary): string {
    const formatTime = (timestamp: number) => formatClockTime(timestamp, utcOffsetMinutes);
    const endLabel = day === days.at(-1) ? 'back at' : 'night at';
    const legs = [
        `${formatDayAndTime(day.startTimestamp, utcOffsetMinutes)} leave ${day.from.checkpoint.name}`,
        day.topStop && `${formatTime(day.topStop.arrivalTimestamp)} ${top.checkpoint.name}`,
        `${formatTime(day.endTimestamp)} ${endLabel} ${day.to.checkpoint.name}`,
    ];
    return legs.filter(Boolean).join('; ');
}

/** Plain text for a contact. It takes no `Trip`, so that health answers cannot reach it. */
export function buildShareText(
    itinerary: Itinerary,
    { mountain, route }: Pick<ItineraryInput, 'mountain' | 'route'>,
): string {
    const { days, endTimestamp, utcOffsetMinutes } = itinerary;
    const formatZonedTime = (timestamp: number) =>
        `${formatDayAndTime(timestamp, utcOffsetMinutes)} ${mountain.timeZone}`;
    const trailhead = getElement(route.checkpoints, 0);

    return [
        `My hiking plan: Gunung ${mountain.name}, ${mountain.province}`,
        `Route: ${route.name}`,
        `Trailhead: ${route.trailheadName} (${formatCoordinate(trailhead)})`,
        `${formatTripLength(itinerary)}. Times are in ${mountain.timeZone} (UTC+${utcOffsetMinutes / 60}).`,
        '',
        ...days.map((day, index) => `Day ${index + 1}: ${describeDay(day, itinerary)}`),
        '',
        `Expected return: ${formatZonedTime(endTimestamp)}`,
        `Please call ${SEARCH_AND_RESCUE_NUMBER} if you have not heard from me by ${formatZonedTime(getOverdueTimestamp(itinerary))}. That is Basarnas, Indonesia's search and rescue service.`,
    ].join('\n');
}
