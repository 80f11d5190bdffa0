import { getGearItem } from '@puncak/core';
import { screen } from '@testing-library/react-native';
import { pressButton, pressTab, renderApp, typeText } from '../../../test/renderApp';

async function openGearDetail(name: string) {
    await renderApp();
    await pressTab('Learn');
    await typeText('Search topics and gear', name);
    await pressButton(new RegExp(`^${name}`));
}

it('shows the purpose, weight range, category, each tip and the care advice', async () => {
    const { purpose, weightRange, category, howToChoose, care } = getGearItem('headlamp');
    const expectedTexts = [purpose, weightRange, category, ...howToChoose.split('\n'), care];

    await openGearDetail('Headlamp');

    expect(expectedTexts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]);
});

it.each([
    { name: 'Headlamp', expectedLabel: 'Essential' },
    { name: 'Gaiters', expectedLabel: 'Optional' },
])('labels $name as $expectedLabel', async ({ name, expectedLabel }) => {
    await openGearDetail(name);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('opens a topic that covers the item', async () => {
    await openGearDetail('Dust mask');

    await pressButton(/^Volcano safety/);

    expect(screen.getByRole('heading', { name: 'The four alert levels' })).toBeOnTheScreen();
});
