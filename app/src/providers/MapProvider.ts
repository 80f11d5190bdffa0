import type { ComponentType } from 'react';
import { createContext } from 'react';
import type { RouteMapProps } from '../components/RouteMap/types';

export type RouteMapComponent = ComponentType<RouteMapProps>;

/** The tile map that the entry point supplies; null when the build has no Maps key. */
export const MapProvider = createContext<RouteMapComponent | null>(null);
