import type { Route, Trip } from '@puncak/core';

export function Briefing(_props: { trip: Trip; route: Route; onEditPlan: () => void }) {
    return null;
}
