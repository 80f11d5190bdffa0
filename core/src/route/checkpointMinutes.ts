import type { Checkpoint, Route } from '../content';
import { calculateFormulaMinutes } from './hikingTime';

function calculateLegEffort(from: Checkpoint, to: Checkpoint): number {
    const climbM =
        from.elevationM === null || to.elevationM === null ? 0 : to.elevationM - from.elevationM;
    return calculateFormulaMinutes(to.distanceKm - from.distanceKm, Math.max(0, climbM));
}

/**
 * Unrounded minutes from the trailhead to each checkpoint: 0 at the first and `totalMinutes` at
 * the last. Legs share the total in proportion to their distance and climb.
 */
export function getCheckpointMinutes(
    { checkpoints }: Pick<Route, 'checkpoints'>,
    totalMinutes: number,
): number[] {
    let totalEffort = 0;
    const cumulativeEfforts = checkpoints.map((checkpoint, index) => {
        totalEffort += calculateLegEffort(checkpoints[index - 1] ?? checkpoint, checkpoint);
        return totalEffort;
    });
    return cumulativeEfforts.map((effort) =>
        totalEffort === 0 ? 0 : (effort / totalEffort) * totalMinutes,
    );
}
