// The interface is English in every device locale, so separators are fixed.
const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** "3,726 m" */
export function formatMeters(meters: number): string {
    return `${integerFormat.format(meters)} m`;
}

/** "8.7 km" */
export function formatKilometers(kilometers: number): string {
    return `${kilometers.toFixed(1)} km`;
}

/** "-8.41123, 116.45789", the form that map apps accept. */
export function formatCoordinate({ lat, lon }: { lat: number; lon: number }): string {
    return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** "1 trail", "2 trails" */
export function formatCount(count: number, noun: string): string {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
