import { selectPlace } from '../../src/state/placeSelection';
import { buyAdRemoval } from '../../src/state/purchases';
import { RECORD_NAMES } from '../../src/state/records';
import { changeDuration, setNotificationEnabled, updateSettings } from '../../src/state/settingsActions';
import { createFakeServices, US_LOCALE } from '../fakes/fakeServices';
import { PORTLAND } from '../fixtures/places';
import { flushPromises, getStoredRecord, deferResults, openApp } from './storeHarness';

test.each([
  [{}, { tempUnit: 'C', rainUnit: 'mm', windUnit: 'kph' }],
  [US_LOCALE, { tempUnit: 'F', rainUnit: 'in', windUnit: 'mph' }],
])('the default units follow the locale %#', async (locale, expectedUnits) => {
  const store = await openApp(createFakeServices({ locale }));

  expect(store.state.settings).toMatchObject(expectedUnits);
});

test('a stored unit prevails over the locale', async () => {
  const store = await openApp(createFakeServices({ locale: US_LOCALE, settings: { tempUnit: 'C' } }));

  expect(store.state.settings.tempUnit).toBe('C');
});

test('each wash mode keeps its own duration', async () => {
  const store = await openApp(createFakeServices());

  await changeDuration(store, 5);
  await updateSettings(store, { washMode: 'carwash' });
  await changeDuration(store, -5);

  expect(store.state.settings.durationMinByMode).toEqual({ home: 65, carwash: 15 });
});

test.each([
  [10, -5],
  [180, 5],
])('a duration of %i minutes does not change by %i', async (home, deltaMin) => {
  const store = await openApp(createFakeServices({ settings: { durationMinByMode: { home, carwash: 20 } } }));

  await changeDuration(store, deltaMin);

  expect(store.state.settings.durationMinByMode.home).toBe(home);
});

test('changes made during a slow write are all stored', async () => {
  const services = createFakeServices();
  const store = await openApp(services);
  const releases = deferResults(services.storage, 'setItem');

  for (let pressCount = 0; pressCount < 3; pressCount += 1) void changeDuration(store, 5);
  await flushPromises();
  for (const release of releases) await release();

  expect(getStoredRecord(services, 'settings').durationMinByMode.home).toBe(75);
});

test('every record survives a restart without a network', async () => {
  const services = createFakeServices({ place: null });
  const store = await openApp(services);
  selectPlace(store, PORTLAND);
  await updateSettings(store, { washMode: 'carwash', strategy: 'soonest', tempUnit: 'F' });
  await setNotificationEnabled(store, true);
  await buyAdRemoval(store);
  await flushPromises();
  services.failAllProviders({ type: 'network' });
  services.purchases.connection = 'unreachable';

  const { state } = await openApp(services);

  expect(RECORD_NAMES.map((name) => state[name])).toEqual(RECORD_NAMES.map((name) => store.state[name]));
});
