import type { Fetch } from '../../../src/adapters/forecast/requestText';
import { buildMetNorwayBody } from '../../fakes/metNorwayBody';
import { buildWeatherApiBody } from '../../fakes/weatherApiBody';
import { buildForecast } from '../../fixtures/buildForecast';
import { PORTLAND } from '../../fixtures/places';
import { FETCHED_AT } from './responseBodies';
import { createClient, startClient } from './startClient';

const MAX_BODY_LENGTH = 2_000_000;
const VALID_BODIES = {
  weatherApi: buildWeatherApiBody(buildForecast(), { timeZone: PORTLAND.tz, now: FETCHED_AT, dayCount: 3 }),
  metNorway: buildMetNorwayBody(buildForecast(), FETCHED_AT),
};

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

describe.each(['weatherApi', 'metNorway'] as const)('%s over loopback HTTP', (provider) => {
  const validBody = JSON.stringify(VALID_BODIES[provider]);

  test('a refused connection is a network failure', async () => {
    const { client, server } = await startClient(provider);
    server.setConnectionRefused(provider, true);

    expect(await client.fetchForecast(PORTLAND, null)).toEqual({ ok: false, failure: { kind: 'network' } });
  });

  test.each(['network', 'cut_off_body'] as const)('the fault %s is a network failure', async (type) => {
    const { client, service } = await startClient(provider);
    service.setFault(provider, { type });

    expect(await client.fetchForecast(PORTLAND, null)).toEqual({ ok: false, failure: { kind: 'network' } });
  });

  test.each(['no_answer', 'stalled_body'] as const)('the fault %s is a timeout', async (type) => {
    const { client, service } = await startClient(provider, { timeoutMs: 50 });
    service.setFault(provider, { type });

    expect(await client.fetchForecast(PORTLAND, null)).toEqual({ ok: false, failure: { kind: 'timeout' } });
  });

  test.each([304, 400, 401, 403, 429, 500, 503])('status %d is a failure even with a valid body', async (status) => {
    const { client, service } = await startClient(provider);
    service.setFault(provider, { type: 'response', status, body: validBody });

    expect(await client.fetchForecast(PORTLAND, null)).toEqual({ ok: false, failure: { kind: 'http_status', status } });
  });

  test('status 203 is a success', async () => {
    const { client, service } = await startClient(provider);
    service.setFault(provider, { type: 'response', status: 203, body: validBody });

    expect(await client.fetchForecast(PORTLAND, null)).toMatchObject({ ok: true });
  });

  test.each([
    ['empty', ''],
    ['null', 'null'],
    ['HTML', '<html>Sign in to this network</html>'],
    ['incomplete JSON', validBody.slice(0, -1)],
    ['one byte over 2 MB', validBody.padEnd(MAX_BODY_LENGTH + 1)],
  ])('a body that is %s is an invalid response', async (_, body) => {
    const { client, service } = await startClient(provider);
    service.setFault(provider, { type: 'response', status: 200, body });

    expect(await client.fetchForecast(PORTLAND, null)).toEqual({ ok: false, failure: { kind: 'invalid_response' } });
  });

  test('a body of exactly 2 MB is accepted', async () => {
    const { client, service } = await startClient(provider);
    service.setFault(provider, { type: 'response', status: 200, body: validBody.padEnd(MAX_BODY_LENGTH) });

    expect(await client.fetchForecast(PORTLAND, null)).toMatchObject({ ok: true });
  });

  test('a Content-Length over 2 MB is refused without waiting for the body', async () => {
    const { client, service } = await startClient(provider);
    const headers = { 'Content-Length': String(MAX_BODY_LENGTH + 1) };
    service.setFault(provider, { type: 'response', status: 200, body: '{', headers });

    expect(await client.fetchForecast(PORTLAND, null)).toEqual({ ok: false, failure: { kind: 'invalid_response' } });
  });
});

describe('the default timeout, with a fetch that ignores the abort signal', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const fetchWithLateHeaders: Fetch = async () => {
    await new Promise((resolve) => setTimeout(resolve, 6000));
    return { status: 200, headers: new Headers(), text: createPendingPromise };
  };

  test.each([
    ['the headers never arrive', createPendingPromise],
    ['the headers take 6 s and the body never arrives', fetchWithLateHeaders],
  ])('expires after 10 s when %s', async (_, fetch) => {
    const handleResult = jest.fn();
    void createClient('weatherApi', { fetch }).fetchForecast(PORTLAND, null).then(handleResult);

    await jest.advanceTimersByTimeAsync(9999);
    expect(handleResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleResult).toHaveBeenCalledWith({ ok: false, failure: { kind: 'timeout' } });
  });

  test('aborts the request', async () => {
    const fetch = jest.fn<ReturnType<Fetch>, Parameters<Fetch>>(createPendingPromise);
    void createClient('weatherApi', { fetch }).fetchForecast(PORTLAND, null);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(fetch.mock.calls[0]?.[1].signal.aborted).toBe(true);
  });

  test('leaves no timer after the request settles', async () => {
    const fetch = () => Promise.reject(new TypeError('No network'));

    await createClient('weatherApi', { fetch }).fetchForecast(PORTLAND, null);

    expect(jest.getTimerCount()).toBe(0);
  });
});
