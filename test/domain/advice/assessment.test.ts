import { findRecommendedDay, getUsableRange, isForecastMissing } from '../../../src/domain/advice/assessment';
import { assessForecast, assessToday, assessTomorrow, parseLocalRange, RAIN } from '../../support/assessForecast';

test('findRecommendedDay returns the marked day', () => {
  expect(findRecommendedDay(assessForecast({ now: '20:00' }))?.date).toBe('2026-05-13');
});

test('findRecommendedDay returns undefined when no day suits', () => {
  expect(findRecommendedDay(assessForecast({ defaults: RAIN }))).toBeUndefined();
});

test('the forecast is missing for a day after the last hour', () => {
  expect(isForecastMissing(assessTomorrow({ hourCount: 24 }))).toBe(true);
});

test('the forecast is missing for a day that is wet until the last hour', () => {
  expect(isForecastMissing(assessTomorrow({ hourCount: 34, defaults: RAIN }))).toBe(true);
});

test('the forecast is not missing for a day that is wet throughout', () => {
  expect(isForecastMissing(assessToday({ defaults: RAIN }))).toBe(false);
});

test('the usable range ends with the wash that begins at the latest start', () => {
  expect(getUsableRange(assessTomorrow())).toEqual(parseLocalRange('+1 07:00', '+1 18:30'));
});
