import { screen } from '@testing-library/react-native';
import { buildGear, buildTrip, SIX_ESSENTIAL_IDS } from '../../../test/buildTrip';
import { pressButton, pressControl, restartApp, typeText } from '../../../test/renderApp';
import { openTrip, renderTripDetail } from '../../../test/tripActions';

async function renderGearCheck(checkedCount) {
    const gear = buildGear(SIX_ESSENTIAL_IDS.slice(0, checkedCount));
    const services = await renderTripDetail(buildTrip({ gear }));
    await pressButton('Gear list');
    return services;
}

async function addEssential(name) {
    await pressButton('Add item');
    await typeText('Item name', name);
    await pressControl('radio', 'Add as Essential');
    await pressButton('Add to my list');
}

it('acceptance check 3: with 5 essentials, Continue is disabled and the counter reads 5/6', async () => {
    await renderGearCheck(4);

    await pressControl('checkbox', 'Whistle');

    expect(screen.getByText('Essentials: 5/6 minimum')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('acceptance check 4: a sixth essential enables Continue, and Trip Detail shows Gear passed', async () => {
    await renderGearCheck(5);

    await pressControl('checkbox', 'Whistle');
    await pressButton('Continue');

    expect(screen.getByText('Gear passed')).toBeOnTheScreen();
});

it('acceptance check 5: a custom essential replaces an unticked catalogue essential', async () => {
    await renderGearCheck(6);

    await addEssential('Inhaler');
    await pressControl('checkbox', 'Backpack');

    expect(screen.getByText('Essentials: 6/6 minimum')).toBeOnTheScreen();
    await pressButton('Continue');
    expect(screen.getByText('Gear passed')).toBeOnTheScreen();
});

it('keeps a tick when the app is killed on Gear Check', async () => {
    const services = await renderGearCheck(5);
    await pressControl('checkbox', 'Whistle');

    await restartApp(services);
    await openTrip();

    expect(screen.getByText('Gear passed')).toBeOnTheScreen();
});

it('shows an error at the field for a duplicate name, and keeps the text', async () => {
    await renderGearCheck(0);

    await addEssential('headlamp');

    expect(screen.getByText('“Headlamp” is already on your list.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('headlamp');
});

it('keeps a typed name when the sheet is dismissed', async () => {
    await renderGearCheck(0);
    await pressButton('Add item');
    await typeText('Item name', 'Inha');

    await pressButton('Close');
    await pressButton('Add item');

    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Inha');
});

it('plays a haptic on a tick', async () => {
    const { device } = await renderGearCheck(0);

    await pressControl('checkbox', 'Whistle');

    expect(device.playHaptic).toHaveBeenCalledTimes(1);
});

it('deletes a custom item', async () => {
    await renderGearCheck(0);
    await addEssential('Inhaler');

    await pressButton('Delete Inhaler');

    expect(screen.queryByText('Inhaler')).toBeNull();
});

it('opens Gear Detail from the info icon', async () => {
    await renderGearCheck(0);

    await pressButton('About Backpack');

    expect(screen.getByText('How to choose')).toBeOnTheScreen();
});
