import type { Coordinate, Route } from '@puncak/core';
import type { Ref } from 'react';
import type { Position } from '../../services/location.service';

export interface RouteMapHandle {
    fitRoute(): void;
    centerOn(coordinate: Coordinate): void;
}

/** The contract of every full-screen map. The camera fits `route` whenever it changes. */
export interface RouteMapProps {
    ref?: Ref<RouteMapHandle>;
    route: Route;
    /** Drawn in gray. */
    otherRoutes: Route[];
    /** Non-null only while location is permitted. */
    position: Position | null;
    /** The point selected on the elevation profile. */
    cursor: Coordinate | null;
    /** Heights covered by the screen's header and panel. */
    padding: { top: number; bottom: number };
    /** Called by a map that loads asynchronously, once it can draw. */
    onReady?: () => void;
}
