import type { Route } from '@puncak/core';
import { estimatePlanningMinutes, formatDuration } from '@puncak/core';
import { Text } from '../Text/Text';

/** Shown under an estimate that comes from the formula, which includes no breaks. */
export function PlanningTimeHint({ route }: { route: Route }) {
    if (route.estMinutes !== null) {
        return null;
    }
    return (
        <Text variant="secondary" color="textSecondary">
            {`Allow about ${formatDuration(estimatePlanningMinutes(route))} with breaks`}
        </Text>
    );
}
