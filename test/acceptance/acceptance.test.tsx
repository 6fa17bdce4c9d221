import { screen } from '@testing-library/react-native';
import { createFakeAppServices } from '../fakes/fakeAppServices';
import { createFakeStorage } from '../fakes/fakeStorage';
import { parseLocalTime } from '../fixtures/buildForecast';
import { PORTLAND_MAINE } from '../fixtures/places';
import { pressControl, renderApp, restartApp, typeSearchText } from '../support/renderApp';

const HOT_NOON = { now: '12:00', weather: { overrides: { '12:00': { tempC: 31, cloudPct: 5, uv: 9 } } } };

test('1. a fresh install with location denied reaches Today through place search', async () => {
  const services = createFakeAppServices({ place: null, weather: { place: PORTLAND_MAINE } });
  services.location.isPermitted = false;
  await renderApp(services);

  await pressControl('Get started');
  await pressControl('Continue');
  await pressControl('Use my location');
  await typeSearchText('portl');
  await pressControl('Portland, Maine, United States');

  expect(screen.getByText('Good now')).toBeVisible();
  expect(services.weatherService.requests.map(({ url }) => new URL(url).searchParams.get('q'))).toEqual([
    '43.66,-70.26',
  ]);
});

test('2. the window avoids an hour with a 70% rain chance, and the rain is given as a reason', async () => {
  await renderApp(createFakeAppServices({ weather: { overrides: { '10:00': { rainChancePct: 70 } } } }));

  expect(screen.getByText('11:00–12:00')).toBeVisible();
  expect(screen.getByText('Rain 10:00–11:00 (70% chance)')).toBeVisible();
});

test('3. heat and sun at home are workable, with shade or a later hour as the fix', async () => {
  await renderApp(createFakeAppServices(HOT_NOON));

  expect(screen.getByText('Workable')).toBeVisible();
  expect(screen.getByText(/Wash in shade or after 13:00/)).toBeVisible();
});

test('4. switching to a car wash removes the heat penalty', async () => {
  await renderApp(createFakeAppServices(HOT_NOON));

  await pressControl('Wash mode: At home');

  expect(screen.getByText('Good now')).toBeVisible();
  expect(screen.queryByText(/Strong sun/)).toBeNull();
});

test('5. an 80% chance four hours after a dry window gives "Not today" and the conflict line', async () => {
  await renderApp(createFakeAppServices({ weather: { overrides: { '14:00': { rainChancePct: 80 } } } }));

  expect(screen.getByText('Not today')).toBeVisible();
  expect(screen.getByText(/^Fine now, rain is coming/)).toBeVisible();
});

test('6. a forecast that ends six hours after the window says so and is not rated dry', async () => {
  await renderApp(createFakeAppServices({ weather: { hourCount: 16 } }));

  expect(screen.getByText('Forecast only reaches 16:00 today')).toBeVisible();
  expect(screen.queryByText('Dry')).toBeNull();
});

test('7. Soonest takes the cold first window, and Best the later mild one', async () => {
  await renderApp(createFakeAppServices({ weather: { overrides: { '09:00..11:00': { tempC: 5 } } } }));

  await pressControl('Soonest');
  expect(screen.getByText('09:00–10:00')).toBeVisible();

  await pressControl('Best');
  expect(screen.getByText('11:00–12:00')).toBeVisible();
});

test('8. Days shows three cards, exactly one of them marked', async () => {
  await renderApp(createFakeAppServices());

  await pressControl('Days');

  expect(screen.getAllByHintText('Opens the day’s details')).toHaveLength(3);
  expect(screen.getAllByText('Recommended')).toHaveLength(1);
});

test('9. reopening offline shows the cached advice, the badge and the last-checked time', async () => {
  const services = createFakeAppServices();
  await renderApp(services);

  services.failAllProviders({ type: 'network' });
  services.setLocalTime('10:00');
  await restartApp(services);

  expect(screen.getByText('Good now')).toBeVisible();
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('Last checked 09:00, 12 May')).toBeVisible();
});

test('10. enabling the notification before a good day schedules exactly one, for 19:00 that evening', async () => {
  const services = createFakeAppServices();
  await renderApp(services);

  await pressControl('Settings');
  await pressControl('Evening before a good day');

  expect(services.notifications.pending).toMatchObject([
    { forDate: '2026-05-13', triggerAt: new Date(parseLocalTime('19:00')) },
  ]);
});

test('11. after buying ad removal, a reinstall and a restore, the banner stays gone', async () => {
  const services = createFakeAppServices();
  await renderApp(services);
  expect(screen.getByText('Sample banner')).toBeVisible();
  await pressControl('Settings');
  await pressControl('Remove ads for $1.99');

  services.purchases.ownership = 'account';
  await restartApp({ ...services, storage: createFakeStorage() });
  await pressControl('Get started');
  await pressControl('Continue');
  await pressControl('Use my location');
  await pressControl('Settings');
  await pressControl('Restore purchase');
  await pressControl('Today');

  expect(screen.getByText('Good now')).toBeVisible();
  expect(screen.queryByText('Sample banner', { includeHiddenElements: true })).toBeNull();
});
