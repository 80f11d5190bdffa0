import type { Rect } from '@puncak/core';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MIN_DRAG_DISTANCE = 4;
const SCREEN_READER_STEP_COUNT = 10;

interface ProfileSliderProps {
    plot: Rect;
    totalKm: number;
    valueKm: number;
    valueText: string;
    onChange: (distanceKm: number) => void;
}

/** The invisible control over the chart. */
export function ProfileSlider({ plot, totalKm, valueKm, valueText, onChange }: ProfileSliderProps) {
    const stepKm = totalKm / SCREEN_READER_STEP_COUNT;
    const handleTouch = ({ x }: { x: number }) => onChange(((x - plot.x) / plot.width) * totalKm);
    const drag = Gesture.Pan()
        .withTestId('profile-drag')
        .runOnJS(true)
        // A vertical drag is left to the enclosing scroll view.
        .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
        .onBegin(handleTouch)
        .onUpdate(handleTouch);

    return (
        <GestureDetector gesture={drag}>
            <View
                accessible
                role="slider"
                aria-label="Elevation profile"
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round((100 * valueKm) / totalKm)}
                aria-valuetext={valueText}
                accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
                onAccessibilityAction={({ nativeEvent }) =>
                    onChange(valueKm + (nativeEvent.actionName === 'increment' ? stepKm : -stepKm))
                }
                style={StyleSheet.absoluteFill}
            />
        </GestureDetector>
    );
}
