import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildStackRoute, buildTabRoute } from '../../dev/scenarios/scenario';
import { createFakeAppServices } from '../fakes/fakeAppServices';
import { US_LOCALE } from '../fakes/fakeServices';
import { parseLocalTime } from '../fixtures/buildForecast';
import { advanceTime, pressControl, renderApp, restartApp, returnToForeground } from '../support/renderApp';

async function renderSettings(options?) {
  const services = createFakeAppServices(options);
  await renderApp(services, buildTabRoute('Settings'));
  return services;
}

test('a longer duration shows on Today at once', async () => {
  await renderSettings();

  await pressControl('Longer wash');
  await pressControl('Today');

  expect(screen.getByText('09:00–10:05')).toBeVisible();
});

test('each wash mode keeps its own duration', async () => {
  await renderSettings();

  await pressControl('Longer wash');
  await pressControl('Car wash');
  expect(screen.getByText('20 min')).toBeVisible();

  await pressControl('At home');
  expect(screen.getByText('65 min')).toBeVisible();
});

test.each([
  [10, 'Shorter wash'],
  [180, 'Longer wash'],
])('at %d minutes, "%s" is disabled', async (home, name) => {
  await renderSettings({ settings: { durationMinByMode: { home, carwash: 20 } } });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('changed units survive a restart', async () => {
  const services = await renderSettings();
  await pressControl('°F');
  await pressControl('mph');

  await restartApp(services);

  expect(screen.getByText('63 °F, gusts to 9 mph')).toBeVisible();
});

test('the saved place stays on offer after switching to the device location', async () => {
  await renderSettings();
  await pressControl('Location, Portland');
  await pressControl('Use my location');

  await pressControl('Location, Near Portland');

  expect(screen.getByRole('button', { name: 'Portland, Oregon, United States' })).toBeVisible();
});

test('About states the thresholds in the user’s units', async () => {
  await renderApp(createFakeAppServices({ locale: US_LOCALE }), buildStackRoute('Tabs', 'About'));

  expect(screen.getByText('No wash at home in gusts of 25 mph or more.')).toBeVisible();
});

describe('free hours', () => {
  const availability = { weekday: { start: '17:00', end: '18:00' }, weekend: { start: '08:00', end: '20:00' } };

  async function reverseWeekdayRange() {
    await renderSettings({ settings: { isAvailabilityEnabled: true, availability } });
    await pressControl('When I’m free, My hours');
    await pressControl('Monday–Friday, From: 17:00');
    await pressControl('+1 h');
  }

  test('turning them on moves the window', async () => {
    await renderSettings();
    await pressControl('When I’m free, Any time');

    await pressControl('Only in my free hours');
    await pressControl('Back');
    await pressControl('Today');

    expect(screen.getByText('16:00–17:00')).toBeVisible();
  });

  test('a reversed range is refused with the range that still applies', async () => {
    await reverseWeekdayRange();

    expect(
      screen.getByText('The end must be after the start. Until you fix it, 17:00–18:00 still applies.'),
    ).toBeVisible();
  });

  test('fixing the other edge of a reversed range saves both edges', async () => {
    await reverseWeekdayRange();

    await pressControl('Monday–Friday, Until: 18:00');
    await pressControl('+1 h');
    await pressControl('Back');
    await pressControl('Today');

    expect(screen.getByText('No wash fits in your free hours, 18:00–19:00')).toBeVisible();
  });
});

describe('notification', () => {
  test('a new time moves the pending notification', async () => {
    const services = await renderSettings({ settings: { notifyEnabled: true } });

    await pressControl('Notification time: 19:00');
    await pressControl('+1 h');

    expect(services.notifications.pending).toMatchObject([{ triggerAt: new Date(parseLocalTime('20:00')) }]);
  });

  test('the switch reverts when permission is withdrawn in the phone’s settings', async () => {
    const services = await renderSettings({ settings: { notifyEnabled: true } });

    services.notifications.isPermitted = false;
    await returnToForeground();

    expect(screen.getByRole('switch', { name: 'Evening before a good day' })).not.toBeChecked();
  });

  test('a denial offers the phone’s settings', async () => {
    const services = await renderSettings();
    services.notifications.isPermitted = false;
    await pressControl('Evening before a good day');

    await pressControl('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

test('Retry loads the price once the store is reachable', async () => {
  const services = createFakeAppServices();
  services.purchases.connection = 'unreachable';
  await renderApp(services, buildTabRoute('Settings'));
  services.purchases.connection = 'online';

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Remove ads for $1.99' })).toBeVisible();
});

test('a change reaches a tab that was mounted in the background', async () => {
  await renderSettings();
  await advanceTime(1000);

  await pressControl('Car wash');
  await pressControl('Days');

  expect(screen.getByText('Portland · Car wash, 20 min')).toBeVisible();
});
