import { screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { SCENARIOS } from '../../dev/scenarios';
import { createFakeAppServices } from '../fakes/fakeAppServices';
import { US_LOCALE } from '../fakes/fakeServices';
import {
  advanceTime,
  pressControl,
  pullToRefresh,
  renderApp,
  returnToForeground,
  typeSearchText,
} from '../support/renderApp';

const RAIN_AT_TWO = { overrides: { '14:00': { rainChancePct: 80 } } };

test('cached advice shows while the location and the network never answer', async () => {
  const services = createFakeAppServices({ cachedAt: '07:00', settings: { useDeviceLocation: true } });
  services.location.position = 'no_answer';
  services.failAllProviders({ type: 'no_answer' });

  await renderApp(services);

  expect(screen.getByText('Good now')).toBeVisible();
});

test('pulling down fetches the forecast again', async () => {
  const services = createFakeAppServices();
  await renderApp(services);
  services.setWeather(RAIN_AT_TWO);

  await pullToRefresh();

  expect(screen.getByText('Not today')).toBeVisible();
});

test('Try again loads the advice once the network is back', async () => {
  const services = createFakeAppServices();
  services.failAllProviders({ type: 'network' });
  await renderApp(services);
  services.failAllProviders(null);

  await pressControl('Try again');

  expect(screen.getByText('Good now')).toBeVisible();
});

test('Retry clears the offline badge once the network is back', async () => {
  const services = createFakeAppServices({ cachedAt: '07:00' });
  services.failAllProviders({ type: 'network' });
  await renderApp(services);
  services.failAllProviders(null);

  await pressControl('Retry');

  expect(screen.queryByText('Offline')).toBeNull();
});

test('the window moves on with the clock while the app is open', async () => {
  const services = createFakeAppServices();
  await renderApp(services);

  services.setLocalTime('09:01');
  await advanceTime(60_000);

  expect(screen.getByText('09:15–10:15')).toBeVisible();
});

test('returning to the foreground after 30 minutes fetches the forecast', async () => {
  const services = createFakeAppServices();
  await renderApp(services);

  services.setLocalTime('09:31');
  await returnToForeground();

  expect(screen.getByText('Last checked 09:31')).toBeVisible();
});

test('a US phone gets its units and clock', async () => {
  await renderApp(createFakeAppServices({ locale: US_LOCALE }));

  expect(screen.getByText('9:00–10:00 AM')).toBeVisible();
  expect(screen.getByText('63 °F, gusts to 9 mph')).toBeVisible();
});

test('times are those of the place when the phone is in another zone', async () => {
  await renderApp(createFakeAppServices({ locale: { timeZone: 'Europe/London' } }));

  expect(screen.getByText('09:00–10:00')).toBeVisible();
});

test('choosing another place returns to Today under its name', async () => {
  await renderApp(createFakeAppServices());

  await pressControl('Place: Portland');
  await typeSearchText('phoe');
  await pressControl('Phoenix, Arizona, United States');

  expect(screen.getByRole('button', { name: 'Place: Phoenix' })).toBeVisible();
});

test('the link to the recommended day opens that day', async () => {
  await renderApp(createFakeAppServices({ weather: RAIN_AT_TWO }));

  await pressControl('Wash tomorrow instead, 07:00–18:30');

  expect(screen.getByText('Wednesday, 13 May')).toBeVisible();
});

test('the credit links to the provider that answered', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp(createFakeAppServices());

  await pressControl('WeatherAPI.com');

  expect(openUrl).toHaveBeenCalledWith('https://www.weatherapi.com/');
});

test.each([
  ['wind', 'wind'],
  ['freezing', 'frost'],
  ['snow', 'snow'],
  ['after-dark', 'night'],
])('the %s scenario draws the %s scene', async (scenarioName, sceneName) => {
  await renderApp(createFakeAppServices(SCENARIOS.get(scenarioName).services));

  expect(screen.getByTestId(`scene-${sceneName}`, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a launch in the background does not read the location', async () => {
  const services = createFakeAppServices({ settings: { useDeviceLocation: true } });
  const { currentState } = AppState;
  AppState.currentState = 'background';

  await renderApp(services);
  AppState.currentState = currentState;

  expect(services.location.positionRequestCount).toBe(0);
});
