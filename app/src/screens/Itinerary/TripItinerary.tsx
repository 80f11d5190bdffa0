import type { Route, Trip, TripSchedule } from '@puncak/core';
import { buildItinerary, findPlanProblems, getMountain } from '@puncak/core';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { SharePlanButton } from '../../components/SharePlanButton/SharePlanButton';
import { TripForecast } from '../../components/TripForecast/TripForecast';
import { useAppDispatch } from '../../store/hooks';
import { scheduleChanged } from '../../store/trips/trips.slice';
import { AccessLimitNotice } from './AccessLimitNotice';
import { DayCard } from './DayCard';
import { Overview } from './Overview';
import { PlanOptions } from './PlanOptions';
import { ProblemNotice } from './ProblemNotice';
import { RouteFacts } from './RouteFacts';

export function TripItinerary({ trip, route }: { trip: Trip; route: Route }) {
    const dispatch = useAppDispatch();
    const mountain = getMountain(trip.mountainId);
    const input = { mountain, route, date: trip.date, schedule: trip.schedule };
    const itinerary = buildItinerary(input);
    const onChange = (schedule: TripSchedule) =>
        dispatch(scheduleChanged({ tripId: trip.id, schedule }));
    const editorProps = { itinerary, onChange };

    return (
        <Screen
            header={<ScreenHeader title="Itinerary" />}
            footer={<SharePlanButton itinerary={itinerary} route={route} />}
        >
            <Overview mountain={mountain} route={route} itinerary={itinerary} />
            <PlanOptions {...editorProps} />
            {route.reportedAccessLimit !== null && (
                <AccessLimitNotice limitName={route.reportedAccessLimit} {...editorProps} />
            )}
            {findPlanProblems(itinerary, input).map((problem) => (
                <ProblemNotice key={problem.kind} problem={problem} onChange={onChange} />
            ))}
            {itinerary.days.map((day, dayIndex) => (
                <DayCard key={dayIndex} day={day} dayIndex={dayIndex} {...editorProps} />
            ))}
            <TripForecast
                mountain={mountain}
                startTimestamp={itinerary.startTimestamp}
                endTimestamp={itinerary.endTimestamp}
                summitTimestamp={itinerary.topTimestamp}
            />
            <RouteFacts mountain={mountain} route={route} itinerary={itinerary} />
        </Screen>
    );
}
