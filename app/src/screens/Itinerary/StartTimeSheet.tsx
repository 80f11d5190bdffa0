import type { ItineraryDay } from '@puncak/core';
import { formatDayAndTime, getStartMinute, setStartMinute } from '@puncak/core';
import { Button } from '../../components/Button/Button';
import { Sheet } from '../../components/Modal/Sheet';
import { NumberGrid } from './NumberGrid';
import type { ScheduleEditorProps } from './types';

const MINUTE_STEP = 15;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 60 / MINUTE_STEP }, (_, index) => index * MINUTE_STEP);

interface StartTimeSheetProps extends ScheduleEditorProps {
    day: ItineraryDay;
    dayIndex: number;
    isVisible: boolean;
    onClose: () => void;
}

export function StartTimeSheet(props: StartTimeSheetProps) {
    const { itinerary, day, dayIndex, onChange, isVisible, onClose } = props;
    const startMinute = getStartMinute(itinerary, dayIndex);
    const hour = Math.floor(startMinute / 60);
    const minute = startMinute % 60;
    const formatTime = (time: number) => formatDayAndTime(time, itinerary.utcOffsetMinutes);

    function setTime(nextHour: number, nextMinute: number) {
        // A start for sunrise falls between the minute options.
        const roundedMinute = nextMinute - (nextMinute % MINUTE_STEP);
        onChange(setStartMinute(itinerary, dayIndex, nextHour * 60 + roundedMinute));
    }

    return (
        <Sheet
            title="Start time"
            subtitle={`${formatTime(day.startTimestamp)} to ${formatTime(day.endTimestamp)}`}
            isVisible={isVisible}
            onClose={onClose}
            footer={<Button label="Done" onPress={onClose} />}
        >
            <NumberGrid
                label="Hour"
                options={HOURS}
                columnCount={6}
                value={hour}
                onChange={(nextHour) => setTime(nextHour, minute)}
            />
            <NumberGrid
                label="Minute"
                options={MINUTES}
                columnCount={MINUTES.length}
                value={minute}
                onChange={(nextMinute) => setTime(hour, nextMinute)}
            />
        </Sheet>
    );
}
