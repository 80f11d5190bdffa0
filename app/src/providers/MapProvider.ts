import type { ComponentType } from 'react';
import { createContext } from 'react';

export type RouteMapComponent = ComponentType<never>;

/** The tile map that the entry point supplies; null when the build has no Maps key. */
export const MapProvider = createContext<RouteMapComponent | null>(null);
