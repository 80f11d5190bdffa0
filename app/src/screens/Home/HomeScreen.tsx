import { formatDate, getDeviceDate } from '@puncak/core';
import { IconButton } from '../../components/IconButton/IconButton';
import { SosButton } from '../../components/IconButton/SosButton';
import { ScreenFrame } from '../../components/Screen/ScreenFrame';
import { TabHeader } from '../../components/Screen/TabHeader';
import { useNow } from '../../hooks/useNow';
import type { TabScreenProps } from '../../navigation/types';
import { useFocusedSelector } from '../../store/hooks';
import { selectTripGroups } from '../../store/trips/trips.selectors';
import { NoTrips } from './NoTrips';
import { TripList } from './TripList';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
    const now = useNow();
    const tripGroups = useFocusedSelector((state) => selectTripGroups(state, now));
    const hasTrips = tripGroups.upcoming.length + tripGroups.past.length > 0;

    return (
        <ScreenFrame>
            <TabHeader
                overline={
                    hasTrips ? formatDate(getDeviceDate(now), 'long') : 'Your hiking assistant'
                }
                title={hasTrips ? 'Your trips' : 'Puncak'}
                actions={
                    <>
                        <SosButton />
                        <IconButton
                            icon="cog-outline"
                            label="Settings"
                            onPress={() => navigation.navigate('Settings')}
                        />
                    </>
                }
            />
            {hasTrips ? <TripList tripGroups={tripGroups} /> : <NoTrips />}
        </ScreenFrame>
    );
}
