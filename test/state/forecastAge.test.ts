import { isStale } from '../../src/domain/forecastAge';
import { selectDeviceLocation } from '../../src/state/placeSelection';
import { createFakeServices } from '../fakes/fakeServices';
import { parseLocalTime } from '../fixtures/buildForecast';
import { PORTLAND } from '../fixtures/places';
import { advanceClockTo, flushPromises, getStoredRecord, openApp, returnToForeground } from './storeHarness';

function createOfflineServices(options) {
  const services = createFakeServices(options);
  services.failAllProviders({ type: 'network' });
  return services;
}

describe('a launch with a fresh cache for the device location', () => {
  async function createServices() {
    const services = createFakeServices({ place: null });
    await selectDeviceLocation(await openApp(services));
    await flushPromises();
    services.weatherService.requests.length = 0;
    services.placeSearch.callCount = 0;
    return services;
  }

  test('sends no request', async () => {
    const services = await createServices();

    await openApp(services);

    expect(services.weatherService.requests).toEqual([]);
  });

  test('does not use the place search', async () => {
    const services = await createServices();

    await openApp(services);

    expect(services.placeSearch.callCount).toBe(0);
  });

  test.each(['09:10', '11:00'])('at %s has advice although no service answers', async (now) => {
    const services = await createServices();
    services.setLocalTime(now);
    services.location.position = 'no_answer';
    services.purchases.connection = 'no_answer';
    services.failAllProviders({ type: 'no_answer' });

    const store = await openApp(services);

    expect(store.state.advice.assessments[0].verdict).toBe('good');
  });
});

describe.each([
  ['09:30', 0],
  ['09:31', 1],
])('at %s, with a forecast from 09:00', (now, requestCount) => {
  test(`a launch sends ${requestCount} requests`, async () => {
    const services = createFakeServices({ cachedAt: '09:00', now });

    await openApp(services);

    expect(services.weatherService.requests).toHaveLength(requestCount);
  });

  test(`a return to the foreground sends ${requestCount} requests`, async () => {
    const services = createFakeServices({ cachedAt: '09:00' });
    const store = await openApp(services);
    services.setLocalTime(now);

    await returnToForeground(store);

    expect(services.weatherService.requests).toHaveLength(requestCount);
  });
});

test.each([
  ['21:00', false],
  ['21:01', true],
])('offline at %s, a forecast from 09:00 gives advice and stale is %s', async (now, expectedIsStale) => {
  const { state } = await openApp(createOfflineServices({ cachedAt: '09:00', now }));

  expect(isStale(state.advice.forecast, state.nowMs)).toBe(expectedIsStale);
});

describe('a WeatherAPI forecast', () => {
  const expiredRecord = { forecast: null, expired: { placeId: PORTLAND.id, fetchedAt: parseLocalTime('09:00') } };

  test('gives advice at 24 hours', async () => {
    const store = await openApp(createOfflineServices({ cachedAt: '09:00', now: '+1 09:00' }));

    expect(store.state.advice.forecast.fetchedAt).toBe(parseLocalTime('09:00'));
  });

  test('over 24 hours old is deleted at launch, except for its last-checked time', async () => {
    const services = createOfflineServices({ cachedAt: '09:00', now: '+1 09:01' });

    const store = await openApp(services);

    expect(store.state.advice).toBeNull();
    expect(getStoredRecord(services, 'forecastCache')).toEqual(expiredRecord);
  });

  test('is deleted when it passes 24 hours with the app open', async () => {
    const services = createOfflineServices({ cachedAt: '09:00', now: '+1 09:00' });

    await advanceClockTo(await openApp(services), '+1 09:01');

    expect(getStoredRecord(services, 'forecastCache')).toEqual(expiredRecord);
  });

  test('that has expired is replaced when the network works', async () => {
    const services = createFakeServices({ cachedAt: '09:00', now: '+1 09:01' });

    await openApp(services);

    expect(getStoredRecord(services, 'forecastCache')).toMatchObject({
      forecast: { fetchedAt: parseLocalTime('+1 09:01') },
      expired: null,
    });
  });
});

describe('a changed clock', () => {
  async function openAndSetClock(localTime) {
    const services = createFakeServices({ cachedAt: '09:00' });
    const store = await openApp(services);
    services.setLocalTime(localTime);
    await returnToForeground(store);
    return store;
  }

  test('10 minutes backwards keeps the forecast', async () => {
    const store = await openAndSetClock('08:50');

    expect(store.state.advice.forecast.fetchedAt).toBe(parseLocalTime('09:00'));
  });

  test('2 hours backwards fetches again', async () => {
    const store = await openAndSetClock('07:00');

    expect(store.state.advice.forecast.fetchedAt).toBe(parseLocalTime('07:00'));
  });

  test.each(['-5 09:00', '+30 09:00'])('at %s gives an error and no window', async (localTime) => {
    const { state } = await openAndSetClock(localTime);

    expect(state.refreshFailure).toBe('error');
    expect(state.advice?.assessments.filter(({ window }) => window) ?? []).toEqual([]);
  });

  test.each(['-5 09:00', '+30 09:00'])('corrected from %s gives advice again', async (localTime) => {
    const store = await openAndSetClock(localTime);
    store.services.setLocalTime('09:05');

    await returnToForeground(store);

    expect(store.state.refreshFailure).toBeNull();
    expect(store.state.advice.assessments[0].verdict).toBe('good');
  });
});

test('midnight with the app open makes the new date today', async () => {
  const store = await openApp(createFakeServices({ now: '23:59' }));

  await advanceClockTo(store, '+1 00:00');

  expect(store.state.advice.assessments.map(({ date }) => date)).toEqual(['2026-05-13', '2026-05-14', '2026-05-15']);
});

test('the window moves with the clock', async () => {
  const store = await openApp(createFakeServices());

  await advanceClockTo(store, '09:01');

  expect(store.state.advice.assessments[0].window.start).toBe(parseLocalTime('09:15'));
});
