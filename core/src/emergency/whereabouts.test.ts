import { routes } from '../content';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { buildFix, getRoute } from './test/builders';
import {
    describeCheckpointDistance,
    findReferenceCheckpoint,
    formatFixAge,
    isFixOutdated,
} from './whereabouts';

const ROUTE = getRoute('merbabu-suwanting');
const TRAILHEAD = ROUTE.checkpoints[0]!;
const AT_TRAILHEAD = { lat: TRAILHEAD.lat, lon: TRAILHEAD.lon };

describe('findReferenceCheckpoint', () => {
    it('returns the nearest checkpoint for a fix on a route', () => {
        const nearest = findReferenceCheckpoint(routes, buildFix(AT_TRAILHEAD));

        expect(nearest?.checkpoint.name).toBe('Basecamp Suwanting');
    });

    it('returns a checkpoint 2 km from a fix that is off the route', () => {
        const fix = buildFix({ ...AT_TRAILHEAD, lon: TRAILHEAD.lon - 0.018 });

        expect(findReferenceCheckpoint([ROUTE], fix)).toMatchObject({ isOnRoute: false });
    });

    it('returns null for a fix in Jakarta', () => {
        expect(findReferenceCheckpoint(routes, buildFix({ lat: -6.2, lon: 106.8 }))).toBeNull();
    });

    it('returns null for a fix with an accuracy of 2 km', () => {
        const fix = buildFix({ ...AT_TRAILHEAD, accuracyM: 2000 });

        expect(findReferenceCheckpoint(routes, fix)).toBeNull();
    });
});

describe('describeCheckpointDistance', () => {
    it.each([
        [12, true, 'At Basecamp Suwanting'],
        [204, true, 'About 200 m from Basecamp Suwanting'],
        [997, true, 'About 1 km from Basecamp Suwanting'],
        [1840, false, 'Off the route, about 1.8 km from Basecamp Suwanting'],
    ])('describes %i m with isOnRoute %s as "%s"', (distanceM, isOnRoute, expected) => {
        const nearest = { route: ROUTE, checkpoint: TRAILHEAD, distanceM, isOnRoute };

        expect(describeCheckpointDistance(nearest)).toBe(expected);
    });
});

describe('formatFixAge', () => {
    it.each([
        [-5000, 'just now'],
        [59_000, 'just now'],
        [12 * MINUTE_MS, '12 min ago'],
        [HOUR_MS, '1 hour ago'],
        [2 * DAY_MS, '2 days ago'],
    ])('formats an age of %i ms as "%s"', (ageMs, expected) => {
        expect(formatFixAge(buildFix({ timestamp: 0 }), ageMs)).toBe(expected);
    });
});

describe('isFixOutdated', () => {
    it.each([
        [4, false],
        [5, true],
    ])('at an age of %i minutes returns %s', (ageMinutes, expected) => {
        expect(isFixOutdated(buildFix({ timestamp: 0 }), ageMinutes * MINUTE_MS)).toBe(expected);
    });
});
