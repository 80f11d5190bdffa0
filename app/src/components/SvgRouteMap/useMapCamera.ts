import type { Coordinate, MapCamera, Rect, Route } from '@puncak/core';
import { fitCamera, getRectCenter, getRouteBounds, panCamera } from '@puncak/core';
import { useMemo } from 'react';
import { useResettingState } from '../../hooks/useResettingState';

/** Room for the end pins and their labels around the fitted route. */
const FIT_MARGIN = { x: 36, y: 44 };

/** A camera that fits `route` in `frame` until it is moved, and again when the route changes. */
export function useMapCamera(route: Route, frame: Rect) {
    // Its anchor is relative to the frame's center, so the view follows a resized panel.
    const [relativeCamera, setRelativeCamera] = useResettingState<MapCamera>(route.id);
    const camera = useMemo(
        () =>
            relativeCamera
                ? panCamera(relativeCamera, getRectCenter(frame))
                : fitCamera(getRouteBounds(route), frame, FIT_MARGIN),
        [relativeCamera, route, frame],
    );

    function moveCamera(move: (camera: MapCamera) => MapCamera) {
        const { x, y } = getRectCenter(frame);
        setRelativeCamera((current) => {
            const movedCamera = move(current ? panCamera(current, { x, y }) : camera);
            return panCamera(movedCamera, { x: -x, y: -y });
        });
    }

    function centerOn(center: Coordinate) {
        moveCamera((current) => ({ ...current, center, anchor: getRectCenter(frame) }));
    }

    return { camera, moveCamera, centerOn, fitRoute: () => setRelativeCamera(null) };
}
