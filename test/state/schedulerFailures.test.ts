import { refreshForecast } from '../../src/state/forecastRefresh';
import { selectPlace } from '../../src/state/placeSelection';
import { setNotificationEnabled } from '../../src/state/settingsActions';
import { createFakeServices } from '../fakes/fakeServices';
import { PHOENIX } from '../fixtures/places';
import { openEnabled, TOMORROW_AT_19 } from './notificationSetup';
import {
  advanceClockTo,
  createPendingPromise,
  createRejection,
  expireTimeouts,
  fetchWeather,
  flushPromises,
  openApp,
} from './storeHarness';

describe('a scheduling call that fails', () => {
  async function enableWithFailure() {
    const services = createFakeServices();
    const store = await openApp(services);
    jest.spyOn(services.notifications, 'schedule').mockImplementationOnce(createRejection);
    await setNotificationEnabled(store, true);
    return { services, store };
  }

  test('is reported, and none is shown as planned', async () => {
    const { store } = await enableWithFailure();

    expect(store.state).toMatchObject({ notificationProblem: 'scheduling_failed', notification: { scheduled: null } });
  });

  test('is retried in the next minute', async () => {
    const { services, store } = await enableWithFailure();

    await advanceClockTo(store, '09:01');

    expect(services.notifications.pending).toMatchObject([TOMORROW_AT_19]);
    expect(store.state.notificationProblem).toBeNull();
  });

  test('still registers the background refresh, which retries it', async () => {
    const { services } = await enableWithFailure();

    expect(services.background.isRefreshEnabled).toBe(true);
  });

  test('does not leave the outdated notification pending', async () => {
    const { notifications, store } = await openEnabled();
    notifications.schedule = createRejection;

    await fetchWeather(store, { overrides: { '+1 15:00..+1 17:00': { gustKph: 60 } } });

    expect(notifications.pending).toEqual([]);
    expect(store.state.notification.scheduled).toBeNull();
  });
});

describe('a cancellation that fails', () => {
  async function disableWithFailure() {
    const { services, store } = await openEnabled();
    jest.spyOn(services.notifications, 'cancel').mockImplementationOnce(createRejection);
    await setNotificationEnabled(store, false);
    return { services, store };
  }

  test('is retried in the next minute', async () => {
    const { services, store } = await disableWithFailure();

    await advanceClockTo(store, '09:01');

    expect(services.notifications.pending).toEqual([]);
  });

  test('still unregisters the background refresh', async () => {
    const { services } = await disableWithFailure();

    expect(services.background.isRefreshEnabled).toBe(false);
  });
});

test('the notification is scheduled although the background refresh cannot be registered', async () => {
  const services = createFakeServices({ settings: { notifyEnabled: true } });
  services.background.setRefreshEnabled = createRejection;

  await openApp(services);

  expect(services.notifications.pending).toMatchObject([TOMORROW_AT_19]);
});

describe.each([
  ['notifications', 'hasPermission'],
  ['notifications', 'schedule'],
  ['background', 'setRefreshEnabled'],
])('when one call of %s.%s never answers', (serviceName, methodName) => {
  async function openWithStalledCall() {
    const { services, store } = await openEnabled({ cachedAt: '08:45' });
    jest.spyOn(services[serviceName], methodName).mockImplementationOnce(createPendingPromise);
    return { services, store };
  }

  test('a pull to refresh still ends', async () => {
    const { store } = await openWithStalledCall();
    const handleEnd = jest.fn();

    void refreshForecast(store).then(handleEnd);
    await expireTimeouts();

    expect(handleEnd).toHaveBeenCalled();
  });

  test('a later change is still applied', async () => {
    const { services, store } = await openWithStalledCall();
    void refreshForecast(store);
    await flushPromises();

    selectPlace(store, PHOENIX);
    await expireTimeouts();

    expect(services.notifications.pending).toMatchObject([{ body: expect.stringContaining('Phoenix') }]);
  });
});
