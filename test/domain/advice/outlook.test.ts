import { parseLocalTime } from '../../fixtures/buildForecast';
import { MADRID } from '../../fixtures/places';
import { assessForecast, assessToday, RAIN, type AssessOptions } from '../../support/assessForecast';

const NO_CHANCE = { rainChancePct: null, snowChancePct: null };

/** The outlook of the window 09:00 to 10:00, unless `options` change `now`. */
function getOutlook(options?: AssessOptions) {
  return assessToday({ strategy: 'soonest', ...options }).outlook;
}

describe('rating', () => {
  test.each([
    [{ rainChancePct: 29.9 }, 'dry'],
    [{ rainChancePct: 30 }, 'uncertain'],
    [{ rainChancePct: 59.9 }, 'uncertain'],
    [{ rainChancePct: 60 }, 'rain_likely'],
    [{ snowChancePct: 60 }, 'rain_likely'],
    [{ precipMm: 0.49 }, 'dry'],
    [{ precipMm: 0.5 }, 'uncertain'],
    [{ precipMm: 1.99 }, 'uncertain'],
    [{ precipMm: 2 }, 'rain_likely'],
  ])('one hour with %j makes the outlook %s', (values, expectedRating) => {
    expect(getOutlook({ overrides: { '22:00': values } })?.rating).toBe(expectedRating);
  });

  test('the total is rounded before it is compared', () => {
    const overrides = { '20:00': { precipMm: 0.7 }, '21:00': { precipMm: 0.6 }, '22:00': { precipMm: 0.7 } };

    expect(getOutlook({ overrides })).toMatchObject({ totalMm: 2, rating: 'rain_likely' });
  });

  test.each([
    ['truncated', { hourCount: 33 }],
    ['gap', { overrides: { '22:00': null } }],
    ['gap', { overrides: { '10:00': null } }],
    ['gap', { overrides: { '+1 09:00': null } }],
    ['chance_missing', { overrides: { '22:00': NO_CHANCE } }],
  ])('missing data is uncertain with the cause %s: %j', (cause, options) => {
    expect(getOutlook(options)).toMatchObject({ rating: 'uncertain', cause });
  });

  test('a truncated outlook can be rain_likely', () => {
    expect(getOutlook({ hourCount: 16, overrides: { '14:00': RAIN } })?.rating).toBe('rain_likely');
  });

  test('an amount makes rain likely without any chance', () => {
    expect(getOutlook({ defaults: NO_CHANCE, overrides: { '22:00': { precipMm: 2 } } })?.rating).toBe('rain_likely');
  });
});

describe('figures', () => {
  test('the peak chance and the total are separate', () => {
    const overrides = { '20:00': { rainChancePct: 55, precipMm: 0.1 }, '21:00': { rainChancePct: 20, precipMm: 0.7 } };

    expect(getOutlook({ overrides })).toMatchObject({ peakChancePct: 55, totalMm: 0.8 });
  });

  test('the peak chance is null when no hour gives one', () => {
    expect(getOutlook({ defaults: NO_CHANCE })?.peakChancePct).toBeNull();
  });

  test('the peak chance skips the hours that give none', () => {
    expect(getOutlook({ overrides: { '10:00': NO_CHANCE } })?.peakChancePct).toBe(10);
  });

  test.each([
    [71, true],
    [70, false],
  ])('a snow chance of %i beside a rain chance of 70 sets isSnow to %s', (snowChancePct, isSnow) => {
    expect(getOutlook({ overrides: { '22:00': { rainChancePct: 70, snowChancePct } } })?.isSnow).toBe(isSnow);
  });

  test('the rain starts in the first hour that would block a wash', () => {
    const overrides = { '20:00': { precipMm: 0.1 }, '22:00..+1 02:00': RAIN };

    expect(getOutlook({ overrides })?.rainStart).toBe(parseLocalTime('22:00'));
  });

  test('drizzle that blocks no wash starts in its first hour', () => {
    expect(getOutlook({ overrides: { '20:00..+1 02:00': { precipMm: 0.1 } } })?.rainStart).toBe(
      parseLocalTime('20:00'),
    );
  });
});

describe('span', () => {
  test('excludes the hours of the window and the hour that starts 24 hours after it', () => {
    expect(getOutlook({ overrides: { '09:00': { precipMm: 0.1 }, '+1 10:00': RAIN } })?.totalMm).toBe(0);
  });

  test('counts the whole amount of an hour that overlaps it in part', () => {
    const overrides = { '10:00': { precipMm: 0.1 }, '+1 10:00': { precipMm: 1 } };

    expect(getOutlook({ now: '09:15', overrides })?.totalMm).toBe(1.1);
  });

  test.each([
    [35, '+1 10:00', false],
    [34, '+1 10:00', false],
    [33, '+1 09:00', true],
  ])('with %i forecast hours it ends at %s and truncated is %s', (hourCount, spanEnd, truncated) => {
    expect(getOutlook({ hourCount })).toMatchObject({ spanEnd: parseLocalTime(spanEnd), truncated });
  });

  test('is truncated on the third of three forecast days', () => {
    expect(assessForecast()[2].outlook).toMatchObject({ truncated: true, spanEnd: parseLocalTime('+3 00:00') });
  });

  test('is 24 real hours across a clock change', () => {
    const options = { place: MADRID, date: '2026-10-24' };

    expect(getOutlook(options)?.spanEnd).toBe(parseLocalTime('+1 09:00', options));
  });
});
