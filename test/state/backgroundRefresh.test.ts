import { refreshForecast } from '../../src/state/forecastRefresh';
import { selectDeviceLocation } from '../../src/state/placeSelection';
import { runBackgroundRefresh } from '../../src/state/runBackgroundRefresh';
import { setNotificationEnabled } from '../../src/state/settingsActions';
import { createFakeServices, METRIC_LOCALE } from '../fakes/fakeServices';
import { parseLocalTime } from '../fixtures/buildForecast';
import { createTestStore } from '../support/createTestStore';
import { openEnabled, RAIN, TOMORROW_AT_19 } from './notificationSetup';
import { flushPromises, getStoredRecord, openApp } from './storeHarness';

/** A background launch, which has a new store and mounts nothing. */
function runInNewProcess(services, localTime) {
  services.setLocalTime(localTime);
  return runBackgroundRefresh(createTestStore(services));
}

test('it is not registered by default', async () => {
  const services = createFakeServices();

  await openApp(services);

  expect(services.background.isRefreshEnabled).toBe(false);
});

test.each([true, false])('setting the notification to %s sets the registration likewise', async (isEnabled) => {
  const services = createFakeServices({ weather: RAIN, settings: { notifyEnabled: !isEnabled } });

  await setNotificationEnabled(await openApp(services), isEnabled);

  expect(services.background.isRefreshEnabled).toBe(isEnabled);
});

test('with the notification off, it sends no request', async () => {
  const services = createFakeServices();

  await runInNewProcess(services, '15:00');

  expect(services.weatherService.requests).toEqual([]);
});

test('with the notification off, it unregisters itself', async () => {
  const services = createFakeServices();
  services.background.isRefreshEnabled = true;

  await runInNewProcess(services, '15:00');

  expect(services.background.isRefreshEnabled).toBe(false);
});

test('it uses the stored coordinates and no location', async () => {
  const { services, store } = await openEnabled({ place: null });
  await selectDeviceLocation(store);
  await flushPromises();
  services.location.positionRequestCount = 0;
  services.weatherService.requests.length = 0;

  await runInNewProcess(services, '15:00');

  const queries = services.weatherService.requests.map(({ url }) => new URL(url).searchParams.get('q'));
  expect(queries).toEqual(['45.52,-122.68']);
  expect(services.location.positionRequestCount).toBe(0);
});

test('it schedules the notification when the forecast improves', async () => {
  const { services, notifications } = await openEnabled({ weather: RAIN });
  services.setWeather({});

  expect(await runInNewProcess(services, '15:00')).toBe(true);
  expect(notifications.pending).toMatchObject([TOMORROW_AT_19]);
});

test('it cancels the notification when the forecast turns', async () => {
  const { services, notifications } = await openEnabled();
  services.setWeather(RAIN);

  await runInNewProcess(services, '15:00');

  expect(notifications.pending).toEqual([]);
});

test('offline, it reports a failure and keeps the notification', async () => {
  const { services, notifications } = await openEnabled();
  services.failAllProviders({ type: 'network' });

  expect(await runInNewProcess(services, '15:00')).toBe(false);
  expect(notifications.pending).toMatchObject([TOMORROW_AT_19]);
});

test.each(['settings', 'places'])('it reports a failure when the %s record cannot be read', async (name) => {
  const { services } = await openEnabled();
  services.storage.unreadableKeys.add(name);

  expect(await runInNewProcess(services, '15:00')).toBe(false);
});

test("in a running process, it follows a change of the phone's zone", async () => {
  const { services, notifications, store } = await openEnabled();
  services.locale.getPreferences = () => ({ ...METRIC_LOCALE, timeZone: 'America/New_York' });

  await runBackgroundRefresh(store);

  expect(notifications.pending).toMatchObject([{ triggerAt: new Date('2026-05-12T23:00Z') }]);
});

describe('with slow storage, the writes are complete when it resolves', () => {
  function delayWrites({ storage }) {
    const { setItem } = storage;
    storage.setItem = (key, value) => new Promise((resolve) => setTimeout(() => resolve(setItem(key, value)), 100));
  }

  async function getRecordAtEnd(services, backgroundRefresh, name) {
    const record = backgroundRefresh.then(() => getStoredRecord(services, name));
    await jest.advanceTimersByTimeAsync(1000);
    return record;
  }

  test('in a new process', async () => {
    const { services } = await openEnabled();
    services.setWeather(RAIN);
    delayWrites(services);

    const record = await getRecordAtEnd(services, runInNewProcess(services, '15:00'), 'notification');

    expect(record.scheduled).toBeNull();
  });

  test('when the foreground is still storing a forecast', async () => {
    const { services, store } = await openEnabled({ weather: RAIN });
    services.setLocalTime('15:00');
    delayWrites(services);
    void refreshForecast(store);
    await flushPromises();

    const record = await getRecordAtEnd(services, runBackgroundRefresh(store), 'forecastCache');

    expect(record.forecast.fetchedAt).toBe(parseLocalTime('15:00'));
  });
});
