import { formatPrecipitation, formatTemperature, formatWindSpeed } from './formatReading';

it.each([
    [6.4, '6°'],
    [-2.2, '−2°'],
    [-0.3, '0°'],
    [null, '?°'],
])('formatTemperature(%s) returns %s', (celsius, expected) => {
    expect(formatTemperature(celsius)).toBe(expected);
});

it.each([
    [12.1, '12 km/h'],
    [0, '0 km/h'],
    [null, 'unknown'],
])('formatWindSpeed(%s) returns %s', (speedKmh, expected) => {
    expect(formatWindSpeed(speedKmh)).toBe(expected);
});

it.each([
    [0, '0 mm'],
    [0.1 + 0.2, '0.3 mm'],
    [31.6, '32 mm'],
    [null, 'unknown'],
])('formatPrecipitation(%s) returns %s', (millimeters, expected) => {
    expect(formatPrecipitation(millimeters)).toBe(expected);
});
