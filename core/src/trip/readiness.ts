import { countCheckedEssentials, isGearPassed } from '../gear';
import type { HealthResult } from '../health';
import { evaluateHealth } from '../health';
import type { Trip } from './types';

export type ReadinessStep = 'gear' | 'health' | 'ready';

export interface Readiness {
    essentialCount: number;
    gearPassed: boolean;
    healthResult: HealthResult | 'none';
    /** The first step that has not passed. */
    step: ReadinessStep;
}

/** Readiness is derived on every read, so it cannot disagree with the stored ticks and answers. */
export function getReadiness({ gear, health, isHealthSubmitted }: Trip): Readiness {
    const essentialCount = countCheckedEssentials(gear);
    if (!isGearPassed(gear)) {
        return { essentialCount, gearPassed: false, healthResult: 'none', step: 'gear' };
    }
    const healthResult = health && isHealthSubmitted ? evaluateHealth(health).result : 'none';
    const healthPassed = healthResult === 'fit' || healthResult === 'caution';
    return {
        essentialCount,
        gearPassed: true,
        healthResult,
        step: healthPassed ? 'ready' : 'health',
    };
}
