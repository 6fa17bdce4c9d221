import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { SCENARIOS } from '../../dev/scenarios';
import { createFakeAppServices } from '../fakes/fakeAppServices';
import { pressControl, renderApp } from '../support/renderApp';

const HOT_NOON = { now: '12:00', weather: { overrides: { '12:00': { tempC: 31, cloudPct: 5, uv: 9 } } } };

function listAccessibleElements() {
  return screen.container.queryAll(
    (element) => element.props.accessible === true && !isHiddenFromAccessibility(element),
  );
}

test('the verdict is the first element of Today', async () => {
  await renderApp(createFakeAppServices());

  expect(listAccessibleElements()[0]).toHaveAccessibleName(/^Good now\. Mild and calm/);
});

test('a changed verdict is announced', async () => {
  await renderApp(createFakeAppServices(HOT_NOON));

  await pressControl('Wash mode: At home');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/^Good now\./));
});

test.each([
  [false, 250],
  [true, 0],
])('with reduced motion %s, a changed verdict animates for %d ms', async (isReduced, expectedDurationMs) => {
  await renderApp(createFakeAppServices(HOT_NOON));
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isReduced);
  const timing = jest.spyOn(Animated, 'timing').mockClear();

  await pressControl('Wash mode: At home');

  expect(new Set(timing.mock.calls.map(([, { duration }]) => duration))).toEqual(new Set([expectedDurationMs]));
});

test.each([
  'first-run-mode',
  'search-saved-place',
  'rain-coming',
  'days',
  'day-detail-today',
  'timeline-rain',
  'settings',
  'free-hours',
  'about',
])('every control in the %s scenario has a role and a label', async (name) => {
  const scenario = SCENARIOS.get(name);
  await renderApp(createFakeAppServices(scenario.services), scenario.route);

  const controls = listAccessibleElements().filter((element) => element.props.onClick);

  expect(controls.length).toBeGreaterThan(0);
  for (const { props } of controls) {
    expect(props.role ?? props.accessibilityRole).toMatch(/^(button|link|radio|switch|tab)$/);
    expect(props.accessibilityLabel ?? props['aria-label']).toMatch(/\S/);
  }
});
