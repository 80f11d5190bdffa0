import { getElement } from './getElement';
import { isCamp, listProposableSites } from './overnightSites';
import type { DaySpan, Waypoint } from './types';
import { getWalkingMinutes, isSummitDay } from './waypoints';

export const MAX_DAY_WALKING_MINUTES = 10 * 60;
const MAX_PROPOSED_NIGHT_COUNT = 4;

// In order of priority: each cost outweighs any realistic total of the costs below it.
const EXCESS_MINUTE_COST = 1e8;
const NIGHT_AT_POST_COST = 1e7;
const NIGHT_COST = 1e6;
const SUMMIT_DAY_MINUTE_COST = 100;

interface Proposal {
    nights: Waypoint[];
    cost: number;
}

function calculateDayCost(span: DaySpan): number {
    const walkingMinutes = getWalkingMinutes(span);
    const excessMinutes = Math.max(0, walkingMinutes - MAX_DAY_WALKING_MINUTES);
    const summitDayMinutes = isSummitDay(span) ? walkingMinutes : 0;
    // The square is smallest when the remaining days are of equal length.
    const imbalanceCost = (walkingMinutes / 60) ** 2;
    return (
        excessMinutes * EXCESS_MINUTE_COST +
        summitDayMinutes * SUMMIT_DAY_MINUTE_COST +
        imbalanceCost
    );
}

function calculateNightCost({ checkpoint }: Waypoint): number {
    return NIGHT_COST + (isCamp(checkpoint) ? 0 : NIGHT_AT_POST_COST);
}

/**
 * Chooses the nights that keep each day within `MAX_DAY_WALKING_MINUTES`, or closest to it.
 * Ties go to camps over posts, then to fewer nights, then to the shortest summit day.
 */
export function proposeNights(waypoints: Waypoint[], permittedNightCount: number | null) {
    const sites = listProposableSites(waypoints);
    const finish = getElement(waypoints, -1);
    const cache = new Map<string, Proposal>();

    function findBestProposal(from: Waypoint, maxNightCount: number): Proposal {
        const cacheKey = `${from.index}:${maxNightCount}`;
        const cachedProposal = cache.get(cacheKey);
        if (cachedProposal) {
            return cachedProposal;
        }
        let best: Proposal = { nights: [], cost: calculateDayCost({ from, to: finish }) };
        const isNightUseful =
            maxNightCount > 0 && getWalkingMinutes({ from, to: finish }) > MAX_DAY_WALKING_MINUTES;
        for (const to of isNightUseful ? sites.filter(({ index }) => index > from.index) : []) {
            const rest = findBestProposal(to, maxNightCount - 1);
            const cost = calculateDayCost({ from, to }) + calculateNightCost(to) + rest.cost;
            if (cost < best.cost) {
                best = { nights: [to, ...rest.nights], cost };
            }
        }
        cache.set(cacheKey, best);
        return best;
    }

    const maxNightCount = permittedNightCount ?? MAX_PROPOSED_NIGHT_COUNT;
    return findBestProposal(getElement(waypoints, 0), maxNightCount).nights;
}
