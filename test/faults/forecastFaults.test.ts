// Every transport and response fault of each provider, through the store, the real clients and loopback HTTP.
import { refreshForecast } from '../../src/state/forecastRefresh';
import { storeRecord } from '../fakes/fakeServices';
import { buildForecast, parseLocalTime } from '../fixtures/buildForecast';
import { launchStore } from '../support/createTestStore';
import { FAULT_CASES, type FaultCase } from './forecastFaultCases';
import { type LoopbackServices, startLoopbackServices } from './startLoopbackServices';

const TIMEOUT_MS = 10_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Lets the timeout expire once the server holds the request open, so that no test depends on the machine's speed. */
async function launchWithFault(services: LoopbackServices, { type }: FaultCase['fault']) {
  const launch = launchStore(services);
  if (type === 'no_answer' || type === 'stalled_body') {
    await services.server.waitForReply(type);
    jest.advanceTimersByTime(TIMEOUT_MS);
  }
  return launch;
}

function setFault(services: LoopbackServices, provider: FaultCase['provider'], fault: FaultCase['fault'] | null): void {
  services.server.setConnectionRefused(provider, fault?.type === 'refused_connection');
  services.weatherService.setFault(provider, fault?.type === 'refused_connection' ? null : fault);
}

describe.each(FAULT_CASES)('$provider with $name', ({ provider, fault, expectedFailure }) => {
  /** The other provider is unreachable. */
  async function startWithBothFailing(options: { cachedAt?: string } = {}) {
    const services = await startLoopbackServices({
      ...options,
      settings: { washMode: 'carwash', strategy: 'soonest' },
    });
    services.failAllProviders({ type: 'network' });
    setFault(services, provider, fault);
    return services;
  }

  test(`without a cache, the state is ${expectedFailure} and there is no advice`, async () => {
    const store = await launchWithFault(await startWithBothFailing(), fault);

    expect(store.state).toMatchObject({ refreshFailure: expectedFailure, isRefreshing: false, advice: null });
  });

  test(`with a cache, the state is ${expectedFailure} and the advice comes from the cache`, async () => {
    const store = await launchWithFault(await startWithBothFailing({ cachedAt: '07:00' }), fault);

    expect(store.state.refreshFailure).toBe(expectedFailure);
    expect(store.state.advice?.forecast).toEqual(buildForecast({ fetchedAt: '07:00' }));
  });

  test('the stored cache, settings, place and purchase are intact', async () => {
    const services = await startWithBothFailing({ cachedAt: '07:00' });
    storeRecord(services.storage, 'entitlement', { adFree: true, purchaseToken: 'sample-token' });
    const storedItems = new Map(services.storage.items);

    await launchWithFault(services, fault);

    expect(services.storage.items).toEqual(storedItems);
  });

  test('the next refresh works once the provider has recovered', async () => {
    const services = await startWithBothFailing({ cachedAt: '07:00' });
    const store = await launchWithFault(services, fault);
    setFault(services, provider, null);
    // One minute is the backoff after a 429.
    const retryTime = fault.type === 'response' && fault.status === 429 ? '09:01' : '09:00';
    services.setLocalTime(retryTime);

    await refreshForecast(store);

    expect(store.state.refreshFailure).toBeNull();
    expect(store.state.advice?.forecast.fetchedAt).toBe(parseLocalTime(retryTime));
  });
});

test.each(FAULT_CASES.filter(({ provider }) => provider === 'weatherApi'))(
  'MET Norway gives the advice when WeatherAPI has $name',
  async ({ fault }) => {
    const services = await startLoopbackServices();
    setFault(services, 'weatherApi', fault);

    const store = await launchWithFault(services, fault);

    expect(store.state.refreshFailure).toBeNull();
    expect(store.state.advice?.forecast.source).toBe('fallback');
  },
);
