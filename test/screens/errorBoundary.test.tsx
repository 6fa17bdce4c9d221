import { screen } from '@testing-library/react-native';
import { SCENARIOS } from '../../dev/scenarios';
import { createFakeAppServices } from '../fakes/fakeAppServices';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

async function renderBrokenApp() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createFakeAppServices();
  SCENARIOS.get('unexpected-error').configure(services);
  await renderApp(services);
}

test('a rendering error shows the error screen', async () => {
  await renderBrokenApp();

  expect(screen.getByText('Something went wrong')).toBeVisible();
});

test('the error screen leads back to the advice', async () => {
  await renderBrokenApp();
  await advanceTime(1000);

  await pressControl('Back to Today');

  expect(screen.getByText('Good now')).toBeVisible();
});
