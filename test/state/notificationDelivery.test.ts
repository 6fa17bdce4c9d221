import { updateSettings } from '../../src/state/settingsActions';
import { createFakeServices } from '../fakes/fakeServices';
import { openEnabled, RAIN, TOMORROW_AT_19 } from './notificationSetup';
import { advanceClockTo, fetchWeather, openApp } from './storeHarness';

describe('after the trigger', () => {
  test('the day is not announced again when the time moves later after a restart', async () => {
    const { services, notifications } = await openEnabled();
    services.setLocalTime('19:30');
    notifications.pending = [];

    await updateSettings(await openApp(services), { notifyTime: '21:00' });

    expect(notifications.pending).toEqual([]);
  });

  test('the day is not announced again when the clock is set backwards', async () => {
    const { notifications, store } = await openEnabled();
    await advanceClockTo(store, '19:00');
    notifications.pending = [];

    await advanceClockTo(store, '18:00');

    expect(notifications.pending).toEqual([]);
  });

  test('a notification that the system has delayed stays pending', async () => {
    const { notifications, store } = await openEnabled();

    await advanceClockTo(store, '19:01');

    expect(notifications.pending).toMatchObject([TOMORROW_AT_19]);
  });

  test('a notification that the system has delayed is cancelled when the forecast turns', async () => {
    const { notifications, store } = await openEnabled();
    await advanceClockTo(store, '19:01');

    await fetchWeather(store, RAIN);

    expect(notifications.pending).toEqual([]);
  });
});

test('a tap that launches the app requests its day', async () => {
  const services = createFakeServices();
  services.notifications.open('2026-05-13');

  const store = await openApp(services);

  expect(store.state).toMatchObject({ isLoaded: true, requestedDate: '2026-05-13' });
});
