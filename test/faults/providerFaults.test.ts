// Faults that other weather apps shipped, through the store, the real clients and loopback HTTP.
import { refreshForecast } from '../../src/state/forecastRefresh';
import { buildMetNorwayEntry, buildMetNorwayResponse } from '../adapters/forecast/responseBodies';
import type { Fault } from '../fakes/mockWeatherService';
import { buildForecast, parseLocalTime } from '../fixtures/buildForecast';
import { HYDERABAD } from '../fixtures/places';
import { launchStore } from '../support/createTestStore';
import { getToday } from './getToday';
import { startLoopbackServices } from './startLoopbackServices';

const PROVIDERS = ['weatherApi', 'metNorway'] as const;
const SERVICE_UNAVAILABLE: Fault = { type: 'response', status: 503, body: 'Service unavailable' };

describe('MET Norway', () => {
  test('a response without probability or gust gives a verdict, no chance and no dry outlook', async () => {
    const weather = { defaults: { rainChancePct: null, gustKph: null } };

    const store = await launchStore(await startLoopbackServices({ onlyProvider: 'metNorway', weather }));

    expect(getToday(store)).toMatchObject({
      verdict: 'workable',
      conditions: { gustKph: null },
      outlook: { peakChancePct: null, rating: 'uncertain', cause: 'chance_missing' },
    });
  });

  test('the 6-hourly entries and the last entry, which has no precipitation, are ignored', async () => {
    const services = await startLoopbackServices({ onlyProvider: 'metNorway', weather: { hourCount: 24 } });

    const store = await launchStore(services);

    expect(getToday(store).outlook).toMatchObject({ spanEnd: parseLocalTime('+1 00:00'), totalMm: 0, truncated: true });
  });

  test('a 304 on the second request keeps the data and renews the last-checked time', async () => {
    const services = await startLoopbackServices({ onlyProvider: 'metNorway' });
    const store = await launchStore(services);
    const hours = store.state.advice?.forecast.hours;
    // A full response at 10:15 would start an hour later than the first one.
    services.setLocalTime('10:15');

    await refreshForecast(store);

    expect(store.state.advice?.forecast).toMatchObject({ hours, fetchedAt: parseLocalTime('10:15') });
  });

  test('ten pulls to refresh while WeatherAPI is down send one request', async () => {
    const services = await startLoopbackServices({ cachedAt: '09:00' });
    services.weatherService.setFault('weatherApi', SERVICE_UNAVAILABLE);
    const store = await launchStore(services);

    for (let pullCount = 0; pullCount < 10; pullCount += 1) await refreshForecast(store);

    expect(services.weatherService.requests.filter(({ provider }) => provider === 'metNorway')).toHaveLength(1);
  });

  test('no request is repeated before Expires when WeatherAPI fails, recovers and fails again', async () => {
    const services = await startLoopbackServices({ cachedAt: '09:00' });
    const store = await launchStore(services);

    for (const fault of [SERVICE_UNAVAILABLE, null, SERVICE_UNAVAILABLE]) {
      services.weatherService.setFault('weatherApi', fault);
      await refreshForecast(store);
    }

    expect(services.weatherService.requests.filter(({ provider }) => provider === 'metNorway')).toHaveLength(1);
  });

  test('a gust of 12 m/s is 43.2 km/h and blocks a wash at home', async () => {
    const services = await startLoopbackServices({ onlyProvider: 'metNorway' });
    const timeseries = [
      buildMetNorwayEntry(parseLocalTime('09:00'), { wind_speed_of_gust: 12 }, { precipitation_amount: 0 }),
      buildMetNorwayEntry(parseLocalTime('10:00'), { wind_speed_of_gust: 6 }, { precipitation_amount: 0 }),
    ];
    const body = JSON.stringify(buildMetNorwayResponse(timeseries));
    services.weatherService.setFault('metNorway', { type: 'response', status: 200, body });

    const today = getToday(await launchStore(services));

    expect(today.reasons).toContainEqual(expect.objectContaining({ factor: 'wind', peakKph: 43.2 }));
    expect(today.window?.start).toBe(parseLocalTime('10:00'));
  });

  test('UTC hours in Asia/Kolkata give a window on a local quarter hour, matched by overlap', async () => {
    // The mock serves the local 09:00 hour as the UTC hour from 08:30 to 09:30 local time.
    const weather = { place: HYDERABAD, overrides: { '09:00': { rainChancePct: 80 } } };
    const services = await startLoopbackServices({ onlyProvider: 'metNorway', weather, now: '08:05' });

    const store = await launchStore(services);

    expect(getToday(store).window).toEqual({
      start: parseLocalTime('09:30', weather),
      end: parseLocalTime('10:30', weather),
    });
  });
});

describe.each([
  ['200 with the body null', { type: 'response', status: 200, body: 'null' }],
  ['502 with HTML', { type: 'response', status: 502, body: '<html>Bad gateway</html>' }],
] satisfies [string, Fault][])('%s', (_, fault) => {
  test('from WeatherAPI leads to the fallback', async () => {
    const services = await startLoopbackServices();
    services.weatherService.setFault('weatherApi', fault);

    const store = await launchStore(services);

    expect(store.state.advice?.forecast.source).toBe('fallback');
  });

  test('from both providers leaves the cache intact', async () => {
    const services = await startLoopbackServices({ cachedAt: '07:00' });
    services.failAllProviders(fault);

    const store = await launchStore(services);

    expect(store.state.refreshFailure).toBe('error');
    expect(store.state.advice?.forecast).toEqual(buildForecast({ fetchedAt: '07:00' }));
  });
});

describe.each(PROVIDERS)('%s', (onlyProvider) => {
  test('after a 503, the second refresh succeeds', async () => {
    const services = await startLoopbackServices({ onlyProvider });
    services.weatherService.setFault(onlyProvider, SERVICE_UNAVAILABLE);
    const store = await launchStore(services);
    expect(store.state.refreshFailure).toBe('error');
    services.weatherService.setFault(onlyProvider, null);

    await refreshForecast(store);

    expect(getToday(store).verdict).toBe('good');
  });
});
