import type { LabelPlacement, MapCamera, MapPin, Point, Rect } from '@puncak/core';
import { placeLabels, projectToScreen } from '@puncak/core';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { estimateLabelSize } from './pinLabel';
import { PIN_RADII } from './style';

export interface PlacedPin {
    pin: MapPin;
    anchor: Point;
    label: LabelPlacement | null;
}

/** Projects `pins` and places their labels inside `bounds`, clear of the projected `lines`. */
export function usePinLayout(
    pins: MapPin[],
    camera: MapCamera,
    lines: Point[][],
    bounds: Rect,
): PlacedPin[] {
    const { fontScale } = useWindowDimensions();
    const sizedPins = useMemo(
        () => pins.map((pin) => ({ pin, size: estimateLabelSize(pin, fontScale) })),
        [pins, fontScale],
    );
    const requests = sizedPins.map(({ pin, size }) => ({
        pin,
        size,
        anchor: projectToScreen(pin, camera),
        pinRadius: PIN_RADII[pin.role],
        isEssential: pin.role !== 'checkpoint',
    }));
    const labels = placeLabels(requests, lines, bounds);

    return requests.map(({ pin, anchor }, index) => ({
        pin,
        anchor,
        label: labels[index] ?? null,
    }));
}
