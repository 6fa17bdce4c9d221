import { getActivePlace, isFirstRunComplete } from '../../src/state/appState';
import { selectDeviceLocation, selectPlace } from '../../src/state/placeSelection';
import { createFakeServices } from '../fakes/fakeServices';
import { PHOENIX, PORTLAND } from '../fixtures/places';
import {
  createPendingPromise,
  createRejection,
  expireTimeouts,
  flushPromises,
  getStoredRecord,
  deferResults,
  openApp,
  returnToForeground,
} from './storeHarness';

async function openAndLocate(services) {
  const store = await openApp(services);
  await selectDeviceLocation(store);
  await flushPromises();
  return store;
}

describe('with permission', () => {
  test('the advice is for the device location, labelled with the nearest place and its zone', async () => {
    const store = await openAndLocate(createFakeServices({ place: null, locale: { timeZone: 'Europe/London' } }));

    expect(store.state.advice.place).toMatchObject({ label: 'Portland', tz: PORTLAND.tz });
  });

  test('only coordinates rounded to two decimals are stored and sent', async () => {
    const services = createFakeServices({ place: null });

    await openAndLocate(services);

    const urls = services.weatherService.requests.map(({ url }) => url);
    expect(getStoredRecord(services, 'places').device).toMatchObject({ lat: 45.52, lon: -122.68 });
    expect([...services.storage.items.values(), ...urls].join()).not.toMatch(/45\.52\d|122\.6\d\d/);
  });

  test('jitter of 1 km keeps the place and its forecast', async () => {
    const services = createFakeServices({ place: null });
    const store = await openAndLocate(services);
    const { advice } = store.state;
    services.location.position = { lat: 45.532, lon: -122.676 };

    await returnToForeground(store);

    expect(store.state.advice).toBe(advice);
  });

  test('a move to another city changes the place and its forecast', async () => {
    const services = createFakeServices({ place: null });
    const store = await openAndLocate(services);
    services.location.position = { lat: 33.4484, lon: -112.074 };

    await returnToForeground(store);

    const { place, forecast } = store.state.advice;
    expect(place).toMatchObject({ label: 'Phoenix', lat: 33.45, lon: -112.07, id: forecast.placeId });
  });

  test.each([
    ['fails', createRejection],
    ['never answers', createPendingPromise],
    ['finds nothing', async () => null],
  ])('there is advice when the nearest-place lookup %s', async (_, findNearest) => {
    const services = createFakeServices({ place: null });
    services.placeSearch.findNearest = findNearest;

    const store = await openAndLocate(services);

    expect(store.state.advice.place).toMatchObject({ label: '', tz: PORTLAND.tz });
  });

  test('a late label does not undo the selection of another place', async () => {
    const services = createFakeServices({ place: null });
    const releases = deferResults(services.placeSearch, 'findNearest');
    const store = await openAndLocate(services);
    selectPlace(store, PHOENIX);

    await releases[0]();

    expect(getActivePlace(store.state)).toEqual(PHOENIX);
  });
});

describe.each([
  ['denied', { isPermitted: false }, 'denied'],
  ['unavailable', { position: 'unavailable' }, 'unavailable'],
  ['never answering', { position: 'no_answer' }, 'unavailable'],
])('location that is %s', (_, locationFault, expectedStatus) => {
  async function selectWithFault(place) {
    const services = createFakeServices({ place });
    Object.assign(services.location, locationFault);
    const store = await openApp(services);
    const outcome = selectDeviceLocation(store);
    await expireTimeouts();
    return { state: store.state, outcome: await outcome };
  }

  test(`on first run gives the outcome ${expectedStatus} and leaves first run open`, async () => {
    const { state, outcome } = await selectWithFault(null);

    expect(outcome).toBe(expectedStatus);
    expect(isFirstRunComplete(state)).toBe(false);
  });

  test('leaves the saved place selected', async () => {
    const { state } = await selectWithFault(PHOENIX);

    expect(state).toMatchObject({
      locationStatus: expectedStatus,
      advice: { place: PHOENIX },
      settings: { useDeviceLocation: false },
    });
  });
});

test('a move while offline keeps the advice for the previous position, under its own name', async () => {
  const services = createFakeServices({ place: null });
  const store = await openAndLocate(services);
  services.failAllProviders({ type: 'network' });
  services.location.position = PHOENIX;

  await returnToForeground(store);

  expect(store.state).toMatchObject({ refreshFailure: 'offline', advice: { place: { label: 'Portland' } } });
});

describe('permission withdrawn later', () => {
  async function withdrawPermission(place) {
    const store = await openAndLocate(createFakeServices({ place }));
    store.services.location.isPermitted = false;
    await returnToForeground(store);
    return store;
  }

  test('switches to the saved place', async () => {
    const { state } = await withdrawPermission(PHOENIX);

    expect(state).toMatchObject({ locationStatus: 'denied', advice: { place: PHOENIX } });
  });

  test('without a saved place gives no advice', async () => {
    const { state } = await withdrawPermission(null);

    expect(state).toMatchObject({ locationStatus: 'denied', advice: null });
  });

  test('without a saved place does not repeat first run', async () => {
    const { state } = await withdrawPermission(null);

    expect(isFirstRunComplete(state)).toBe(true);
  });

  test('and granted again returns to the device location', async () => {
    const store = await withdrawPermission(PHOENIX);
    store.services.location.isPermitted = true;

    await returnToForeground(store);

    expect(store.state).toMatchObject({ locationStatus: 'idle', advice: { place: { label: 'Portland' } } });
  });
});

test("the denial message ends once permission is granted in the phone's settings", async () => {
  const services = createFakeServices({ place: PHOENIX });
  services.location.isPermitted = false;
  const store = await openAndLocate(services);
  services.location.isPermitted = true;

  await returnToForeground(store);

  expect(store.state).toMatchObject({ locationStatus: 'idle', advice: { place: PHOENIX } });
});

test('the last position stays in use when location becomes unavailable', async () => {
  const store = await openAndLocate(createFakeServices({ place: PHOENIX }));
  store.services.location.position = 'unavailable';

  await returnToForeground(store);

  expect(store.state).toMatchObject({ locationStatus: 'unavailable', advice: { place: { label: 'Portland' } } });
});

test('a place chosen while locating prevails over the position', async () => {
  const services = createFakeServices({ place: null });
  const releases = deferResults(services.location, 'getCoordinates');
  const store = await openApp(services);
  const outcome = selectDeviceLocation(store);
  await flushPromises();

  selectPlace(store, PHOENIX);
  await releases[0]();

  expect(await outcome).toBe('superseded');
  expect(store.state).toMatchObject({ locationStatus: 'idle', advice: { place: PHOENIX } });
});

test('the return to the foreground after the permission prompt does not supersede the selection', async () => {
  const services = createFakeServices({ place: null, settings: { useDeviceLocation: true } });
  const store = await openApp(services);
  const releases = deferResults(services.location, 'requestPermission');
  const outcome = selectDeviceLocation(store);

  await returnToForeground(store);
  await releases[0]();

  expect(await outcome).toBe('located');
});

test('with a saved place selected, the position is never requested', async () => {
  const services = createFakeServices();

  await returnToForeground(await openApp(services));

  expect(services.location.positionRequestCount).toBe(0);
});
