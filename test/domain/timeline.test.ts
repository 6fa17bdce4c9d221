import { assessDays, type AdviceInput } from '../../src/domain/advice/assessDays';
import { toInterval } from '../../src/domain/interval';
import { MINUTE_MS, toIsoString } from '../../src/domain/localTime';
import { buildTimeline } from '../../src/domain/timeline';
import { parseLocalTime } from '../fixtures/buildForecast';
import { HYDERABAD, TROMSO } from '../fixtures/places';
import {
  buildAdviceInput,
  buildDailyAvailability,
  HOT_SUN,
  parseLocalRange,
  RAIN,
  type AssessOptions,
} from '../support/assessForecast';

function getTimeline(options?: AssessOptions) {
  const input = buildAdviceInput(options);
  return buildTimeline(input, assessDays(input));
}

/** Moves the hours from the instant `fromTime` on 30 minutes later. */
function getShiftedTimeline(input: AdviceInput, fromTime: string) {
  const hours = input.forecast.hours.map((hour) =>
    hour.time < fromTime ? hour : { ...hour, time: toIsoString(Date.parse(hour.time) + 30 * MINUTE_MS) },
  );
  const shiftedInput = { ...input, forecast: { ...input.forecast, hours } };
  return buildTimeline(shiftedInput, assessDays(shiftedInput));
}

function parseLocalInterval(start: string, end: string, options?: AssessOptions) {
  return toInterval(parseLocalRange(start, end, options));
}

describe('span', () => {
  test('is 48 hours from the start of the present hour', () => {
    expect(getTimeline({ now: '09:40' })).toMatchObject(parseLocalInterval('09:00', '+2 09:00'));
  });

  test('is split into dates at local midnight', () => {
    expect(getTimeline().days).toEqual([
      { date: '2026-05-12', ...parseLocalInterval('09:00', '+1 00:00') },
      { date: '2026-05-13', ...parseLocalInterval('+1 00:00', '+2 00:00') },
      { date: '2026-05-14', ...parseLocalInterval('+2 00:00', '+2 09:00') },
    ]);
  });

  test('starts on the local whole hour in a half-hour zone when the forecast hours do', () => {
    const options = { place: HYDERABAD, now: '09:40' };

    expect(getTimeline(options)).toMatchObject(parseLocalInterval('09:00', '+2 09:00', options));
  });

  test('starts on the local half hour when the forecast hours do', () => {
    const options = { place: HYDERABAD, now: '09:40' };

    const timeline = getShiftedTimeline(buildAdviceInput(options), parseLocalTime('00:00', options));

    expect(timeline).toMatchObject(parseLocalInterval('09:30', '+2 09:30', options));
  });

  test('follows the present hour after a 30-minute clock change has shifted the forecast hours', () => {
    const timeline = getShiftedTimeline(buildAdviceInput({ now: '09:40' }), parseLocalTime('02:00'));

    expect(timeline).toMatchObject(parseLocalInterval('09:30', '+2 09:30'));
  });
});

describe('ranges', () => {
  test('the bands are those of the three days, clipped to the span', () => {
    expect(getTimeline().bands).toEqual([
      { ...parseLocalInterval('09:00', '18:30'), quality: 'good' },
      { ...parseLocalInterval('+1 07:00', '+1 18:30'), quality: 'good' },
      { ...parseLocalInterval('+2 07:00', '+2 09:00'), quality: 'workable' },
    ]);
  });

  test('a night lasts from sunset to sunrise', () => {
    expect(getTimeline().nights).toEqual([
      parseLocalInterval('19:12', '+1 06:48'),
      parseLocalInterval('+1 19:12', '+2 06:48'),
    ]);
  });

  test('a night starts at the sunset of the previous date when that is after midnight', () => {
    const timeline = getTimeline({ now: '+1 00:05', sun: { sunrise: '02:00', sunset: '+1 00:40' } });

    expect(timeline.nights[0]).toEqual(parseLocalInterval('+1 00:40', '+1 02:00'));
  });

  test('the polar day has no night', () => {
    expect(getTimeline({ place: TROMSO, date: '2026-06-21', sun: 'calculated' }).nights).toEqual([]);
  });

  test('a rain period continues through the night', () => {
    const timeline = getTimeline({ overrides: { '22:00..+1 03:00': RAIN } });

    expect(timeline.rainPeriods).toEqual([parseLocalInterval('22:00', '+1 03:00')]);
  });

  test('a rain period keeps its real times when a 30-minute clock change shifts the forecast hours', () => {
    const input = buildAdviceInput({ overrides: { '+1 12:00': RAIN } });

    const timeline = getShiftedTimeline(input, parseLocalTime('+1 02:00'));

    expect(timeline.rainPeriods).toEqual([parseLocalInterval('+1 12:30', '+1 13:30')]);
  });

  test('missing hours and the time after the forecast are gaps', () => {
    expect(getTimeline({ hourCount: 48, overrides: { '12:00..14:00': null } }).gaps).toEqual([
      parseLocalInterval('12:00', '14:00'),
      parseLocalInterval('+2 00:00', '+2 09:00'),
    ]);
  });
});

test.each([
  ['good', '12:00', {}],
  ['workable', '12:00', { overrides: { '12:00': HOT_SUN } }],
  ['rain_follows', '12:00', { overrides: { '22:00': RAIN } }],
  ['rain', '12:00', { overrides: { '12:00': RAIN } }],
  ['rain', '22:00', { overrides: { '22:00': RAIN } }],
  ['freezing', '12:00', { overrides: { '12:00': { tempC: 0 } } }],
  ['wind', '12:00', { overrides: { '12:00': { gustKph: 50 } } }],
  ['no_forecast', '12:00', { overrides: { '12:00': null } }],
  ['dark', '22:00', { overrides: { '22:00': { gustKph: 50 } } }],
  ['dark', '+1 06:00', {}],
  ['dusk', '19:00', {}],
  ['unavailable', '12:00', { availability: buildDailyAvailability('16:00', '18:00') }],
  ['too_short', '12:00', { durationMin: 90, overrides: { '11:00': RAIN, '13:00': RAIN } }],
])('the status is %s at %s with %j', (expectedStatus, time, options) => {
  const hour = getTimeline(options).hours.find(({ startMs }) => startMs === Date.parse(parseLocalTime(time)));

  expect(hour?.status).toBe(expectedStatus);
});
