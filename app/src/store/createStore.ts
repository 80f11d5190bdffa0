import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import type { RootState } from './rootReducer';
import { rootReducer } from './rootReducer';

export function createStore(services: Services) {
    return configureStore({
        reducer: rootReducer,
        // Redux DevTools would show health answers; the two checks traverse every track point.
        devTools: false,
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: services },
                immutableCheck: false,
                serializableCheck: false,
            }),
    });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
