import type { MapPin, Size } from '@puncak/core';
import { formatMeters } from '@puncak/core';
import { typography } from '../../theme';

export const MAX_LABEL_FONT_SCALE = 1.3;
const MAX_LABEL_WIDTH = 200;
const LARGE_PADDING = { x: 10, y: 6 };
const SMALL_PADDING = { x: 6, y: 2 };
/** Approximate DM Sans Bold glyph widths, in em; the first matching class applies. */
const GLYPH_WIDTHS_EM: [characters: RegExp, widthEm: number][] = [
    [/[ ilIj.,·'’]/, 0.26],
    [/[1frt()-]/, 0.39],
    [/[mwMW]/, 0.92],
    [/[a-z]/, 0.58],
    [/[A-Z0-9]/, 0.65],
];

export function getLabelText({ role, name, elevationM }: MapPin): string {
    return role === 'summit' && elevationM !== null ? `Summit · ${formatMeters(elevationM)}` : name;
}

/** Labels are placed before they are laid out, so their size is estimated from the text. */
export function estimateLabelSize(pin: MapPin, fontScale: number): Size {
    const { fontSize, lineHeight } = typography.caption;
    const scale = Math.min(fontScale, MAX_LABEL_FONT_SCALE);
    const padding = pin.role === 'checkpoint' ? SMALL_PADDING : LARGE_PADDING;
    const widthEm = Array.from(getLabelText(pin)).reduce(
        (sum, character) =>
            sum + (GLYPH_WIDTHS_EM.find(([characters]) => characters.test(character))?.[1] ?? 1),
        0,
    );
    return {
        width: Math.min(MAX_LABEL_WIDTH, widthEm * fontSize * scale + 2 * padding.x),
        height: lineHeight * scale + 2 * padding.y,
    };
}
