import { buildMetNorwayBody } from '../../fakes/metNorwayBody';
import type { Fault } from '../../fakes/mockWeatherService';
import { buildForecast, parseLocalTime } from '../../fixtures/buildForecast';
import { PORTLAND, PORTLAND_MAINE } from '../../fixtures/places';
import { FETCHED_AT } from './responseBodies';
import { createClient, startClient } from './startClient';

const RATE_LIMIT_RESULT = { ok: false, failure: { kind: 'http_status', status: 429 } };

function buildResponse(headers: Record<string, string>, forecast = buildForecast()): Fault {
  return { type: 'response', status: 200, body: JSON.stringify(buildMetNorwayBody(forecast, FETCHED_AT)), headers };
}

test('Expires and the exact Last-Modified are stored with the forecast', async () => {
  const { getForecast } = await startClient('metNorway');

  expect((await getForecast()).httpCache).toEqual({
    expiresAt: '2026-05-12T16:30:00.000Z',
    lastModified: 'Tue, 12 May 2026 16:00:00 GMT',
  });
});

describe('before Expires', () => {
  test('the forecast is returned unchanged, without a request', async () => {
    const { getForecast, service, advanceClock } = await startClient('metNorway');
    const forecast = await getForecast();
    advanceClock(29);

    expect(await getForecast(forecast)).toEqual(forecast);
    expect(service.requests).toHaveLength(1);
  });

  test('the stored forecast is reused after a restart', async () => {
    const { getForecast, service, server } = await startClient('metNorway');
    const forecast = await getForecast();

    const result = await createClient('metNorway', { fetch: server.fetch }).fetchForecast(PORTLAND, forecast);

    expect(result).toEqual({ ok: true, forecast });
    expect(service.requests).toHaveLength(1);
  });

  test('no request is sent after a WeatherAPI forecast replaced the stored one', async () => {
    const { getForecast, service } = await startClient('metNorway');
    const forecast = await getForecast();

    expect(await getForecast(buildForecast())).toEqual(forecast);
    expect(service.requests).toHaveLength(1);
  });

  test('a forecast reused after a restart still prevents a request once it is no longer stored', async () => {
    const { getForecast, service, server } = await startClient('metNorway');
    const restartedClient = createClient('metNorway', { fetch: server.fetch });
    await restartedClient.fetchForecast(PORTLAND, await getForecast());

    await restartedClient.fetchForecast(PORTLAND, buildForecast());

    expect(service.requests).toHaveLength(1);
  });

  test('switching between two places sends one request for each', async () => {
    const { getForecast, service } = await startClient('metNorway');

    for (const place of [PORTLAND, PORTLAND_MAINE, PORTLAND, PORTLAND_MAINE]) {
      expect((await getForecast(null, place)).placeId).toBe(place.id);
    }

    expect(service.requests).toHaveLength(2);
  });

  test('a response without the current hour is not reused', async () => {
    const { getForecast, service } = await startClient('metNorway');
    const headers = { Expires: 'Tue, 12 May 2026 16:30:00 GMT' };
    service.setFault('metNorway', buildResponse(headers, buildForecast({ overrides: { '09:00': null } })));
    await getForecast();
    service.setFault('metNorway', null);

    expect((await getForecast()).hours[0]?.time).toBe(parseLocalTime('09:00'));
  });
});

describe('after Expires', () => {
  test('If-Modified-Since is the exact Last-Modified', async () => {
    const { getForecast, service, advanceClock } = await startClient('metNorway');
    const forecast = await getForecast();
    advanceClock(30);

    await getForecast(forecast);

    expect(service.requests.map(({ headers }) => headers['if-modified-since'])).toEqual([
      undefined,
      'Tue, 12 May 2026 16:00:00 GMT',
    ]);
  });

  test('a 304 keeps the data and Last-Modified, and renews fetchedAt and Expires', async () => {
    const { getForecast, service, advanceClock } = await startClient('metNorway');
    const forecast = await getForecast();
    advanceClock(90);
    const headers = { Expires: 'Tue, 12 May 2026 18:00:00 GMT' };
    service.setFault('metNorway', { type: 'response', status: 304, body: '', headers });

    expect(await getForecast(forecast)).toEqual({
      ...forecast,
      fetchedAt: '2026-05-12T17:30:00.000Z',
      httpCache: { expiresAt: '2026-05-12T18:00:00.000Z', lastModified: 'Tue, 12 May 2026 16:00:00 GMT' },
    });
  });

  test('changed weather replaces the data', async () => {
    const { getForecast, weather, advanceClock } = await startClient('metNorway');
    const forecast = await getForecast();
    weather.forecast = buildForecast({ defaults: { tempC: 5 } });
    advanceClock(30);

    expect((await getForecast(forecast)).hours[0]?.tempC).toBe(5);
  });
});

test('a WeatherAPI forecast is never revalidated', async () => {
  const { client, service } = await startClient('metNorway');
  service.setFault('metNorway', { type: 'response', status: 304, body: '' });

  const result = await client.fetchForecast(PORTLAND, buildForecast());

  expect(result).toEqual({ ok: false, failure: { kind: 'http_status', status: 304 } });
});

test.each([
  ['Expires is missing', {}, 0],
  ['Expires is not a date', { Expires: 'never' }, 0],
  ['Expires has a five-digit year', { Expires: 'Thu, 01 Jan 20099 00:00:00 GMT' }, 0],
  ['Expires is in 2099 and two hours have passed', { Expires: 'Thu, 01 Jan 2099 00:00:00 GMT' }, 120],
  ['the clock was set back', { Expires: 'Tue, 12 May 2026 16:50:00 GMT' }, -10],
])('a new request is sent when %s', async (_, headers, elapsedMin) => {
  const { getForecast, service, advanceClock } = await startClient('metNorway');
  service.setFault('metNorway', buildResponse(headers));
  advanceClock(20);
  const forecast = await getForecast();
  advanceClock(elapsedMin);

  await getForecast(forecast);

  expect(service.requests).toHaveLength(2);
});

describe('after a 429', () => {
  async function startRateLimitedClient(headers: Record<string, string> = {}) {
    const context = await startClient('metNorway');
    context.service.setFault('metNorway', { type: 'response', status: 429, body: 'Too many requests', headers });
    await context.client.fetchForecast(PORTLAND, null);
    context.service.setFault('metNorway', null);
    return context;
  }

  test('repeated calls for any place send no request', async () => {
    const { client, service } = await startRateLimitedClient();

    for (const place of [PORTLAND, PORTLAND, PORTLAND_MAINE]) {
      expect(await client.fetchForecast(place, null)).toEqual(RATE_LIMIT_RESULT);
    }

    expect(service.requests).toHaveLength(1);
  });

  test.each([
    [{}, 1],
    [{ 'Retry-After': '0' }, 1],
    [{ 'Retry-After': 'soon' }, 1],
    [{ 'Retry-After': '600' }, 10],
    [{ 'Retry-After': '999999999' }, 30],
  ])('with headers %j, requests resume after %d min', async (headers, backoffMin) => {
    const { client, advanceClock } = await startRateLimitedClient(headers);

    advanceClock(backoffMin - 0.5);
    expect(await client.fetchForecast(PORTLAND, null)).toEqual(RATE_LIMIT_RESULT);
    advanceClock(0.5);
    expect(await client.fetchForecast(PORTLAND, null)).toMatchObject({ ok: true });
  });

  test('requests resume when the clock is set back', async () => {
    const { client, advanceClock } = await startRateLimitedClient();
    advanceClock(-60);

    expect(await client.fetchForecast(PORTLAND, null)).toMatchObject({ ok: true });
  });
});
