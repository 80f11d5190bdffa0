import { buildTrip } from '../../../test/buildTrip';
import { pressButton, pressControl, pressTab, renderApp } from '../../../test/renderApp';
import { openTrip } from '../../../test/tripActions';

// Every part of a screen that renders again renders a Text again.
const mockRenderedTexts = [];
jest.mock('../../components/Text/Text', () => {
    const { Text } = jest.requireActual('../../components/Text/Text');
    return {
        Text(props) {
            mockRenderedTexts.push([props.children].flat()[0]);
            return Text(props);
        },
    };
});

it('renders only the row, the counter and the footer on a tick, with every tab mounted', async () => {
    await renderApp({ trips: [buildTrip()] });
    for (const tabName of ['Mountains', 'Map', 'Learn', 'Assistant', 'Home']) {
        await pressTab(tabName);
    }
    await openTrip();
    await pressButton('Start Gear Check');
    mockRenderedTexts.length = 0;

    await pressControl('checkbox', 'Backpack');

    expect(mockRenderedTexts).toEqual([
        'Essentials: 1/6 ',
        'minimum',
        'Backpack',
        'With a liner and rain cover',
        'Tick 5 more essentials to continue',
        'Continue',
    ]);
});
