import { countCheckedEssentials, isGearPassed, validateCustomItemName } from './gearRule';

const FIVE_ESSENTIAL_IDS = ['backpack', 'hiking-boots', 'rain-jacket', 'headlamp', 'whistle'];
const INHALER = { id: 'custom-1', name: 'Inhaler', essential: true };

describe('isGearPassed', () => {
    it.each([
        ['five essentials', [], false],
        ['six essentials', ['trail-food'], true],
        ['five essentials and an optional item', ['tent'], false],
        ['five essentials and a custom essential', ['custom-1'], true],
        ['five essentials and an item that is no longer bundled', ['ice-axe'], false],
    ])('for %s', (_name, extraIds, expected) => {
        const gear = {
            checkedItemIds: [...FIVE_ESSENTIAL_IDS, ...extraIds],
            customItems: [INHALER],
        };

        expect(isGearPassed(gear)).toBe(expected);
    });
});

it('counts past the minimum', () => {
    const checkedItemIds = [...FIVE_ESSENTIAL_IDS, 'trail-food', 'water-bottle'];

    expect(countCheckedEssentials({ checkedItemIds, customItems: [] })).toBe(7);
});

describe('validateCustomItemName', () => {
    it.each([
        ['   ', 'Enter a name.'],
        ['a'.repeat(61), 'Use 60 characters or fewer. This has 61.'],
        [' INHALER ', '“Inhaler” is already on your list.'],
        ['hiking  boots', '“Hiking boots” is already on your list.'],
        [` ${'a'.repeat(60)} `, null],
    ])('for %j returns %j', (name, expectedError) => {
        expect(validateCustomItemName(name, [INHALER])).toBe(expectedError);
    });
});
