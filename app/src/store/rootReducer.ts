import { combineSlices, createAction } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import { chatSlice } from './chat/chat.slice';
import { emergencyContactSlice } from './emergencyContact/emergencyContact.slice';
import { importedRoutesSlice } from './importedRoutes/importedRoutes.slice';
import { mapSlice } from './map/map.slice';
import { networkSlice } from './network/network.slice';
import { storageSlice } from './persistence/storage.slice';
import { tripsSlice } from './trips/trips.slice';
import { weatherSlice } from './weather/weather.slice';

const combinedReducer = combineSlices(
    chatSlice,
    emergencyContactSlice,
    importedRoutesSlice,
    mapSlice,
    networkSlice,
    storageSlice,
    tripsSlice,
    weatherSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Resets every slice except the network state. */
export const allDataDeleted = createAction('allDataDeleted');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
    if (state && allDataDeleted.match(action)) {
        return { ...combinedReducer(undefined, action), network: state.network };
    }
    return combinedReducer(state, action);
}
