import { fireEvent, screen } from '@testing-library/react-native';
import { SCENARIOS } from '../../dev/scenarios';
import { createFakeAppServices } from '../fakes/fakeAppServices';
import { flushUpdates, pressControl, renderApp, typeSearchText } from '../support/renderApp';

async function performStep(step) {
  if ('press' in step) return pressControl(step.press);
  if ('type' in step) return typeSearchText(step.type);
  await fireEvent.press(screen.getByTestId(`hour-${step.hourIndex}`, { includeHiddenElements: true }));
  await flushUpdates();
}

// React logs the error that this scenario throws; errorBoundary.test.tsx covers it.
const scenarios = [...SCENARIOS].filter(([name]) => name !== 'unexpected-error');

test.each(scenarios)('the %s scenario shows its state', async (_name, scenario) => {
  const services = createFakeAppServices(scenario.services);
  scenario.configure?.(services);

  await renderApp(services, scenario.route);
  for (const step of scenario.steps ?? []) await performStep(step);

  expect(screen.getAllByText(scenario.expectedText, { exact: false })[0]).toBeVisible();
});
