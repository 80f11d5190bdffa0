import { act, screen } from '@testing-library/react-native';
import { Dimensions, FlatList } from 'react-native';
import { pressButton, pressControl, pressTab, renderApp } from '../../../test/renderApp';
import { GearCatalogueScreen } from './GearCatalogueScreen';

const CARD_SUBTITLE = /^(Essential|Optional) · /;

function setFontScale(fontScale: number) {
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
}

beforeEach(async () => {
    setFontScale(1);
    await renderApp();
    await pressTab('Learn');
    await pressButton(/^Gear/);
});

it('starts with the All filter', () => {
    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

it('shows only the items of the chosen category', async () => {
    await pressControl('radio', 'Shelter');

    expect(screen.getAllByText(CARD_SUBTITLE)).toHaveLength(3);
    expect(screen.getByText('Tent')).toBeOnTheScreen();
});

it('shows the twelve essentials under the Essential filter', async () => {
    await pressControl('radio', 'Shelter');

    await pressControl('radio', 'Essential');

    expect(screen.getAllByText(/^Essential · /)).toHaveLength(12);
});

it('keeps the filter after returning from an item', async () => {
    await pressControl('radio', 'Shelter');
    await pressButton(/^Tent/);

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Shelter' })).toBeChecked();
});

it.each([
    { fontScale: 1.3, expectedColumnCount: 2 },
    { fontScale: 2, expectedColumnCount: 1 },
])(
    'uses $expectedColumnCount columns at font scale $fontScale',
    ({ fontScale, expectedColumnCount }) => {
        setFontScale(fontScale);

        const list = screen.UNSAFE_getByType(GearCatalogueScreen).findByType(FlatList);
        expect(list.props.numColumns).toBe(expectedColumnCount);
    },
);
