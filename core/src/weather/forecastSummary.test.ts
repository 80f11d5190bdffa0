import { hasForecastData, summarizeForecast } from './forecastSummary';
import { buildHour } from './test/builders';

const UNKNOWN_HOUR = buildHour({
    temperatureC: null,
    feelsLikeC: null,
    precipitationMm: null,
    windGustKmh: null,
});

describe('summarizeForecast', () => {
    it('returns the extremes and the total precipitation', () => {
        const hours = [
            buildHour({ temperatureC: 3, feelsLikeC: -1, precipitationMm: 2, windGustKmh: 40 }),
            buildHour({ temperatureC: 9, precipitationMm: 1.5, weatherCode: 95 }),
        ];

        expect(summarizeForecast(hours)).toEqual({
            minTemperatureC: 3,
            maxTemperatureC: 9,
            minFeelsLikeC: -1,
            totalPrecipitationMm: 3.5,
            maxWindGustKmh: 40,
            thunderstormHourCount: 1,
            incompleteHourCount: 0,
        });
    });

    it('does not read an unknown temperature as 0', () => {
        expect(summarizeForecast([buildHour(), UNKNOWN_HOUR]).minTemperatureC).toBe(8);
    });

    it('returns a null total when no hour has precipitation data', () => {
        expect(summarizeForecast([UNKNOWN_HOUR]).totalPrecipitationMm).toBeNull();
    });

    it('counts an hour that lacks one variable as incomplete', () => {
        const hours = [buildHour(), buildHour({ windGustKmh: null })];

        expect(summarizeForecast(hours).incompleteHourCount).toBe(1);
    });
});

describe('hasForecastData', () => {
    it('returns false when every value is unknown', () => {
        expect(hasForecastData([UNKNOWN_HOUR])).toBe(false);
    });

    it('returns true for a single known value of 0', () => {
        expect(hasForecastData([{ ...UNKNOWN_HOUR, precipitationMm: 0 }])).toBe(true);
    });
});
