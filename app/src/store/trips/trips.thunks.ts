import type { HealthInput, Trip } from '@puncak/core';
import { DEFAULT_TRIP_SCHEDULE, getMountain, normalizeHealthInput } from '@puncak/core';
import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '../createStore';
import { healthChanged, tripCreated } from './trips.slice';

/** Returns the new trip's id. */
export function createTrip(plan: Pick<Trip, 'mountainId' | 'routeId' | 'date'>): AppThunk<string> {
    return (dispatch) => {
        const id = nanoid();
        dispatch(
            tripCreated({
                ...plan,
                id,
                name: getMountain(plan.mountainId).name,
                createdAt: new Date().toISOString(),
                schedule: DEFAULT_TRIP_SCHEDULE,
                gear: { checkedItemIds: [], customItems: [] },
                health: null,
                isHealthSubmitted: false,
                unreadableHealth: null,
            }),
        );
        return id;
    };
}

export function submitHealth(tripId: string, input: HealthInput): AppThunk {
    return (dispatch) => {
        const health = { ...normalizeHealthInput(input), evaluatedAt: new Date().toISOString() };
        dispatch(healthChanged({ tripId, health }));
    };
}
