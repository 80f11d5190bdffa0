import type { Itinerary, TripSchedule } from '@puncak/core';

export interface ScheduleEditorProps {
    itinerary: Itinerary;
    onChange: (schedule: TripSchedule) => void;
}
