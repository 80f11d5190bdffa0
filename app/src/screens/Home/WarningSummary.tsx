import type { Route, Trip } from '@puncak/core';
import { formatCount, isForecastWarning } from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { WarningRow } from '../../components/WarningRow/WarningRow';
import { WeatherAttribution } from '../../components/WeatherAttribution/WeatherAttribution';
import { useTripBriefing } from '../../hooks/useTripBriefing';

/** The most severe warning, and how many follow it on Trip Detail. */
export function WarningSummary({ trip, route }: { trip: Trip; route: Route }) {
    const navigation = useNavigation();
    const [firstWarning, ...otherWarnings] = useTripBriefing(trip, route).warnings;
    if (!firstWarning) {
        return null;
    }

    return (
        <>
            <WarningRow
                warning={firstWarning}
                detail={
                    otherWarnings.length > 0
                        ? `And ${formatCount(otherWarnings.length, 'more thing')} to check`
                        : firstWarning.detail
                }
                onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
            />
            {isForecastWarning(firstWarning) && <WeatherAttribution />}
        </>
    );
}
