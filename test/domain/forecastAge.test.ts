import { hasHourAt, isExpired, isRefreshDue, isStale } from '../../src/domain/forecastAge';
import { buildForecast, parseLocalTime } from '../fixtures/buildForecast';

const FORECAST = buildForecast({ fetchedAt: '09:00', overrides: { '12:00': null } });

function parseLocalTimeMs(localTime: string): number {
  return Date.parse(parseLocalTime(localTime));
}

describe('a forecast fetched at 09:00', () => {
  test.each([
    ['09:30', false],
    ['09:31', true],
    ['08:29', true],
  ])('at %s, isRefreshDue is %s', (now, expected) => {
    expect(isRefreshDue(FORECAST, parseLocalTimeMs(now))).toBe(expected);
  });

  test.each([
    ['21:00', false],
    ['21:01', true],
  ])('at %s, isStale is %s', (now, expected) => {
    expect(isStale(FORECAST, parseLocalTimeMs(now))).toBe(expected);
  });

  test.each([
    ['primary', '+1 09:00', false],
    ['primary', '+1 09:01', true],
    ['fallback', '+2 23:59', false],
    ['fallback', '+3 00:00', true],
  ] as const)('from the %s source at %s, isExpired is %s', (source, now, expected) => {
    expect(isExpired({ ...FORECAST, source }, parseLocalTimeMs(now))).toBe(expected);
  });
});

test.each([
  ['11:59', true],
  ['12:00', false],
  ['13:00', true],
  ['+3 00:00', false],
])('without the 12:00 hour, hasHourAt %s is %s', (time, expected) => {
  expect(hasHourAt(FORECAST, parseLocalTimeMs(time))).toBe(expected);
});
