import { assessDays } from '../../../src/domain/advice/assessDays';
import { parseLocalTime } from '../../fixtures/buildForecast';
import { HYDERABAD, TROMSO } from '../../fixtures/places';
import {
  assessForecast,
  assessToday,
  assessTomorrow,
  buildAdviceInput,
  buildDailyAvailability,
  parseLocalRange,
  RAIN,
} from '../../support/assessForecast';

describe('start and length', () => {
  test.each([
    ['09:00', '09:00'],
    ['09:01', '09:15'],
    ['09:46', '10:00'],
  ])('at %s the first start is %s', (now, expectedStart) => {
    expect(assessToday({ now }).window?.start).toBe(parseLocalTime(expectedStart));
  });

  test.each([
    [10, '09:10'],
    [180, '12:00'],
  ])('a %i-minute wash from 09:00 ends at %s', (durationMin, expectedEnd) => {
    expect(assessToday({ durationMin }).window).toEqual(parseLocalRange('09:00', expectedEnd));
  });
});

describe('daylight', () => {
  test.each([
    ['06:45', '06:45'],
    ['06:46', '07:00'],
  ])('with sunrise at %s the first start is %s', (sunrise, expectedStart) => {
    const today = assessToday({ now: '05:00', sun: { sunrise, sunset: '19:00' } });

    expect(today.window?.start).toBe(parseLocalTime(expectedStart));
  });

  test('a wash may end exactly 30 minutes before sunset', () => {
    const today = assessToday({ now: '17:45', sun: { sunrise: '07:00', sunset: '19:15' } });

    expect(today.window).toEqual(parseLocalRange('17:45', '18:45'));
  });

  test('a wash may not end 29 minutes before sunset', () => {
    expect(assessToday({ now: '17:45', sun: { sunrise: '07:00', sunset: '19:14' } }).window).toBeNull();
  });

  test('the polar day has windows from midnight until 23:30', () => {
    const options = { place: TROMSO, date: '2026-06-21', sun: 'calculated' } as const;

    expect(assessTomorrow(options).bands).toMatchObject([parseLocalRange('+1 00:00', '+1 23:30', options)]);
  });

  test('the polar night has no window', () => {
    expect(assessToday({ place: TROMSO, date: '2026-12-21', sun: 'calculated' }).window).toBeNull();
  });

  test('a wash starts on its own date even when the sun sets long after midnight', () => {
    const today = assessToday({ durationMin: 10, sun: { sunrise: '03:00', sunset: '+1 01:30' } });

    expect(today.latestStart).toBe(parseLocalTime('23:45'));
  });
});

describe('forecast hours', () => {
  test('a window may end exactly when a blocked hour starts', () => {
    expect(assessToday({ overrides: { '10:00': { gustKph: 50 } } }).window?.start).toBe(parseLocalTime('09:00'));
  });

  test('a window may not overlap a blocked hour by five minutes', () => {
    const today = assessToday({ durationMin: 65, overrides: { '10:00': { gustKph: 50 } } });

    expect(today.window?.start).toBe(parseLocalTime('11:00'));
  });

  test('a window may not span a missing hour', () => {
    expect(assessToday({ durationMin: 150, overrides: { '10:00': null } }).window?.start).toBe(parseLocalTime('11:00'));
  });

  test('a window may not pass the end of the forecast', () => {
    expect(assessToday({ now: '09:15', hourCount: 10 }).window).toBeNull();
  });

  test('hours that start on the local half hour are matched by overlap', () => {
    // The hours are built on whole UTC hours, so the wet one is 09:30 to 10:30 in Hyderabad.
    const input = buildAdviceInput({ place: { ...HYDERABAD, tz: 'UTC' }, now: '03:30', overrides: { '04:00': RAIN } });

    const [today] = assessDays({ ...input, place: HYDERABAD, forecast: { ...input.forecast, days: [] } });

    expect(today.window?.start).toBe(parseLocalTime('10:30', { place: HYDERABAD }));
  });
});

describe('availability', () => {
  test('a window may fill the free hours exactly', () => {
    const today = assessToday({ availability: buildDailyAvailability('16:00', '17:00') });

    expect(today.window).toEqual(parseLocalRange('16:00', '17:00'));
  });

  test.each([
    ['16:01', '17:00'],
    ['16:00', '16:59'],
    ['20:00', '23:00'],
  ])('no 60-minute window fits the free hours %s to %s', (start, end) => {
    expect(assessToday({ availability: buildDailyAvailability(start, end) }).window).toBeNull();
  });

  test.each([
    ['Friday', '2026-05-15', ['16:00', '+1 10:00', '+2 10:00']],
    ['Sunday', '2026-05-17', ['10:00', '+1 16:00', '+2 16:00']],
  ])('from a %s, each day uses the free hours of its own weekday', (_, date, expectedStarts) => {
    const availability = { weekday: { start: '16:00', end: '18:00' }, weekend: { start: '10:00', end: '12:00' } };

    const starts = assessForecast({ date, availability }).map((day) => day.window?.start);

    expect(starts).toEqual(expectedStarts.map((start) => parseLocalTime(start, { date })));
  });
});
