import type { ItineraryDay } from '@puncak/core';
import { formatDayAndTime, getStartMinute, setStartMinute } from '@puncak/core';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Sheet } from '../../components/Modal/Sheet';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { styles } from './style';
import type { ScheduleEditorProps } from './types';

const HOURS_PER_ROW = 6;
const MINUTE_STEP = 15;

function buildOptions(count: number, getValue: (index: number) => number) {
    return Array.from({ length: count }, (_, index) => {
        const value = getValue(index);
        return { label: String(value).padStart(2, '0'), value };
    });
}

const HOUR_ROWS = Array.from({ length: 24 / HOURS_PER_ROW }, (_, rowIndex) =>
    buildOptions(HOURS_PER_ROW, (index) => rowIndex * HOURS_PER_ROW + index),
);
const MINUTE_OPTIONS = buildOptions(60 / MINUTE_STEP, (index) => index * MINUTE_STEP);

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
            <SectionHeader title="Hour" variant="overline" />
            <View style={styles.hourGrid}>
                {HOUR_ROWS.map((options, rowIndex) => (
                    <SegmentedControl
                        key={rowIndex}
                        label="Hour"
                        options={options}
                        value={hour}
                        onChange={(nextHour) => setTime(nextHour, minute)}
                    />
                ))}
            </View>
            <SectionHeader title="Minute" variant="overline" />
            <SegmentedControl
                label="Minute"
                options={MINUTE_OPTIONS}
                value={minute}
                onChange={(nextMinute) => setTime(hour, nextMinute)}
            />
        </Sheet>
    );
}
