import { createDefaultSettings } from '../../src/domain/settings';
import { loadRecords } from '../../src/state/persistence';
import { createDefaultRecords, RECORD_NAMES } from '../../src/state/records';
import { createFakeServices, METRIC_LOCALE } from '../fakes/fakeServices';
import { createTestStore } from '../support/createTestStore';
import { createVersion1Services, VERSION_1 } from './version1Records';

async function loadState(services) {
  const store = createTestStore(services);
  await loadRecords(store);
  return store.state;
}

function loadChangedRecord(name, changes) {
  const services = createVersion1Services();
  services.storage.items.set(name, JSON.stringify({ version: 1, data: { ...VERSION_1[name].data, ...changes } }));
  return loadState(services);
}

describe.each(RECORD_NAMES)('the %s record', (name) => {
  const otherNames = RECORD_NAMES.filter((otherName) => otherName !== name);

  test('opens whole from version 1', async () => {
    const state = await loadState(createVersion1Services());

    expect(state[name]).toEqual(VERSION_1[name].data);
  });

  test.each([
    ['cut-off text', JSON.stringify(VERSION_1[name]).slice(0, 40)],
    ['empty text', ''],
    ['null', 'null'],
    ['no envelope', JSON.stringify(VERSION_1[name].data)],
    ['an array as data', '{"version":1,"data":[1]}'],
    ['an unknown version', JSON.stringify({ ...VERSION_1[name], version: 99 })],
  ])('with %s costs that record alone', async (_, text) => {
    const services = createVersion1Services();
    services.storage.items.set(name, text);

    const state = await loadState(services);

    expect(state[name]).toEqual(createDefaultRecords(METRIC_LOCALE)[name]);
    expect(otherNames.map((other) => state[other])).toEqual(otherNames.map((other) => VERSION_1[other].data));
  });
});

describe('an invalid value costs that value alone', () => {
  const settings = VERSION_1.settings.data;
  const defaults = createDefaultSettings(METRIC_LOCALE);

  test.each(Object.keys(settings))('settings.%s', async (key) => {
    const state = await loadChangedRecord('settings', { [key]: 'invalid' });

    expect(state.settings).toEqual({ ...settings, [key]: defaults[key] });
  });

  test.each([5, 185, 62, null])('a home duration of %p', async (home) => {
    const state = await loadChangedRecord('settings', { durationMinByMode: { home, carwash: 35 } });

    expect(state.settings.durationMinByMode).toEqual({ home: 60, carwash: 35 });
  });

  test.each(['24:00', '7:00', '19:00:00'])('a notification time of %s', async (notifyTime) => {
    const state = await loadChangedRecord('settings', { notifyTime });

    expect(state.settings).toEqual({ ...settings, notifyTime: '19:00' });
  });

  test('a reversed weekday range', async () => {
    const availability = { ...settings.availability, weekday: { start: '18:00', end: '07:00' } };

    const state = await loadChangedRecord('settings', { availability });

    expect(state.settings.availability).toEqual({ ...availability, weekday: defaults.availability.weekday });
  });

  test('a device place in an unknown zone', async () => {
    const { saved, device } = VERSION_1.places.data;

    const state = await loadChangedRecord('places', { device: { ...device, tz: 'Mars/Olympus' } });

    expect(state.places).toEqual({ saved, device: null });
  });

  test('a purchase token that is a number', async () => {
    const state = await loadChangedRecord('entitlement', { purchaseToken: 7 });

    expect(state.entitlement).toEqual({ adFree: true, purchaseToken: null });
  });
});

test('a forecast with an invalid hour gives no advice', async () => {
  const { forecast } = VERSION_1.forecastCache.data;
  const hours = [{ ...forecast.hours[0], precipMm: null }];

  const state = await loadChangedRecord('forecastCache', { forecast: { ...forecast, hours } });

  expect(state.advice).toBeNull();
});

test('a fresh install has the default settings', async () => {
  const state = await loadState(createFakeServices({ place: null }));

  expect(state.settings).toMatchObject({
    durationMinByMode: { home: 60, carwash: 20 },
    notifyEnabled: false,
    notifyTime: '19:00',
  });
});
