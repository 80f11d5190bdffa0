import type { Mountain } from './types';

export const VOLCANO_STATUS_URL = 'https://magma.esdm.go.id';
/** The lowest alert level that is above baseline activity. */
export const RAISED_ALERT_LEVEL = 2;

/** `month` is 1–12. */
export function isInSeason({ season }: Mountain, month: number): boolean {
    return month >= season.fromMonth && month <= season.toMonth;
}
