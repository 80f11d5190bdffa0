import type { Route, Trip } from '@puncak/core';
import { formatDate } from '@puncak/core';
import { IconLabel } from '../../../components/IconLabel/IconLabel';
import { useTripBriefing } from '../../../hooks/useTripBriefing';
import { ItinerarySummary } from './ItinerarySummary';
import { WarningList } from './WarningList';

interface BriefingProps {
    trip: Trip;
    route: Route;
    onEditPlan: () => void;
}

export function Briefing({ trip, route, onEditPlan }: BriefingProps) {
    const { itinerary, forecast, warnings } = useTripBriefing(trip, route);

    return (
        <>
            {warnings.length > 0 && (
                <WarningList trip={trip} warnings={warnings} onEditPlan={onEditPlan} />
            )}
            <ItinerarySummary trip={trip} route={route} itinerary={itinerary} />
            {forecast.status === 'notOpen' && (
                <IconLabel
                    icon="weather-cloudy-clock"
                    label={`The forecast opens on ${formatDate(forecast.openingDate, 'long')}.`}
                />
            )}
            {forecast.status === 'ended' && (
                <IconLabel
                    icon="weather-cloudy-clock"
                    label="This plan’s times have passed, so it has no forecast."
                />
            )}
        </>
    );
}
