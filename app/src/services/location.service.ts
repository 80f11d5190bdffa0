import type { Coordinate } from '@puncak/core';

/** `approximate` is a granted permission without precise location. */
export type LocationStatus = 'undetermined' | 'denied' | 'services_off' | 'approximate' | 'granted';

export interface Position extends Coordinate {
    /** Horizontal uncertainty radius; null when the device does not report it. */
    accuracyM: number | null;
    /** GPS altitude, which can differ from map elevation by tens of meters. */
    altitudeM: number | null;
    /** Time of the fix, in epoch milliseconds. */
    timestamp: number;
}

/** Foreground location only. */
export interface LocationService {
    /** Never shows a prompt. */
    getStatus(): Promise<LocationStatus>;
    /** Shows the system prompt if the system still allows it, and resolves to the new status. */
    requestPermission(): Promise<LocationStatus>;
    /** Resolves to null when no fix arrives before the timeout. Requires permission. */
    getPosition(): Promise<Position | null>;
    /** Returns the function that stops the updates. Requires permission. */
    watchPosition(onPosition: (position: Position) => void): () => void;
    /** Opens the system screen on which the user can enable location. */
    openSettings(): Promise<void>;
}

export function isLocationAllowed(status: LocationStatus | null): boolean {
    return status === 'granted' || status === 'approximate';
}
