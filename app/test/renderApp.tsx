import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { tripCreated } from '../src/store/trips/trips.slice';
import { createTestServices } from './createTestServices';
import { openStore } from './openStore';

/** Runs timers, animations and pending promises for `durationMs` of the fake clock. */
export async function advanceTime(durationMs = 500) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on Home, after storing `trips` and the result of `actions`. */
export async function renderApp({
    services = createTestServices(),
    mapComponent = null,
    trips = [],
    actions = [],
} = {}) {
    const seedActions = [...trips.map((trip) => tripCreated(trip)), ...actions];
    if (seedActions.length > 0) {
        const { store, persistence } = await openStore(services);
        seedActions.forEach((action) => store.dispatch(action));
        await persistence.saveChanges();
    }
    render(<App services={services} mapComponent={mapComponent} />);
    await advanceTime();
    return services;
}

/** Unmounts the app and launches it again on the same storage. */
export async function restartApp(services, mapComponent = null) {
    screen.unmount();
    await renderApp({ services, mapComponent });
}

export async function pressControl(role, name) {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime();
}

export const pressButton = (name) => pressControl('button', name);
export const pressTab = (name) => pressControl('tab', name);

export async function typeText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
}
