import { fireEvent, screen } from '@testing-library/react-native';
import { buildTrip } from '../../../test/buildTrip';
import { pressButton, pressControl, restartApp } from '../../../test/renderApp';
import { openTrip, renderTripDetail } from '../../../test/tripActions';
import type { StoredTrip } from '../../store/trips/trips.slice';

const SEMERU = { name: 'Semeru', mountainId: 'semeru', routeId: 'semeru-ranu-pani' };

async function renderItinerary(overrides: Partial<StoredTrip> = {}) {
    const services = await renderTripDetail(buildTrip(overrides));
    await pressButton('Itinerary');
    return services;
}

it('moves the start when "Arrive for sunrise" is ticked', async () => {
    await renderItinerary();

    await pressControl('checkbox', /^Arrive for sunrise/);

    expect(screen.getByRole('button', { name: 'Start 03:09, Day 1' })).toBeOnTheScreen();
});

it('lengthens the walk at the slow pace', async () => {
    await renderItinerary();

    await pressControl('radio', 'Pace Slow');

    expect(screen.getByText('5:26')).toBeOnTheScreen();
});

it('keeps a chosen start time after a restart', async () => {
    const services = await renderItinerary();
    await pressButton('Start 07:00, Day 1');
    await pressControl('radio', 'Hour 05');
    await pressControl('radio', 'Minute 30');

    await restartApp(services);
    await openTrip();

    expect(screen.getByText('05:30')).toBeOnTheScreen();
});

it('adds a second day for an overnight stop', async () => {
    await renderItinerary({ routeId: 'prau-dieng' });
    await pressButton(/^Overnight stops/);

    fireEvent.press(screen.getAllByRole('checkbox', { name: /^Telaga Wurung/ })[0]!);
    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Day 2' })).toBeOnTheScreen();
});

it('applies the fix for a plan that misses the turnaround', async () => {
    await renderItinerary({ schedule: { pace: 'steady', startMinutes: [11 * 60] } });

    await pressButton('Start at 07:00');

    expect(screen.queryByText('This plan misses the turnaround')).toBeNull();
});

it('restores the default plan on reset', async () => {
    await renderItinerary({ schedule: { pace: 'steady', isSunriseArrival: true } });

    await pressButton(/^Reset times and stops/);

    expect(screen.getByRole('button', { name: 'Start 07:00, Day 1' })).toBeOnTheScreen();
});

it.each([
    ['Yes, it is open', 'Puncak Mahameru'],
    ['Cancel', 'Ranu Kumbolo'],
])('answering "%s" about the access limit ends the plan at %s', async (answer, topName) => {
    await renderItinerary(SEMERU);
    await pressButton('Plan the full route');

    await pressButton(answer);

    expect(screen.getByText(`This plan turns around at ${topName}.`)).toBeOnTheScreen();
});
