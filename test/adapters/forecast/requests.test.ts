import { createForecastProviders } from '../../../src/adapters/forecast/createForecastProviders';
import type { Fetch } from '../../../src/adapters/forecast/requestText';
import { createMockWeatherService } from '../../fakes/mockWeatherService';
import { buildForecast } from '../../fixtures/buildForecast';
import { PORTLAND, TROMSO } from '../../fixtures/places';
import { FETCHED_AT } from './responseBodies';
import { CONTACT, createClient, startClient } from './startClient';

const PRECISE_PLACE = { ...PORTLAND, lat: 45.523456, lon: -122.676543 };

describe('configuration', () => {
  test.each([
    ['key', CONTACT, ['weatherApi', 'metNorway']],
    ['key', undefined, ['weatherApi']],
    ['key', ' \n', ['weatherApi']],
    [undefined, CONTACT, ['metNorway']],
    ['  ', CONTACT, ['metNorway']],
    ['', '', []],
  ])('key %j and contact %j give the providers %j', async (weatherApiKey, contact, expectedProviders) => {
    const clock = { getNow: () => FETCHED_AT };
    const getWeather = () => Promise.resolve({ forecast: buildForecast(), timeZone: PORTLAND.tz });
    const { fetch, requests } = createMockWeatherService({ clock, getWeather });
    const options = { fetch, clock, appVersion: '1.2.3', weatherApiKey, weatherApiDayCount: undefined, contact };

    for (const provider of createForecastProviders(options)) await provider.fetchForecast(PORTLAND, null);

    expect(requests.map(({ provider }) => provider)).toEqual(expectedProviders);
  });

  test.each(['weatherApi', 'metNorway'] as const)('the %s client omits cookies', async (provider) => {
    const fetch = jest.fn<ReturnType<Fetch>, Parameters<Fetch>>().mockRejectedValue(new TypeError('No network'));

    await createClient(provider, { fetch }).fetchForecast(PORTLAND, null);

    expect(fetch.mock.calls[0]?.[1].credentials).toBe('omit');
  });
});

describe('WeatherAPI', () => {
  test('the URL holds only the key, the rounded coordinates and the day count', async () => {
    const { getForecast, service } = await startClient('weatherApi');

    await getForecast(null, PRECISE_PLACE);

    expect(service.requests[0]?.url).toBe(
      'https://api.weatherapi.com/v1/forecast.json?key=test-key&q=45.52,-122.68&days=3',
    );
  });

  test('the key is trimmed and encoded', async () => {
    const { getForecast, service } = await startClient('weatherApi', { weatherApiKey: ' a&b \n' });

    await getForecast();

    expect(service.requests[0]?.url).toContain('?key=a%26b&');
  });

  test.each([
    [' 4 ', 4],
    ['', 3],
    ['0', 3],
    ['15', 3],
    ['3.5', 3],
    ['four', 3],
  ])('day count %j requests %d days', async (weatherApiDayCount, expectedDayCount) => {
    const forecast = buildForecast({ hourCount: 120 });
    const { getForecast } = await startClient('weatherApi', { weatherApiDayCount, forecast });

    expect((await getForecast()).days).toHaveLength(expectedDayCount);
  });

  test('the served forecast arrives unchanged', async () => {
    const { getForecast, weather } = await startClient('weatherApi');

    expect(await getForecast()).toEqual(weather.forecast);
  });

  test.each(['2026-06-21', '2026-12-21'])('the sun times of Tromsø on %s are calculated', async (date) => {
    const forecast = buildForecast({ place: TROMSO, date, sun: 'calculated' });
    const clock = { getNow: () => new Date(forecast.fetchedAt) };
    const { getForecast } = await startClient('weatherApi', { forecast, timeZone: TROMSO.tz, clock });

    expect((await getForecast(null, TROMSO)).days).toEqual(forecast.days);
  });
});

describe('MET Norway', () => {
  test('the URL holds only the rounded coordinates', async () => {
    const { getForecast, service } = await startClient('metNorway');

    await getForecast(null, PRECISE_PLACE);

    expect(service.requests[0]?.url).toBe(
      'https://api.met.no/weatherapi/locationforecast/2.0/complete?lat=45.52&lon=-122.68',
    );
  });

  test.each([
    [` ${CONTACT}\n`, CONTACT],
    ['https://example.com/kjøretøy/車', 'https://example.com/kj%C3%B8ret%C3%B8y/%E8%BB%8A'],
    [`${CONTACT}\nexample.com`, `${CONTACT}%0Aexample.com`],
  ])('contact %j is sent in the User-Agent as %j', async (contact, expectedContact) => {
    const { getForecast, service } = await startClient('metNorway', { contact });

    await getForecast();

    expect(service.requests[0]?.headers['user-agent']).toBe(`CarWashWeatherPlanner/1.2.3 ${expectedContact}`);
  });

  test('the served hours arrive from the current hour on', async () => {
    const forecast = buildForecast({ defaults: { snowChancePct: null }, sun: 'calculated' });
    const { getForecast } = await startClient('metNorway', { forecast });

    expect((await getForecast()).hours).toEqual(forecast.hours.slice(9));
  });
});
