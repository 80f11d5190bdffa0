import type { Trip } from '@puncak/core';
import { countCheckedEssentials, groupTrips } from '@puncak/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { selectRoutes } from '../routes.selectors';
import type { StoredTrip } from './trips.slice';

export function selectTrip(state: RootState, tripId: string): StoredTrip | undefined {
    return state.trips[tripId];
}

export const selectTrips = createSelector([(state: RootState) => state.trips], (trips) =>
    Object.values(trips),
);

/** Pass `now` from `useNow`, so that the result is memoized. */
export const selectTripGroups = createSelector(
    [selectTrips, selectRoutes, (_state: RootState, now: number) => now],
    groupTrips,
);

/** The earliest trip that is not past; it may be under way. */
export function selectNextTrip(state: RootState, now: number): Trip | undefined {
    return selectTripGroups(state, now).upcoming[0];
}

export function selectEssentialCount(state: RootState, tripId: string): number {
    const trip = selectTrip(state, tripId);
    return trip ? countCheckedEssentials(trip.gear) : 0;
}

export function selectIsItemChecked(state: RootState, tripId: string, itemId: string): boolean {
    return selectTrip(state, tripId)?.gear.checkedItemIds.includes(itemId) ?? false;
}
