import { fireEvent, screen } from '@testing-library/react-native';
import { buildTabRoute } from '../../dev/scenarios/scenario';
import { createFakeAppServices } from '../fakes/fakeAppServices';
import { pressControl, renderApp } from '../support/renderApp';

function renderTimeline() {
  const weather = { overrides: { '10:00': { rainChancePct: 80, precipMm: 1.4 } } };
  return renderApp(createFakeAppServices({ weather }), buildTabRoute('Timeline'));
}

function tapHour(index) {
  return fireEvent.press(screen.getByTestId(`hour-${index}`, { includeHiddenElements: true }));
}

test('tapping an hour shows its values', async () => {
  await renderTimeline();

  await tapHour(1);

  expect(screen.getByLabelText('Rain chance: 80%')).toBeVisible();
  expect(screen.getByLabelText('Rainfall: 1.4 mm')).toBeVisible();
});

test('the next button moves one hour on and says why no wash fits', async () => {
  await renderTimeline();

  await pressControl('Next hour');

  expect(screen.getByText('Too wet for a wash.')).toBeVisible();
});

test('the previous button is disabled at the current hour', async () => {
  await renderTimeline();

  expect(screen.getByRole('button', { name: 'Previous hour' })).toBeDisabled();
});

test('the next button is disabled at the 48th hour', async () => {
  await renderTimeline();

  await tapHour(47);

  expect(screen.getByRole('button', { name: 'Next hour' })).toBeDisabled();
});

test('a screen reader steps through the hours with their values', async () => {
  await renderTimeline();

  await fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({
    text: /^Today 10:00\. Too wet for a wash\. Rain chance: 80%/,
  });
});

test('selecting an hour does not recalculate the advice', async () => {
  const store = await renderTimeline();
  const { advice } = store.state;

  await tapHour(5);

  expect(store.state.advice).toBe(advice);
});
