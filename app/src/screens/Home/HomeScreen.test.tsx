import { act, fireEvent, screen } from '@testing-library/react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { buildReadyTrip, buildTrip } from '../../../test/buildTrip';
import { advanceTime, pressButton, pressTab, renderApp } from '../../../test/renderApp';

async function requestDeletion() {
    const row = screen.getByRole('button', { name: 'Prau' });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await advanceTime();
}

it('acceptance check 1: a fresh install shows the empty state and "Plan a trip"', async () => {
    await renderApp();

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Plan a trip' })).toBeOnTheScreen();
});

it('opens Mountains in picking mode from "Plan a trip"', async () => {
    await renderApp();

    await pressButton('Plan a trip');

    expect(screen.getByText('Pick a mountain')).toBeOnTheScreen();
});

it('returns to Home when picking is cancelled', async () => {
    await renderApp();
    await pressButton('Plan a trip');

    await pressButton('Cancel');

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});

it('ends picking mode on a change of tab', async () => {
    await renderApp();
    await pressButton('Plan a trip');

    await pressTab('Home');
    await pressTab('Mountains');

    expect(screen.queryByText('Pick a mountain')).toBeNull();
});

it('shows the route, date and readiness of a trip', async () => {
    await renderApp({ trips: [buildReadyTrip()] });

    expect(screen.getByRole('button', { name: 'Prau' })).toHaveTextContent(
        /Saturday, 10 July.*Prau.*Via Patak Banteng.*Gear.*Health: Fit/,
    );
});

it('names the mountain of a renamed trip', async () => {
    await renderApp({ trips: [buildTrip({ name: 'Birthday' })] });

    expect(screen.getByText('Prau · Via Patak Banteng')).toBeOnTheScreen();
});

it('lists past trips after upcoming ones', async () => {
    const trips = [
        buildTrip({ id: 'a', name: 'Prau old', date: '2027-06-01' }),
        buildTrip({ id: 'b', name: 'Prau late', date: '2027-08-01' }),
        buildTrip({ id: 'c', name: 'Prau soon', date: '2027-07-08' }),
    ];

    await renderApp({ trips });

    const titles = screen.getAllByText(/^(Prau \w+|Past)$/).map(({ props }) => props.children);
    expect(titles).toEqual(['Prau soon', 'Prau late', 'Past', 'Prau old']);
});

it('updates the countdown when the date changes while the app is open', async () => {
    await renderApp({ trips: [buildTrip({ date: '2027-07-09' })] });

    jest.setSystemTime(Date.now() + 24 * 60 * 60_000);
    await advanceTime(10_000);

    expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
});

it('asks for confirmation when a trip is swiped open', async () => {
    await renderApp({ trips: [buildTrip()] });

    act(() => screen.UNSAFE_getByType(SwipeRow).props.onRowDidOpen());
    await advanceTime();

    expect(screen.getByText('Delete this trip?')).toBeOnTheScreen();
});

it('deletes a trip through the accessibility action', async () => {
    await renderApp({ trips: [buildTrip()] });

    await requestDeletion();
    await pressButton('Delete trip');

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});

it('keeps a trip when its deletion is cancelled', async () => {
    await renderApp({ trips: [buildTrip()] });

    await requestDeletion();
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Prau' })).toBeOnTheScreen();
});
