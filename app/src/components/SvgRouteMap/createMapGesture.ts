import type { MapCamera, Point } from '@puncak/core';
import { panCamera, zoomCamera } from '@puncak/core';
import { Gesture } from 'react-native-gesture-handler';

const DOUBLE_TAP_ZOOM_FACTOR = 2;
const MAX_TAP_DISTANCE = 10;

interface MapGestureHandlers {
    onMove: (moveCamera: (camera: MapCamera) => MapCamera) => void;
    onTap: (point: Point) => void;
}

/** The camera is React state, because each move redraws lines and labels at constant size. */
export function createMapGesture({ onMove, onTap }: MapGestureHandlers) {
    const pan = Gesture.Pan()
        .withTestId('map-pan')
        .runOnJS(true)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) =>
            onMove((camera) => panCamera(camera, { x: changeX, y: changeY })),
        );
    const pinch = Gesture.Pinch()
        .withTestId('map-pinch')
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) =>
            onMove((camera) => zoomCamera(camera, scaleChange, { x: focalX, y: focalY })),
        );
    const doubleTap = Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(MAX_TAP_DISTANCE)
        .onStart(({ x, y }) =>
            onMove((camera) => zoomCamera(camera, DOUBLE_TAP_ZOOM_FACTOR, { x, y })),
        );
    const tap = Gesture.Tap()
        .withTestId('map-tap')
        .runOnJS(true)
        .maxDistance(MAX_TAP_DISTANCE)
        .onStart(({ x, y }) => onTap({ x, y }));

    return Gesture.Simultaneous(pan, pinch, doubleTap, tap);
}
