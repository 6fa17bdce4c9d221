import { parseLocalTime } from '../../fixtures/buildForecast';
import {
  assessToday,
  buildDailyAvailability,
  HOT_SUN,
  parseLocalRange,
  RAIN,
  type AssessOptions,
} from '../../support/assessForecast';

function findReason(factor: string, options: AssessOptions) {
  return assessToday(options).reasons.find((reason) => reason.factor === factor);
}

describe('periods', () => {
  test('separate runs of one factor are periods of one reason', () => {
    const today = assessToday({ overrides: { '11:00..13:00': { gustKph: 50 }, '15:00': { gustKph: 50 } } });

    expect(today.reasons).toMatchObject([
      { periods: [parseLocalRange('11:00', '13:00'), parseLocalRange('15:00', '16:00')] },
    ]);
  });

  test('a period is clipped to the remaining daylight', () => {
    expect(findReason('rain', { now: '09:20', defaults: RAIN })).toMatchObject({
      periods: [{ ...parseLocalRange('09:20', '19:12'), isFromStart: true, isUntilEnd: true }],
    });
  });

  test.each([
    ['in the past', '08:00'],
    ['after sunset', '20:00'],
  ])('a blocker %s is no reason', (_, time) => {
    expect(assessToday({ overrides: { [time]: { gustKph: 50 } } }).reasons).toEqual([]);
  });

  test('a freezing hour is not listed as cold too', () => {
    expect(findReason('cold', { overrides: { '09:00': { tempC: 1 } } })).toBeUndefined();
  });
});

describe('worst values', () => {
  test.each([
    ['rain', { rainChancePct: 90, precipMm: 0.3 }, RAIN, { peakChancePct: 90, peakMm: 1, isSnow: false }],
    ['rain', { rainChancePct: 45 }, { snowChancePct: 55 }, { peakChancePct: 55, isSnow: true }],
    ['wind', { gustKph: 45 }, { gustKph: 62 }, { peakKph: 62, isGust: true }],
    ['wind', { gustKph: 45 }, { gustKph: null, windKph: 50 }, { peakKph: 50, isGust: false }],
    ['heat', HOT_SUN, { ...HOT_SUN, tempC: 34.9 }, { peakTempC: 34.9, isExtreme: false }],
    ['heat', HOT_SUN, { tempC: 35 }, { peakTempC: 35, isExtreme: true }],
    ['cold', { tempC: 4 }, { tempC: 6 }, { lowestTempC: 4 }],
    ['freezing', { tempC: 2 }, { tempC: -4 }, { lowestTempC: -4 }],
  ])('the %s reason for %j and %j has %j', (factor, firstHour, secondHour, expected) => {
    expect(findReason(factor, { overrides: { '12:00': firstHour, '13:00': secondHour } })).toMatchObject(expected);
  });

  test('rain without a given chance keeps a null chance', () => {
    const defaults = { rainChancePct: null, snowChancePct: null, precipMm: 1 };

    expect(findReason('rain', { defaults })).toMatchObject({ peakChancePct: null });
  });
});

describe('cooler time', () => {
  test.each(['09:00', '12:00'])('at %s it is the first hour after the heat', (now) => {
    const reason = findReason('heat', { now, overrides: { '11:00..16:00': HOT_SUN } });

    expect(reason).toMatchObject({ coolerTime: parseLocalTime('16:00') });
  });

  test.each([
    ['no wash fits before sunset', { overrides: { '11:00..18:00': HOT_SUN } }],
    ['rain follows every cooler wash', { overrides: { '11:00..16:00': HOT_SUN, '+1 15:00': RAIN } }],
    [
      'the free hours end first',
      { overrides: { '11:00..16:00': HOT_SUN }, availability: buildDailyAvailability('09:00', '16:30') },
    ],
  ])('is null when %s', (_, options) => {
    expect(findReason('heat', { now: '12:00', ...options })).toMatchObject({ coolerTime: null });
  });
});

describe('mildest hour', () => {
  test('is the warmest hour in which a wash can start', () => {
    const reason = findReason('cold', { defaults: { tempC: 4 }, overrides: { '14:00': { tempC: 7 } } });

    expect(reason).toMatchObject({ mildestHour: { time: parseLocalTime('14:00'), tempC: 7, isFreezing: false } });
  });

  test('skips a warmer hour that is wet', () => {
    const overrides = { '12:00': { tempC: 7, ...RAIN }, '14:00': { tempC: 6 } };

    const reason = findReason('cold', { defaults: { tempC: 4 }, overrides });

    expect(reason).toMatchObject({ mildestHour: { time: parseLocalTime('14:00') } });
  });

  test('is flagged when it is freezing too', () => {
    const reason = findReason('freezing', { defaults: { tempC: -5 }, overrides: { '14:00': { tempC: 1 } } });

    expect(reason).toMatchObject({ mildestHour: { time: parseLocalTime('14:00'), isFreezing: true } });
  });

  test('is null when no hour is dry', () => {
    expect(findReason('freezing', { defaults: { tempC: -5, ...RAIN } })).toMatchObject({ mildestHour: null });
  });
});
