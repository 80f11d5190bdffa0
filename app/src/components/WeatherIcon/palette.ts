/** Illustration colours, legible on the card surface of both themes. */
export const weatherPalette = {
    sun: '#F0AC3C',
    moon: '#8E9FDB',
    lightCloud: '#B4CCD6',
    darkCloud: '#86A5B5',
    stormCloud: '#6A8797',
    rain: '#2F86E8',
};
