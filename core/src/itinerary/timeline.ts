import type { Checkpoint } from '../content';
import { isCamp } from './overnightSites';
import type { Itinerary, ItineraryDay, TimedWaypoint } from './types';

export type TimelineEventKind =
    | 'start'
    | 'checkpoint'
    | 'top'
    | 'descentStart'
    | 'night'
    | 'finish'
    | 'sunrise'
    | 'sunset'
    | 'turnaround';

export interface TimelineEvent {
    kind: TimelineEventKind;
    timestamp: number;
    /** Null for the sun, the turnaround and the start of the descent. */
    checkpoint: Checkpoint | null;
}

export interface TimelineSection {
    /** Null when the day is not split at the top. */
    direction: 'up' | 'down' | null;
    events: TimelineEvent[];
}

/** A night outside a known camp needs the basecamp's agreement. */
export function isUnconfirmedNight({ kind, checkpoint }: TimelineEvent): boolean {
    return kind === 'night' && checkpoint !== null && !isCamp(checkpoint);
}

function getEventKind(waypoint: TimedWaypoint, day: ItineraryDay, isLastDay: boolean) {
    if (waypoint.index === day.from.index) {
        return 'start';
    }
    if (waypoint.index === day.to.index) {
        return isLastDay ? 'finish' : 'night';
    }
    return waypoint.stage === 'top' ? 'top' : 'checkpoint';
}

function listWaypointEvents(day: ItineraryDay, isLastDay: boolean): TimelineEvent[] {
    return day.waypoints.map((waypoint) => ({
        kind: getEventKind(waypoint, day, isLastDay),
        timestamp: waypoint.timestamp,
        checkpoint: waypoint.checkpoint,
    }));
}

function sortByTime(events: TimelineEvent[]): TimelineEvent[] {
    return events.sort((first, second) => first.timestamp - second.timestamp);
}

/** Orders one day's checkpoints and sun times. A summit day is split at the top. */
export function buildTimeline(day: ItineraryDay, isLastDay: boolean): TimelineSection[] {
    const events = sortByTime([
        ...listWaypointEvents(day, isLastDay),
        { kind: 'sunrise', timestamp: day.sunriseTimestamp, checkpoint: null },
        { kind: 'sunset', timestamp: day.sunsetTimestamp, checkpoint: null },
    ]);
    if (!day.topStop) {
        return [{ direction: null, events }];
    }

    const { departureTimestamp, turnaroundTimestamp } = day.topStop;
    return [
        {
            direction: 'up',
            events: sortByTime([
                ...events.filter(({ timestamp }) => timestamp < departureTimestamp),
                { kind: 'turnaround', timestamp: turnaroundTimestamp, checkpoint: null },
            ]),
        },
        {
            direction: 'down',
            events: [
                { kind: 'descentStart', timestamp: departureTimestamp, checkpoint: null },
                ...events.filter(({ timestamp }) => timestamp >= departureTimestamp),
            ],
        },
    ];
}

/** The whole trip in a few events: the start, the nights, the top and the finish. */
export function buildTripOutline({ days }: Itinerary): TimelineEvent[] {
    return days.flatMap((day, dayIndex) =>
        listWaypointEvents(day, dayIndex === days.length - 1).filter(
            ({ kind }) => kind !== 'checkpoint' && (kind !== 'start' || dayIndex === 0),
        ),
    );
}
