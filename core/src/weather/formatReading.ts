/** "6°", "−2°", or "?°" when `celsius` is unknown. */
export function formatTemperature(celsius: number | null): string {
    if (celsius === null) {
        return '?°';
    }
    const rounded = Math.round(celsius);
    return `${rounded < 0 ? '−' : ''}${Math.abs(rounded)}°`;
}

/** "6°" or "unknown", for use in a sentence. */
export function describeTemperature(celsius: number | null): string {
    return celsius === null ? 'unknown' : formatTemperature(celsius);
}

/** "12 km/h" or "unknown" */
export function formatWindSpeed(speedKmh: number | null): string {
    return speedKmh === null ? 'unknown' : `${Math.round(speedKmh)} km/h`;
}

/** "0.4 mm", "32 mm" or "unknown" */
export function formatPrecipitation(millimeters: number | null): string {
    if (millimeters === null) {
        return 'unknown';
    }
    return `${Number(millimeters.toFixed(millimeters < 10 ? 1 : 0))} mm`;
}
