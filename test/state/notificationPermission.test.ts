import { runBackgroundRefresh } from '../../src/state/runBackgroundRefresh';
import { setNotificationEnabled } from '../../src/state/settingsActions';
import { createFakeServices } from '../fakes/fakeServices';
import { createTestStore } from '../support/createTestStore';
import { createRejection, fetchWeather, deferResults, openApp, returnToForeground } from './storeHarness';

const REVERTED_STATE = { settings: { notifyEnabled: false }, notificationProblem: 'permission_denied' };

function createEnabledServices() {
  return createFakeServices({ settings: { notifyEnabled: true } });
}

test.each([false, true])('a launch with notifyEnabled %s does not ask for permission', async (notifyEnabled) => {
  const services = createFakeServices({ settings: { notifyEnabled } });

  await openApp(services);

  expect(services.notifications.permissionRequestCount).toBe(0);
});

test.each([
  [true, 1],
  [false, 0],
])('setting the toggle to %s asks for permission %i times', async (isEnabled, requestCount) => {
  const services = createFakeServices({ settings: { notifyEnabled: !isEnabled } });

  await setNotificationEnabled(await openApp(services), isEnabled);

  expect(services.notifications.permissionRequestCount).toBe(requestCount);
});

test('a denial leaves the toggle off with an explanation', async () => {
  const services = createFakeServices();
  services.notifications.isPermitted = false;
  const store = await openApp(services);

  await setNotificationEnabled(store, true);

  expect(store.state).toMatchObject(REVERTED_STATE);
  expect(services.notifications.pending).toEqual([]);
});

test('turning it off during the permission request prevails', async () => {
  const services = createFakeServices();
  const releases = deferResults(services.notifications, 'requestPermission');
  const store = await openApp(services);
  void setNotificationEnabled(store, true);

  await setNotificationEnabled(store, false);
  await releases[0]();

  expect(store.state.settings.notifyEnabled).toBe(false);
});

test('nothing is scheduled in the past when the permission prompt outlasts the trigger', async () => {
  const services = createFakeServices({ now: '18:59' });
  const releases = deferResults(services.notifications, 'requestPermission');
  void setNotificationEnabled(await openApp(services), true);
  services.setLocalTime('19:02');

  await releases[0]();

  expect(services.notifications.pending).toEqual([]);
});

describe('permission withdrawn later', () => {
  async function withdrawPermission() {
    const services = createEnabledServices();
    const store = await openApp(services);
    services.notifications.isPermitted = false;
    return { services, store };
  }

  test('reverts the toggle with an explanation', async () => {
    const { store } = await withdrawPermission();

    await returnToForeground(store);

    expect(store.state).toMatchObject(REVERTED_STATE);
  });

  test('cancels the notification and the background refresh', async () => {
    const { services, store } = await withdrawPermission();

    await returnToForeground(store);

    expect(services.notifications.pending).toEqual([]);
    expect(services.background.isRefreshEnabled).toBe(false);
  });

  test('is explained at the next launch when a background refresh detected it', async () => {
    const { services } = await withdrawPermission();
    await runBackgroundRefresh(createTestStore(services));

    const store = await openApp(services);

    expect(store.state).toMatchObject(REVERTED_STATE);
  });

  test('is no longer explained at a launch after it is granted again', async () => {
    const { services, store } = await withdrawPermission();
    await returnToForeground(store);
    services.notifications.isPermitted = true;

    const { state } = await openApp(services);

    expect(state).toMatchObject({ settings: { notifyEnabled: false }, notificationProblem: null });
  });
});

describe('a permission check that fails', () => {
  test('leaves the toggle on, and no problem once it works again', async () => {
    const services = createEnabledServices();
    const store = await openApp(services);
    jest.spyOn(services.notifications, 'hasPermission').mockImplementationOnce(createRejection);

    await returnToForeground(store);
    await returnToForeground(store);

    expect(store.state).toMatchObject({ settings: { notifyEnabled: true }, notificationProblem: null });
  });

  test('does not prevent the cancellation when the forecast turns', async () => {
    const services = createEnabledServices();
    const store = await openApp(services);
    services.notifications.hasPermission = createRejection;

    await fetchWeather(store, { defaults: { rainChancePct: 90 } });

    expect(services.notifications.pending).toEqual([]);
  });
});
