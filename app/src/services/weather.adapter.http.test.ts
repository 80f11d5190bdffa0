import type { ServerResponse } from 'node:http';
import { describeWeatherCode, getMountain } from '@puncak/core';
import { sendJson, startLoopbackServer } from './test/loopbackServer';
import type { LoopbackServer } from './test/loopbackServer';
import { createWeatherService } from './weather.adapter';

const RINJANI = getMountain('rinjani');
const SUMMIT_PARAMETERS = {
    latitude: String(RINJANI.lat),
    longitude: String(RINJANI.lon),
    elevation: '3726',
    timezone: 'auto',
};
const CURRENT = { temperature_2m: 6.4, weather_code: 3, wind_speed_10m: 12.1 };
const DAILY = {
    time: ['2027-07-10'],
    weather_code: [61],
    temperature_2m_max: [11.2],
    temperature_2m_min: [2.5],
};
const BODY = {
    utc_offset_seconds: 28_800,
    current: CURRENT,
    daily: DAILY,
    hourly: {
        time: ['2027-07-10T00:00', '2027-07-10T01:00'],
        temperature_2m: [4, null],
        apparent_temperature: [1, 0],
        precipitation: [9, 0.4],
        wind_speed_10m: [10, 12],
        wind_gusts_10m: [90, 22],
        weather_code: [0, 51],
    },
};

let server: LoopbackServer;
let requestUrls: URL[];
let handleRequest: (response: ServerResponse) => void;

function createService(options: { apiKey?: string; timeoutMs?: number } = {}) {
    return createWeatherService({ baseUrl: server.baseUrl, ...options });
}

function respondWith(body: unknown, status?: number) {
    handleRequest = (response) => sendJson(response, body, status);
}

beforeEach(async () => {
    requestUrls = [];
    respondWith(BODY);
    server = await startLoopbackServer((request, response) => {
        requestUrls.push(new URL(request.url!, server.baseUrl));
        handleRequest(response);
    });
});

afterEach(() => server.close());

describe('fetchSummitWeather', () => {
    it('requests four days at the elevation and in the time zone of the summit', async () => {
        await createService().fetchSummitWeather(RINJANI);

        expect(requestUrls[0]!.pathname).toBe('/v1/forecast');
        expect(Object.fromEntries(requestUrls[0]!.searchParams)).toEqual({
            ...SUMMIT_PARAMETERS,
            current: 'temperature_2m,weather_code,wind_speed_10m',
            daily: 'weather_code,temperature_2m_max,temperature_2m_min',
            forecast_days: '4',
        });
    });

    it('sends apiKey when it is set', async () => {
        await createService({ apiKey: 'test-key' }).fetchSummitWeather(RINJANI);

        expect(requestUrls[0]!.searchParams.get('apikey')).toBe('test-key');
    });

    it('returns the current conditions and the days', async () => {
        expect(await createService().fetchSummitWeather(RINJANI)).toEqual({
            current: { temperatureC: 6.4, windSpeedKmh: 12.1, weatherCode: 3 },
            days: [
                {
                    date: '2027-07-10',
                    maxTemperatureC: 11.2,
                    minTemperatureC: 2.5,
                    weatherCode: 61,
                },
            ],
        });
    });

    it('keeps null values as null', async () => {
        const current = { temperature_2m: null, weather_code: null, wind_speed_10m: null };
        respondWith({ current, daily: DAILY });

        const weather = await createService().fetchSummitWeather(RINJANI);

        expect(Object.values(weather.current)).toEqual([null, null, null]);
    });

    it('reads an absent daily variable as null', async () => {
        respondWith({ current: CURRENT, daily: { time: DAILY.time, temperature_2m_max: [11.2] } });

        const { days } = await createService().fetchSummitWeather(RINJANI);

        expect(days[0]).toMatchObject({ minTemperatureC: null, weatherCode: null });
    });

    it('accepts an undocumented weather code', async () => {
        respondWith({ current: { ...CURRENT, weather_code: 42 }, daily: DAILY });

        const { current } = await createService().fetchSummitWeather(RINJANI);

        expect(describeWeatherCode(current.weatherCode).condition).toBe('unknown');
    });

    it('rejects a temperature that is not a number', async () => {
        respondWith({ current: { ...CURRENT, temperature_2m: '6.4' }, daily: DAILY });

        await expect(createService().fetchSummitWeather(RINJANI)).rejects.toThrow('Invalid type');
    });
});

describe('fetchHourlySeries', () => {
    it('requests 16 days of the hourly variables', async () => {
        await createService().fetchHourlySeries(RINJANI);

        expect(Object.fromEntries(requestUrls[0]!.searchParams)).toEqual({
            ...SUMMIT_PARAMETERS,
            hourly: 'temperature_2m,apparent_temperature,precipitation,wind_speed_10m,wind_gusts_10m,weather_code',
            forecast_days: '16',
        });
    });

    it('reads local times with the UTC offset of the response', async () => {
        const series = await createService().fetchHourlySeries(RINJANI);

        expect(new Date(series.startTimestamp).toISOString()).toBe('2027-07-09T16:00:00.000Z');
    });

    it('keeps null values as null', async () => {
        const series = await createService().fetchHourlySeries(RINJANI);

        expect(series.temperatureC).toEqual([4, null]);
    });

    it('assigns precipitation and gusts to the hour in which they occur', async () => {
        const series = await createService().fetchHourlySeries(RINJANI);

        expect(series).toMatchObject({ precipitationMm: [0.4], windGustKmh: [22] });
    });
});

describe.each(['fetchSummitWeather', 'fetchHourlySeries'] as const)('%s failures', (method) => {
    it.each([400, 429, 503])('rejects on status %i', async (status) => {
        respondWith({ error: true, reason: 'Request refused' }, status);

        await expect(createService()[method](RINJANI)).rejects.toMatchObject({ status });
    });

    it('rejects HTML from a captive portal', async () => {
        handleRequest = (response) =>
            response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Sign in</h1>');

        await expect(createService()[method](RINJANI)).rejects.toThrow('Invalid type');
    });

    it('rejects at the deadline when the body never ends', async () => {
        handleRequest = (response) => response.writeHead(200).write('{');

        await expect(createService({ timeoutMs: 50 })[method](RINJANI)).rejects.toMatchObject({
            code: 'ERR_CANCELED',
        });
    });
});

describe('request queue', () => {
    it('sends a request only after the previous response', async () => {
        const events: string[] = [];
        handleRequest = (response) => {
            events.push('request');
            setTimeout(() => {
                events.push('response');
                sendJson(response, BODY);
            }, 20);
        };
        const service = createService();

        await Promise.all([
            service.fetchSummitWeather(RINJANI),
            service.fetchHourlySeries(RINJANI),
        ]);

        expect(events).toEqual(['request', 'response', 'request', 'response']);
    });

    it('continues after a failed request', async () => {
        handleRequest = (response) =>
            sendJson(response, BODY, requestUrls.length === 1 ? 503 : 200);
        const service = createService();

        const results = await Promise.allSettled([
            service.fetchSummitWeather(RINJANI),
            service.fetchSummitWeather(RINJANI),
        ]);

        expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    });
});
