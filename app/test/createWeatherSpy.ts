import { createFakeWeatherService } from '../../dev/services/fakeWeather';

/** The stand-in for `scenario`, with both methods as Jest mocks. */
export function createWeatherSpy(scenario = null) {
    const service = createFakeWeatherService(scenario);
    return {
        fetchSummitWeather: jest.fn(service.fetchSummitWeather),
        fetchHourlySeries: jest.fn(service.fetchHourlySeries),
    };
}
