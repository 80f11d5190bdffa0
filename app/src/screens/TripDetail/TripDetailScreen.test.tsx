import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildReadyTrip, buildTrip } from '../../../test/buildTrip';
import {
    advanceTime,
    pressButton,
    pressControl,
    restartApp,
    typeText,
} from '../../../test/renderApp';
import { renderTripDetail } from '../../../test/tripActions';

it('acceptance check 12: a deleted trip leaves no gear or health data after a restart', async () => {
    const services = await renderTripDetail(buildReadyTrip());

    await pressButton('Delete');
    await pressButton('Delete trip');
    await restartApp(services);

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
    expect([...services.storage.values.keys()].filter((key) => !key.startsWith('weather'))).toEqual(
        [],
    );
});

it('returns to Home after a deletion', async () => {
    await renderTripDetail(buildTrip());

    await pressButton('Delete');
    await pressButton('Delete trip');

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});

it('shows a new name on Home', async () => {
    await renderTripDetail(buildTrip());

    await pressButton('Rename trip');
    await typeText('Trip name', '  Sunrise with Ayu ');
    await pressButton('Save name');
    await pressButton('Back');

    expect(screen.getByText('Sunrise with Ayu')).toBeOnTheScreen();
});

it('refuses an empty name', async () => {
    await renderTripDetail(buildTrip());

    await pressButton('Rename trip');
    await typeText('Trip name', ' ');
    await pressButton('Save name');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

it('changes the date and the route', async () => {
    await renderTripDetail(buildTrip());

    await pressButton('Edit date and route');
    await pressControl('radio', 'Via Dieng');
    await pressButton('Saturday, 17 July');
    await pressButton('Save changes');

    expect(screen.getByText('Via Dieng · Saturday, 17 July')).toBeOnTheScreen();
});

it('changes the route of a past trip without asking for a new date', async () => {
    await renderTripDetail(buildTrip({ date: '2027-06-05' }));

    await pressButton('Edit date and route');
    await pressControl('radio', 'Via Dieng');
    await pressButton('Save changes');

    expect(screen.getByText('Via Dieng · Saturday, 5 June')).toBeOnTheScreen();
});

it('closes a sheet on the Android back button', async () => {
    await renderTripDetail(buildTrip());
    await pressButton('Edit date and route');
    const openModal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);

    act(() => openModal.props.onRequestClose());
    await advanceTime();

    expect(screen.queryByText('Save changes')).toBeNull();
});

it('reopens the health step when the answers are cleared', async () => {
    await renderTripDetail(buildReadyTrip());

    await pressButton('Clear health answers');
    await pressButton('Clear answers');

    expect(screen.getByLabelText('Step 2, Health Check, active')).toBeOnTheScreen();
});

it('asks for a route when the stored one is no longer bundled', async () => {
    await renderTripDetail(buildReadyTrip({ routeId: 'prau-removed' }));

    expect(screen.getByText(/That route is no longer available/)).toBeOnTheScreen();
});

it('says when the stored health answers cannot be read', async () => {
    await renderTripDetail(buildReadyTrip({ health: null, unreadableHealth: 'AAAA' }));

    expect(screen.getByText(/health answers could not be opened/)).toBeOnTheScreen();
});
