import { assessForecast, RAIN, type AssessOptions } from '../../support/assessForecast';

const NO_CHANCE = { rainChancePct: null, snowChancePct: null };

/** Returns 0 for today and -1 when no day is recommended. */
function findRecommendedIndex(options?: AssessOptions): number {
  return assessForecast(options).findIndex((day) => day.recommended);
}

test('the earliest of equal days is recommended', () => {
  expect(findRecommendedIndex({ hourCount: 96 })).toBe(0);
});

test('a dry day without a penalty precedes one with a penalty and a lower peak chance', () => {
  const overrides = { '07:00..20:00': { tempC: 5 }, '+1 20:00': { rainChancePct: 25 } };

  expect(findRecommendedIndex({ overrides })).toBe(1);
});

test('a dry day with a penalty precedes an uncertain day with a lower peak chance', () => {
  const overrides = { '00:00..+2 00:00': { tempC: 5, rainChancePct: 25 } };

  expect(findRecommendedIndex({ overrides })).toBe(0);
});

test('the lowest peak chance precedes the lowest total', () => {
  const overrides = { '22:00': { rainChancePct: 11 }, '+1 22:00': { precipMm: 0.4 } };

  expect(findRecommendedIndex({ overrides })).toBe(1);
});

test('the lowest total decides between equal peak chances', () => {
  expect(findRecommendedIndex({ overrides: { '22:00': { precipMm: 0.1 } } })).toBe(1);
});

test('a missing peak chance ranks after any given one', () => {
  const overrides = { '+2 22:00': { rainChancePct: 59 } };

  expect(findRecommendedIndex({ defaults: NO_CHANCE, overrides })).toBe(2);
});

test('today competes on its window although its verdict is wait', () => {
  expect(assessForecast({ overrides: { '09:00..17:00': RAIN } })[0]).toMatchObject({
    verdict: 'wait',
    recommended: true,
  });
});

test.each([
  [16, 0],
  [15, -1],
])('after a window that ends at 10:00, %i forecast hours give the recommended index %i', (hourCount, expectedIndex) => {
  expect(findRecommendedIndex({ hourCount })).toBe(expectedIndex);
});

test('no day is recommended when rain follows every window', () => {
  expect(findRecommendedIndex({ overrides: { '22:00': RAIN, '+1 22:00': RAIN, '+2 22:00': RAIN } })).toBe(-1);
});
