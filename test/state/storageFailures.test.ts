import { refreshForecast } from '../../src/state/forecastRefresh';
import { loadRecords, retryFailedRecords } from '../../src/state/persistence';
import { selectDeviceLocation, selectPlace } from '../../src/state/placeSelection';
import { buyAdRemoval } from '../../src/state/purchases';
import { RECORD_NAMES } from '../../src/state/records';
import { changeDuration, setNotificationEnabled, updateSettings } from '../../src/state/settingsActions';
import { createFakeServices } from '../fakes/fakeServices';
import { PHOENIX, PORTLAND } from '../fixtures/places';
import { createTestStore } from '../support/createTestStore';
import {
  createPendingPromise,
  expireTimeouts,
  flushPromises,
  getStoredRecord,
  openApp,
  returnToForeground,
} from './storeHarness';
import { createVersion1Services, VERSION_1 } from './version1Records';

describe.each(RECORD_NAMES)('when the %s record cannot be read', (name) => {
  function createServices() {
    const services = createVersion1Services();
    services.storage.unreadableKeys.add(name);
    return services;
  }

  test('the app opens and reports that record alone', async () => {
    const store = createTestStore(createServices());

    await loadRecords(store);

    expect(store.state).toMatchObject({ isLoaded: true, failedRecords: [name] });
  });

  test('the stored settings, places and purchase are unchanged after a launch', async () => {
    const services = createServices();

    await openApp(services);

    for (const key of ['settings', 'places', 'entitlement']) {
      expect(getStoredRecord(services, key)).toEqual(VERSION_1[key].data);
    }
  });

  test('a retry restores it, even on a full disk', async () => {
    const services = createServices();
    const store = createTestStore(services);
    await loadRecords(store);
    services.storage.unreadableKeys.clear();
    services.storage.unwritableKeys.add(name);

    await retryFailedRecords(store);

    expect(store.state).toMatchObject({ [name]: VERSION_1[name].data, failedRecords: [] });
  });
});

const WRITE_CASES = [
  ['settings', (store) => updateSettings(store, { washMode: 'carwash' }), { washMode: 'carwash' }],
  ['places', (store) => selectPlace(store, PHOENIX), { saved: PHOENIX }],
  ['forecastCache', refreshForecast, { forecast: { fetchedAt: '2026-05-12T16:00:00.000Z' } }],
  ['entitlement', buyAdRemoval, { adFree: true }],
  ['notification', (store) => setNotificationEnabled(store, true), { scheduled: { forDate: '2026-05-13' } }],
];

describe.each(WRITE_CASES)('a change of the %s record', (name, applyChange, expectedRecord) => {
  async function applyChangeWithFault(faultKeysName) {
    const services = createFakeServices({ cachedAt: '08:45' });
    services.storage[faultKeysName].add(name);
    const store = await openApp(services);
    await applyChange(store);
    await flushPromises();
    return { services, store };
  }

  test('applies on a full disk, and the failure is reported', async () => {
    const { store } = await applyChangeWithFault('unwritableKeys');

    expect(store.state).toMatchObject({ [name]: expectedRecord, failedRecords: [name] });
  });

  test.each(['unwritableKeys', 'unreadableKeys'])('is stored once %s is cleared', async (faultKeysName) => {
    const { services, store } = await applyChangeWithFault(faultKeysName);
    services.storage[faultKeysName].clear();

    await returnToForeground(store);

    expect(getStoredRecord(services, name)).toMatchObject(expectedRecord);
    expect(store.state.failedRecords).toEqual([]);
  });

  test('replaces corrupt text', async () => {
    const services = createFakeServices({ cachedAt: '08:45' });
    services.storage.items.set(name, '{"vers');

    await applyChange(await openApp(services));
    await flushPromises();

    expect(getStoredRecord(services, name)).toMatchObject(expectedRecord);
  });
});

describe('a change made while the settings cannot be read', () => {
  const settings = VERSION_1.settings.data;

  async function getSettingsAfterRecovery(applyChange) {
    const services = createVersion1Services();
    services.storage.unreadableKeys.add('settings');
    const store = await openApp(services);
    await applyChange(store);
    services.storage.unreadableKeys.clear();
    await returnToForeground(store);
    return getStoredRecord(services, 'settings');
  }

  test('keeps the other settings', async () => {
    const stored = await getSettingsAfterRecovery((store) => updateSettings(store, { tempUnit: 'C' }));

    expect(stored).toEqual({ ...settings, tempUnit: 'C' });
  });

  test("keeps the other mode's duration", async () => {
    const stored = await getSettingsAfterRecovery((store) => changeDuration(store, 5));

    expect(stored.durationMinByMode).toEqual({ home: 65, carwash: 35 });
  });

  test('keeps the other availability range', async () => {
    const weekday = { start: '17:00', end: '21:00' };

    const stored = await getSettingsAfterRecovery((store) =>
      updateSettings(store, { availability: { ...store.state.settings.availability, weekday } }),
    );

    expect(stored.availability).toEqual({ weekday, weekend: settings.availability.weekend });
  });
});

test('a change made before the records are loaded keeps the other settings', async () => {
  const services = createVersion1Services();

  await updateSettings(createTestStore(services), { tempUnit: 'C' });

  expect(getStoredRecord(services, 'settings')).toEqual({ ...VERSION_1.settings.data, tempUnit: 'C' });
});

test('locating the device while the places cannot be read keeps the saved place', async () => {
  const services = createFakeServices({ place: PHOENIX });
  services.storage.unreadableKeys.add('places');
  const store = await openApp(services);
  await selectDeviceLocation(store);
  services.storage.unreadableKeys.clear();

  await returnToForeground(store);

  expect(getStoredRecord(services, 'places')).toMatchObject({ saved: PHOENIX, device: { label: 'Portland' } });
});

test('a new forecast replaces a stored one that can never be read', async () => {
  const services = createFakeServices();
  services.storage.unreadableKeys.add('forecastCache');

  const store = await openApp(services);

  expect(store.state.failedRecords).toEqual([]);
  expect(getStoredRecord(services, 'forecastCache').forecast.placeId).toBe(PORTLAND.id);
});

test('the app opens when storage never answers a read', async () => {
  const services = createFakeServices();
  services.storage.getItem = createPendingPromise;
  const store = await openApp(services);

  await expireTimeouts();

  expect(store.state).toMatchObject({ isLoaded: true, failedRecords: RECORD_NAMES });
});

test('a write that never completes does not block later writes', async () => {
  const services = createFakeServices({ cachedAt: '09:00' });
  const store = await openApp(services);
  jest.spyOn(services.storage, 'setItem').mockImplementationOnce(createPendingPromise);
  void refreshForecast(store);
  await flushPromises();

  void updateSettings(store, { washMode: 'carwash' });
  await expireTimeouts();

  expect(getStoredRecord(services, 'settings').washMode).toBe('carwash');
});
