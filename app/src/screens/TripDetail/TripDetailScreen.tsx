import { useEffect } from 'react';
import type { StackScreenProps } from '../../navigation/types';
import { useFocusedSelector } from '../../store/hooks';
import { selectTrip } from '../../store/trips/trips.selectors';
import { TripDetail } from './TripDetail';

export function TripDetailScreen({ navigation, route }: StackScreenProps<'TripDetail'>) {
    const trip = useFocusedSelector((state) => selectTrip(state, route.params.tripId));
    const isDeleted = trip === undefined;

    useEffect(() => {
        if (isDeleted) {
            navigation.goBack();
        }
    }, [isDeleted, navigation]);

    return trip ? <TripDetail trip={trip} /> : null;
}
