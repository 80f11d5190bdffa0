import { gearItems } from '../content';
import { validateName } from '../text';

export const MIN_ESSENTIAL_COUNT = 6;

export interface CustomGearItem {
    id: string;
    name: string;
    essential: boolean;
}

export interface TripGear {
    /** Ids of catalogue and custom items. An id that is no longer bundled is not counted. */
    checkedItemIds: string[];
    customItems: CustomGearItem[];
}

export function countCheckedEssentials({ checkedItemIds, customItems }: TripGear): number {
    return [...gearItems, ...customItems].filter(
        (item) => item.essential && checkedItemIds.includes(item.id),
    ).length;
}

export function isGearPassed(gear: TripGear): boolean {
    return countCheckedEssentials(gear) >= MIN_ESSENTIAL_COUNT;
}

function normalizeName(name: string): string {
    return name.trim().normalize('NFC').replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the user-facing error, or null. */
export function validateCustomItemName(name: string, customItems: CustomGearItem[]): string | null {
    const duplicate = [...gearItems, ...customItems].find(
        (item) => normalizeName(item.name) === normalizeName(name),
    );
    return duplicate ? `“${duplicate.name}” is already on your list.` : validateName(name);
}
