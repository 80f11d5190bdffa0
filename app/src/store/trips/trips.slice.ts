import type { CalendarDate, CustomGearItem, HealthAnswer, Trip, TripSchedule } from '@puncak/core';
import { isGearPassed, resetScheduleForRoute } from '@puncak/core';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

export interface StoredTrip extends Trip {
    /** Health ciphertext that could not be decrypted; kept until the hiker answers or clears. */
    unreadableHealth: string | null;
}

type TripsState = Record<string, StoredTrip>;

/** Creates a reducer for one trip. An action for a deleted trip changes nothing. */
function createTripReducer<Payload>(update: (trip: StoredTrip, payload: Payload) => void) {
    return (state: TripsState, { payload }: PayloadAction<{ tripId: string } & Payload>) => {
        const trip = state[payload.tripId];
        if (trip) {
            update(trip, payload);
            trip.isHealthSubmitted &&= isGearPassed(trip.gear);
        }
    };
}

function uncheckItem({ gear }: StoredTrip, itemId: string): void {
    gear.checkedItemIds = gear.checkedItemIds.filter((id) => id !== itemId);
}

export const tripsSlice = createSlice({
    name: 'trips',
    initialState: {} as TripsState,
    reducers: {
        tripsRestored: (_state, { payload }: PayloadAction<TripsState>) => payload,
        tripCreated(state, { payload: trip }: PayloadAction<StoredTrip>) {
            state[trip.id] = trip;
        },
        tripDeleted(state, { payload }: PayloadAction<{ tripId: string }>) {
            delete state[payload.tripId];
        },
        tripRenamed: createTripReducer<{ name: string }>((trip, { name }) => {
            trip.name = name;
        }),
        tripEdited: createTripReducer<{ routeId: string; date: CalendarDate }>(
            (trip, { routeId, date }) => {
                if (routeId !== trip.routeId) {
                    trip.schedule = resetScheduleForRoute(trip.schedule);
                }
                trip.routeId = routeId;
                trip.date = date;
            },
        ),
        scheduleChanged: createTripReducer<{ schedule: TripSchedule }>((trip, { schedule }) => {
            trip.schedule = schedule;
        }),
        gearItemToggled: createTripReducer<{ itemId: string }>((trip, { itemId }) => {
            if (trip.gear.checkedItemIds.includes(itemId)) {
                uncheckItem(trip, itemId);
            } else {
                trip.gear.checkedItemIds.push(itemId);
            }
        }),
        customItemAdded: createTripReducer<{ item: CustomGearItem }>(({ gear }, { item }) => {
            gear.customItems.push(item);
            gear.checkedItemIds.push(item.id);
        }),
        customItemDeleted: createTripReducer<{ itemId: string }>((trip, { itemId }) => {
            trip.gear.customItems = trip.gear.customItems.filter(({ id }) => id !== itemId);
            uncheckItem(trip, itemId);
        }),
        healthChanged: createTripReducer<{ health: HealthAnswer | null }>((trip, { health }) => {
            trip.health = health;
            trip.isHealthSubmitted = health !== null;
            trip.unreadableHealth = null;
        }),
    },
});

export const {
    tripsRestored,
    tripCreated,
    tripDeleted,
    tripRenamed,
    tripEdited,
    scheduleChanged,
    gearItemToggled,
    customItemAdded,
    customItemDeleted,
    healthChanged,
} = tripsSlice.actions;
