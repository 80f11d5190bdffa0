import { routes } from '../../content';
import type { Route } from '../../content';
import type { PositionFix } from '../whereabouts';

export function getRoute(routeId: string): Route {
    return routes.find(({ id }) => id === routeId)!;
}

export function buildFix(overrides: Partial<PositionFix> = {}): PositionFix {
    return {
        lat: -8.41123,
        lon: 116.45789,
        accuracyM: 8,
        altitudeM: 3700,
        timestamp: Date.parse('2027-07-10T09:41:00+08:00'),
        ...overrides,
    };
}
