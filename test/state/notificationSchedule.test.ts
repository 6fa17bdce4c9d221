import { refreshForecast } from '../../src/state/forecastRefresh';
import { advanceClock } from '../../src/state/lifecycle';
import { selectDeviceLocation, selectPlace } from '../../src/state/placeSelection';
import { setNotificationEnabled, updateSettings } from '../../src/state/settingsActions';
import { createFakeServices, US_LOCALE } from '../fakes/fakeServices';
import { parseLocalTime } from '../fixtures/buildForecast';
import { HYDERABAD, PHOENIX, PORTLAND } from '../fixtures/places';
import { createTestStore } from '../support/createTestStore';
import { openEnabled, RAIN, TOMORROW_AT_19 } from './notificationSetup';
import { advanceClockTo, fetchWeather, flushPromises, deferResults, openApp } from './storeHarness';

test('turning it on schedules one for 19:00 on the evening before the good day', async () => {
  const services = createFakeServices();

  await setNotificationEnabled(await openApp(services), true);

  expect(services.notifications.pending).toMatchObject([TOMORROW_AT_19]);
});

test.each([
  [{}, 'Any time 07:00–18:30 in Portland. Rain chance peaks at 10% afterwards.', /checked.*09:00/],
  [US_LOCALE, 'in Portland. Rain chance peaks at 10% afterwards.', /checked.*9(:00)?\sAM/],
])('the text gives the stretch, the peak chance and the last-checked time %#', async (locale, text, checkedPattern) => {
  const { notifications } = await openEnabled({ locale });

  expect(notifications.pending[0].body).toContain(text);
  expect(notifications.pending[0].body).toMatch(checkedPattern);
});

test('the text names the device location once its label arrives', async () => {
  const { services, notifications, store } = await openEnabled({ place: null });
  const releases = deferResults(services.placeSearch, 'findNearest');
  await selectDeviceLocation(store);
  await flushPromises();

  await releases[0]();

  expect(notifications.pending[0].body).toContain('Portland');
});

test("the trigger is on the phone's clock when the place is in another zone", async () => {
  const { notifications } = await openEnabled({ locale: { timeZone: 'Europe/London' } });

  expect(notifications.pending).toMatchObject([{ forDate: '2026-05-13', triggerAt: new Date('2026-05-12T18:00Z') }]);
});

test.each([
  ['the trigger has passed', { now: '19:00' }],
  ['no day is good', { weather: RAIN }],
  // 19:00 on 12 May in Los Angeles is 07:30 on 13 May in Hyderabad.
  ["the trigger follows the window's start", { weather: { place: HYDERABAD }, locale: { timeZone: PORTLAND.tz } }],
])('none is scheduled when %s', async (_, options) => {
  const { notifications } = await openEnabled(options);

  expect(notifications.pending).toEqual([]);
});

describe('the pending notification', () => {
  test.each([
    ['the forecast turns', (store) => fetchWeather(store, RAIN)],
    ['the toggle is turned off', (store) => setNotificationEnabled(store, false)],
    ['the time moves to the past', (store) => updateSettings(store, { notifyTime: '08:00' })],
  ])('is cancelled when %s', async (_, applyChange) => {
    const { notifications, store } = await openEnabled();

    await applyChange(store);

    expect(notifications.pending).toEqual([]);
    expect(store.state.notification.scheduled).toBeNull();
  });

  test('is cancelled when the new place has no forecast', async () => {
    const { services, notifications, store } = await openEnabled();
    services.failAllProviders({ type: 'network' });

    selectPlace(store, PHOENIX);
    await flushPromises();

    expect(notifications.pending).toEqual([]);
  });

  test('follows a place change', async () => {
    const { notifications, store } = await openEnabled();

    selectPlace(store, PHOENIX);
    await flushPromises();

    expect(notifications.pending).toMatchObject([{ body: expect.stringContaining('Phoenix') }]);
  });

  test('follows a time change', async () => {
    const { notifications, store } = await openEnabled();

    await updateSettings(store, { notifyTime: '20:30' });

    expect(notifications.pending).toMatchObject([{ triggerAt: new Date(parseLocalTime('20:30')) }]);
  });

  test('follows a fetch', async () => {
    const { notifications, store } = await openEnabled();

    await fetchWeather(store, { defaults: { rainChancePct: 25 } });

    expect(notifications.pending).toMatchObject([{ body: expect.stringContaining('25%') }]);
  });

  test('is scheduled once by concurrent refreshes and minute ticks', async () => {
    const { notifications, store } = await openEnabled({ cachedAt: '08:45' });
    const schedule = jest.spyOn(notifications, 'schedule');

    await Promise.all([refreshForecast(store), advanceClock(store), refreshForecast(store)]);
    await advanceClockTo(store, '09:01');

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('is cancelled only after a slow scheduling call has completed', async () => {
    const { notifications, store } = await openEnabled();
    const releases = deferResults(notifications, 'schedule');
    void updateSettings(store, { notifyTime: '20:00' });
    await flushPromises();

    void setNotificationEnabled(store, false);
    await flushPromises();
    await releases[0]();

    expect(notifications.pending).toEqual([]);
    expect(store.state.notification.scheduled).toBeNull();
  });

  test('is the same after a restart', async () => {
    const { services, notifications } = await openEnabled();

    await openApp(services);

    expect(notifications.pending).toMatchObject([TOMORROW_AT_19]);
  });

  test('survives a minute tick before the records are loaded', async () => {
    const { services, notifications } = await openEnabled();

    await advanceClock(createTestStore(services));

    expect(notifications.pending).toMatchObject([TOMORROW_AT_19]);
  });

  test('survives a launch at which the settings cannot be read', async () => {
    const { services, notifications } = await openEnabled();
    services.storage.unreadableKeys.add('settings');

    await openApp(services);

    expect(notifications.pending).toMatchObject([TOMORROW_AT_19]);
  });
});
