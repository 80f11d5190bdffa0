import type { Checkpoint } from '../content';
import type { ItineraryInput, Waypoint } from './types';

/** The Wilderness Medical Society's low-risk limit for a first night. */
export const MAX_SLEEP_ELEVATION_M = 2800;

/** Mountains whose permits were reported to cover two days and one night. */
const PERMITTED_NIGHT_COUNTS: Record<string, number> = { ciremai: 1, semeru: 1 };

/** Rinjani's Plawangan rims are the only crater rims with established campsites. */
export function isCamp({ kind, name }: Checkpoint): boolean {
    return kind === 'camp' || (kind === 'crater_rim' && name.startsWith('Plawangan'));
}

export function isAboveSleepLimit({ elevationM }: Checkpoint): boolean {
    return elevationM !== null && elevationM > MAX_SLEEP_ELEVATION_M;
}

/** The waypoints that the hiker may choose for a night: no trailhead, summit, rim or hazard. */
export function listOvernightOptions(waypoints: Waypoint[]): Waypoint[] {
    const unsafeKinds = ['summit', 'secondary_summit', 'crater_rim', 'hazard'];
    return waypoints
        .slice(1, -1)
        .filter(({ checkpoint }) => isCamp(checkpoint) || !unsafeKinds.includes(checkpoint.kind));
}

/** The waypoints that a default plan may propose for a night. */
export function listProposableSites(waypoints: Waypoint[]): Waypoint[] {
    return listOvernightOptions(waypoints).filter(
        ({ checkpoint }) =>
            (isCamp(checkpoint) || checkpoint.kind === 'post') && !isAboveSleepLimit(checkpoint),
    );
}

/** Null when no limit is known. Semeru's limit was reported for trips up to its access limit. */
export function getPermittedNightCount({ mountain, schedule }: ItineraryInput): number | null {
    return schedule.isAccessConfirmed ? null : (PERMITTED_NIGHT_COUNTS[mountain.id] ?? null);
}
