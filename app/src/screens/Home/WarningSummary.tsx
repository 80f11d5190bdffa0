import type { Route, Trip } from '@puncak/core';

export function WarningSummary(_props: { trip: Trip; route: Route }) {
    return null;
}
