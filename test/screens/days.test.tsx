import { act, screen } from '@testing-library/react-native';
import { buildDayRoute, buildTabRoute } from '../../dev/scenarios/scenario';
import { createFakeAppServices } from '../fakes/fakeAppServices';
import { advanceTime, flushUpdates, pressControl, pullToRefresh, renderApp } from '../support/renderApp';

test('a card opens its day', async () => {
  await renderApp(createFakeAppServices(), buildTabRoute('Days'));

  await pressControl(/^Tomorrow, Good/);

  expect(screen.getByText('Wednesday, 13 May')).toBeVisible();
});

test('Back returns from a day to the list', async () => {
  await renderApp(createFakeAppServices(), buildDayRoute('2026-05-13'));

  await pressControl('Back');

  expect(screen.getByText('Next three days')).toBeVisible();
});

test('a later day has no Best and Soonest toggle', async () => {
  await renderApp(createFakeAppServices(), buildDayRoute('2026-05-13'));

  expect(screen.getByText('07:00–18:30')).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Soonest' })).toBeNull();
});

test('the cards move on by a day when midnight passes', async () => {
  const services = createFakeAppServices({ now: '23:59' });
  await renderApp(services, buildTabRoute('Days'));

  services.setLocalTime('+1 00:00');
  await advanceTime(60_000);

  expect(screen.getAllByText(/^\d+.May$/).map((date) => date.props.children)).toEqual([
    '13\u00A0May',
    '14\u00A0May',
    '15\u00A0May',
  ]);
});

test('a notification tapped while the app is open shows its day', async () => {
  const services = createFakeAppServices();
  await renderApp(services);

  await act(() => services.notifications.open('2026-05-13'));
  await flushUpdates();

  expect(screen.getByText('Wednesday, 13 May')).toBeVisible();
});

test('a notification that launches the app shows its day', async () => {
  const services = createFakeAppServices();
  services.notifications.open('2026-05-13');

  await renderApp(services);

  expect(screen.getByText('Wednesday, 13 May')).toBeVisible();
});

describe.each([
  ['Days', buildTabRoute('Days')],
  ['Day detail', buildDayRoute('2026-05-13')],
  ['Timeline', buildTabRoute('Timeline')],
])('%s', (_name, route) => {
  test('shows the age, the status and the source of an old forecast', async () => {
    const services = createFakeAppServices({ now: '20:00', cachedAt: '07:00' });
    services.failAllProviders({ type: 'network' });

    await renderApp(services, route);

    for (const text of ['Offline', 'Last checked 07:00, 12 May', /over 12 hours old/, 'WeatherAPI.com']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('refreshes when pulled down', async () => {
    const services = createFakeAppServices();
    await renderApp(services, route);
    services.setLocalTime('09:05');

    await pullToRefresh();

    expect(screen.getByText('Last checked 09:05')).toBeVisible();
  });
});

test('only the track of a day without a forecast is dashed', async () => {
  await renderApp(createFakeAppServices({ weather: { hourCount: 48 } }), buildTabRoute('Days'));

  expect(screen.getAllByTestId('forecast-gap')).toHaveLength(1);
});
