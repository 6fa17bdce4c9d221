import { assessToday, assessTomorrow, HOT_SUN, RAIN, type AssessOptions } from '../../support/assessForecast';

const GALE = { gustKph: 50 };

function listFactors(options?: AssessOptions): string[] {
  return assessToday(options).reasons.map((reason) => reason.factor);
}

describe('order', () => {
  test('a mild, dry day has no reason', () => {
    expect(listFactors()).toEqual([]);
  });

  test('a penalty at present precedes a later blocker', () => {
    expect(listFactors({ overrides: { '09:00': { tempC: 5 }, '15:00': GALE } })).toEqual(['cold', 'wind']);
  });

  test('a blocker at present precedes a penalty at present', () => {
    expect(listFactors({ overrides: { '09:00': { tempC: 5, ...GALE } } })).toEqual(['wind', 'cold']);
  });

  test('the blocker of the present hour comes first although the next quarter hour is clear', () => {
    const overrides = { '09:00': GALE, '15:00': { tempC: 1 } };

    expect(listFactors({ now: '09:50', overrides })).toEqual(['wind', 'freezing']);
  });

  test('without a window, the blocker of the most hours comes first', () => {
    expect(listFactors({ defaults: GALE, overrides: { '12:00': RAIN } })).toEqual(['wind', 'rain']);
  });

  test('rain that would undo the wash precedes a penalty at present', () => {
    expect(listFactors({ defaults: HOT_SUN, overrides: { '22:00': RAIN } })).toEqual(['outlook', 'heat']);
  });

  test('darkness at present precedes later weather', () => {
    expect(listFactors({ now: '05:00', overrides: { '15:00': GALE } })).toEqual(['daylight', 'wind']);
  });

  test('on a later day, a penalty in the window precedes a blocker outside it', () => {
    const tomorrow = assessTomorrow({ defaults: { tempC: 5 }, overrides: { '+1 15:00': GALE } });

    expect(tomorrow.reasons).toMatchObject([{ factor: 'cold' }, { factor: 'wind' }]);
  });
});

describe('the cause of an outlook that is not dry', () => {
  test.each([
    ['rain_likely', { overrides: { '22:00': RAIN } }],
    ['rain_possible', { overrides: { '22:00': { rainChancePct: 30 } } }],
    ['truncated', { hourCount: 24 }],
    ['gap', { overrides: { '22:00': null } }],
    ['chance_missing', { defaults: { rainChancePct: null, snowChancePct: null } }],
  ])('%s is a reason', (cause, options) => {
    expect(assessToday(options).reasons).toMatchObject([{ factor: 'outlook', cause }]);
  });

  test('rain that starts in a listed period is not listed twice', () => {
    expect(listFactors({ overrides: { '14:00': RAIN } })).toEqual(['rain']);
  });

  test('rain that starts after the listed periods is a reason of its own', () => {
    expect(listFactors({ overrides: { '09:00': RAIN, '22:00': RAIN } })).toEqual(['outlook', 'rain']);
  });
});
