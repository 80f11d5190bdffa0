export interface ScaleBar {
    distanceM: number;
    widthPx: number;
}

/** The longest 1, 2 or 5 × 10ⁿ meters that fit in `maxWidthPx`. */
export function chooseScaleBar(metersPerPixel: number, maxWidthPx: number): ScaleBar {
    const maxDistanceM = metersPerPixel * maxWidthPx;
    const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
    const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxDistanceM) ?? 1;
    const distanceM = multiplier * magnitude;
    return { distanceM, widthPx: distanceM / metersPerPixel };
}
