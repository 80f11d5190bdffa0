import { MINUTE_MS } from '@puncak/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
    const timer = setInterval(listener, POLL_INTERVAL_MS);
    // Timers are suspended in the background, possibly across midnight.
    const subscription = AppState.addEventListener('change', listener);
    return () => {
        clearInterval(timer);
        subscription.remove();
    };
}

function getCurrentMinute(): number {
    return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The current time in epoch milliseconds, rounded down to the minute. */
export function useNow(): number {
    return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
