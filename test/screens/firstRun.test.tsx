import { screen } from '@testing-library/react-native';
import { LOCATION_TIMEOUT_MS } from '../../src/state/placeSelection';
import { createFakeAppServices } from '../fakes/fakeAppServices';
import { advanceTime, flushUpdates, pressControl, renderApp, restartApp } from '../support/renderApp';

async function openLocationStep(services) {
  await renderApp(services);
  await pressControl('Get started');
  await pressControl('At a car wash');
  await pressControl('Continue');
}

test('the device location leads to Today under the nearest town’s name', async () => {
  await openLocationStep(createFakeAppServices({ place: null }));

  await pressControl('Use my location');

  expect(screen.getByRole('button', { name: 'Place: Portland' })).toBeVisible();
});

test('the choices of first run survive a restart', async () => {
  const services = createFakeAppServices({ place: null });
  await openLocationStep(services);
  await pressControl('Use my location');

  await restartApp(services);

  expect(screen.getByText('09:00–09:20')).toBeVisible();
});

test('a location that never answers leads to place search', async () => {
  const services = createFakeAppServices({ place: null });
  services.location.position = 'no_answer';
  await openLocationStep(services);

  await pressControl('Use my location');
  await advanceTime(LOCATION_TIMEOUT_MS);
  await flushUpdates();

  expect(screen.getByText(/^Your location couldn’t be found/)).toBeVisible();
});

test('the device location works when the place data fails to load', async () => {
  const services = createFakeAppServices({ place: null });
  services.placeSearch.isAvailable = false;
  await openLocationStep(services);

  await pressControl('Use my location');

  expect(screen.getByRole('button', { name: 'Place: Current location' })).toBeVisible();
});

test('the ad SDK does not start during first run', async () => {
  const services = createFakeAppServices({ place: null });

  await openLocationStep(services);

  expect(services.ads.startCount).toBe(0);
});
