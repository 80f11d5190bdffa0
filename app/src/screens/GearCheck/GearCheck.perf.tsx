import { fireEvent, screen } from '@testing-library/react-native';
import { measureRenders } from 'reassure';
import { NavigationContainer } from '@react-navigation/native';
import { Provider } from 'react-redux';
import { buildTrip } from '../../../test/buildTrip';
import { openStore } from '../../../test/openStore';
import { ServicesProvider } from '../../providers/ServicesProvider';
import { tripCreated } from '../../store/trips/trips.slice';
import { GearCheckScreen } from './GearCheckScreen';

it.each([0, 1, 10])('Gear Check, mount and %i ticks', async (tickCount) => {
    jest.useRealTimers();
    const { store, services } = await openStore();

    await measureRenders(
        <ServicesProvider value={services}>
            <Provider store={store}>
                <NavigationContainer>
                    <GearCheckScreen route={{ params: { tripId: 'trip-1' } }} />
                </NavigationContainer>
            </Provider>
        </ServicesProvider>,
        {
            beforeEach: () => store.dispatch(tripCreated(buildTrip())),
            async scenario() {
                const rows = screen.getAllByRole('checkbox').slice(0, tickCount);
                rows.forEach((row) => fireEvent.press(row));
            },
        },
    );
});
