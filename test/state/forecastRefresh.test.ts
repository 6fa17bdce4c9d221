import { refreshForecast } from '../../src/state/forecastRefresh';
import { selectPlace } from '../../src/state/placeSelection';
import { buyAdRemoval } from '../../src/state/purchases';
import { updateSettings } from '../../src/state/settingsActions';
import { createFakeServices } from '../fakes/fakeServices';
import { PHOENIX, PORTLAND } from '../fixtures/places';
import { flushPromises, getStoredRecord, deferResults, openApp, returnToForeground } from './storeHarness';

test('concurrent refreshes share one request', async () => {
  const services = createFakeServices({ cachedAt: '09:00' });
  const store = await openApp(services);
  services.setLocalTime('10:00');

  await Promise.all([refreshForecast(store), returnToForeground(store), refreshForecast(store)]);

  expect(services.weatherService.requests).toHaveLength(1);
});

test('a return to the foreground clears a failure although the cache is fresh', async () => {
  const services = createFakeServices({ cachedAt: '09:00' });
  const store = await openApp(services);
  services.failAllProviders({ type: 'network' });
  await refreshForecast(store);
  services.failAllProviders(null);

  await returnToForeground(store);

  expect(store.state.refreshFailure).toBeNull();
});

test('without a configured provider, the failure says so', async () => {
  const store = await openApp({ ...createFakeServices(), forecastProviders: [] });

  expect(store.state).toMatchObject({ refreshFailure: 'unconfigured', isRefreshing: false });
});

describe('a place change', () => {
  async function openWithHeldResponses(options = {}) {
    const services = createFakeServices(options);
    const releases = deferResults(services.forecastProviders[0], 'fetchForecast');
    return { services, releases, store: await openApp(services) };
  }

  test("shows no advice until the new place's forecast arrives", async () => {
    const { store } = await openWithHeldResponses({ cachedAt: '09:00' });

    selectPlace(store, PHOENIX);

    expect(store.state).toMatchObject({ advice: null, isRefreshing: true });
  });

  test("drops the previous place's response that arrives first", async () => {
    const { store, releases } = await openWithHeldResponses();
    selectPlace(store, PHOENIX);

    await releases[0]();

    expect(store.state).toMatchObject({ advice: null, isRefreshing: true, forecastCache: { forecast: null } });
  });

  test("drops the previous place's response that arrives last", async () => {
    const { services, store, releases } = await openWithHeldResponses();
    selectPlace(store, PHOENIX);

    await releases[1]();
    await releases[0]();

    expect(store.state.advice.forecast.placeId).toBe(PHOENIX.id);
    expect(getStoredRecord(services, 'forecastCache').forecast.placeId).toBe(PHOENIX.id);
  });

  test.each([[[0, 1, 2]], [[2, 1, 0]], [[1, 2, 0]]])(
    'from A to B to A ends on the latest forecast of A, with responses in the order %j',
    async (responseOrder) => {
      const { services, store, releases } = await openWithHeldResponses();
      selectPlace(store, PHOENIX);
      await flushPromises();
      services.setWeather({ defaults: { tempC: 21 } });
      selectPlace(store, PORTLAND);

      for (const index of responseOrder) await releases[index]();

      expect(store.state).toMatchObject({ isRefreshing: false, advice: { forecast: { placeId: PORTLAND.id } } });
      expect(store.state.advice.forecast.hours[0].tempC).toBe(21);
    },
  );

  test('from A to B to A keeps the fresh cache of A', async () => {
    const { store, releases } = await openWithHeldResponses({ cachedAt: '09:00' });
    const { forecast } = store.state.advice;

    selectPlace(store, PHOENIX);
    selectPlace(store, PORTLAND);
    await releases[0]();

    expect(store.state.advice.forecast).toBe(forecast);
    expect(store.state.isRefreshing).toBe(false);
  });

  test('while offline gives no advice after a restart', async () => {
    const services = createFakeServices({ cachedAt: '09:00' });
    services.failAllProviders({ type: 'network' });
    selectPlace(await openApp(services), PHOENIX);
    await flushPromises();

    const store = await openApp(services);

    expect(store.state).toMatchObject({ advice: null, refreshFailure: 'offline' });
  });
});

describe('the shared assessment', () => {
  test.each([
    ['a unit change', (store) => updateSettings(store, { tempUnit: 'F' })],
    ['a notification time change', (store) => updateSettings(store, { notifyTime: '20:00' })],
    ['a purchase', buyAdRemoval],
    ['a return to the foreground in the same minute', returnToForeground],
  ])('is the same object after %s', async (_, applyChange) => {
    const store = await openApp(createFakeServices());
    const { advice } = store.state;

    await applyChange(store);
    await flushPromises();

    expect(advice).not.toBeNull();
    expect(store.state.advice).toBe(advice);
  });

  test('follows a mode change at once, without a request', async () => {
    const services = createFakeServices({ cachedAt: '09:00' });
    const store = await openApp(services);

    void updateSettings(store, { washMode: 'carwash' });

    expect(store.state.advice.settings).toMatchObject({ washMode: 'carwash', durationMin: 20 });
    expect(services.weatherService.requests).toEqual([]);
  });
});
