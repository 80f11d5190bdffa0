import { findGearItem } from '../../content';
import { formatCount, formatMeters } from '../../text';
import { formatDuration } from '../../time';
import { summarizeForecast } from '../../weather';
import type { WarningContext, WarningRule } from './types';

const COLD_FEELS_LIKE_C = 10;
const COLD_ELEVATION_M = 2500;

type GearContext = Pick<WarningContext, 'itinerary' | 'forecastHours'>;

export interface NeededGear {
    itemId: string;
    /** Short enough for one line of a checklist row. */
    reason: string;
}

function getColdReason({ itinerary, forecastHours }: GearContext): string | null {
    const { minFeelsLikeC } = summarizeForecast(forecastHours ?? []);
    const { elevationM } = itinerary.top.checkpoint;
    if (minFeelsLikeC !== null && minFeelsLikeC <= COLD_FEELS_LIKE_C) {
        return 'Cold at the summit';
    }
    if (itinerary.nights.length > 0 || itinerary.days.some((day) => day.darkMinutes > 0)) {
        return 'Cold after dark';
    }
    if (elevationM === null) {
        return 'Summits can be cold';
    }
    return elevationM >= COLD_ELEVATION_M ? `Cold at ${formatMeters(elevationM)}` : null;
}

/** The catalogue items that this plan depends on, whether ticked or not. */
export function listNeededGear(context: GearContext): NeededGear[] {
    const { days, nights } = context.itinerary;
    const darkMinutes = days.reduce((sum, day) => sum + day.darkMinutes, 0);
    const waterLiters = Math.max(...days.map((day) => day.waterLiters));
    const nightReason = nights.length > 0 ? `${formatCount(nights.length, 'night')} out` : null;
    const reasonsByItemId = {
        headlamp: darkMinutes > 0 ? `${formatDuration(darkMinutes)} in the dark` : nightReason,
        'insulated-jacket': getColdReason(context),
        'rain-jacket': 'Rain in any season',
        'water-bottle': `Carry up to ${waterLiters} L`,
        tent: nightReason,
        'sleeping-bag': nightReason,
    };
    return Object.entries(reasonsByItemId).flatMap(([itemId, reason]) =>
        reason === null ? [] : [{ itemId, reason }],
    );
}

export const checkMissingGear: WarningRule = (context) => {
    const missingGear = listNeededGear(context).filter(
        ({ itemId }) => !context.trip.gear.checkedItemIds.includes(itemId),
    );
    const [firstItem] = missingGear;
    if (!firstItem) {
        return null;
    }
    const names = missingGear.map(({ itemId }) => findGearItem(itemId)?.name ?? itemId);
    const isSingleItem = missingGear.length === 1;
    return {
        kind: 'missingGear',
        severity: 'caution',
        title: `${isSingleItem ? names[0] : formatCount(names.length, 'item')} not ticked`,
        detail: isSingleItem
            ? `${firstItem.reason}.`
            : `This plan needs: ${names.join(', ').toLowerCase()}.`,
        target: { type: 'gearCheck' },
    };
};
