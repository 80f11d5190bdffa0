import type { HealthResult, Readiness } from '@puncak/core';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon/Icon';

export const HEALTH_RESULTS: Record<HealthResult, { label: string; tone: Tone; icon: IconName }> = {
    fit: { label: 'Fit', tone: 'success', icon: 'check-bold' },
    caution: { label: 'Caution', tone: 'warning', icon: 'alert' },
    not_recommended: { label: 'Not recommended', tone: 'danger', icon: 'hand-back-left' },
};

export const MEDICAL_DISCLAIMER =
    'This self-check is not medical advice. Only a doctor can confirm that you are fit to climb.';

/** The button label for the step that has not passed yet. */
export function getStepActionLabel({ step, essentialCount, healthResult }: Readiness): string {
    if (step === 'gear') {
        return essentialCount === 0 ? 'Start Gear Check' : 'Continue Gear Check';
    }
    return healthResult === 'none' ? 'Start Health Check' : 'Redo Health Check';
}

/** "Today", "Tomorrow" or "In 3 days"; `dayCount` is negative after the day of departure. */
export function formatCountdown(dayCount: number): string {
    if (dayCount < 0) {
        return 'Under way';
    }
    return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
}
