import { parseLocalTime } from '../../fixtures/buildForecast';
import { TROMSO } from '../../fixtures/places';
import {
  assessToday,
  assessTomorrow,
  buildDailyAvailability,
  parseLocalRange,
  RAIN,
} from '../../support/assessForecast';

describe('daylight', () => {
  test.each([
    ['05:00', 'before_sunrise', '06:48'],
    ['18:00', 'too_late', '19:12'],
    ['19:12', 'after_sunset', '19:12'],
  ])('at %s the cause is %s', (now, cause, sunTime) => {
    expect(assessToday({ now }).reasons).toEqual([{ factor: 'daylight', cause, sunTime: parseLocalTime(sunTime) }]);
  });

  test('a day shorter than the wash and its margin is too_short', () => {
    const tomorrow = assessTomorrow({ sun: { sunrise: '11:30', sunset: '12:45' } });

    expect(tomorrow.reasons).toEqual([{ factor: 'daylight', cause: 'too_short' }]);
  });

  test('a day without a sunrise is polar_night', () => {
    const today = assessToday({ place: TROMSO, date: '2026-12-21', sun: 'calculated' });

    expect(today.reasons).toEqual([{ factor: 'daylight', cause: 'polar_night' }]);
  });
});

describe('availability', () => {
  const availability = buildDailyAvailability('12:00', '14:00');

  test.each([
    ['09:00', 'not_started'],
    ['13:15', 'no_fit'],
    ['14:00', 'ended'],
  ])('at %s the cause is %s', (now, cause) => {
    const range = parseLocalRange('12:00', '14:00');

    expect(assessToday({ now, availability }).reasons).toEqual([{ factor: 'availability', cause, range }]);
  });

  test('is a reason when only the free hours are wet', () => {
    const today = assessToday({ availability, overrides: { '12:00..14:00': RAIN } });

    expect(today.reasons).toMatchObject([{ factor: 'availability', cause: 'no_fit' }, { factor: 'rain' }]);
  });

  test('is no reason when the whole day is wet', () => {
    expect(assessToday({ availability, defaults: RAIN }).reasons).toMatchObject([{ factor: 'rain' }]);
  });
});

describe('no_forecast', () => {
  test('names the end of a forecast that stops before the day', () => {
    const horizonEnd = parseLocalTime('+1 03:00');

    expect(assessTomorrow({ hourCount: 27 }).reasons).toEqual([{ factor: 'no_forecast', horizonEnd }]);
  });

  test('names no end when the day falls in a gap', () => {
    const tomorrow = assessTomorrow({ overrides: { '+1 00:00..+2 00:00': null } });

    expect(tomorrow.reasons).toEqual([{ factor: 'no_forecast', horizonEnd: null }]);
  });

  test('explains the wait when the present hour is missing', () => {
    expect(assessToday({ overrides: { '09:00': null } }).reasons).toEqual([
      { factor: 'no_forecast', horizonEnd: null },
    ]);
  });
});
