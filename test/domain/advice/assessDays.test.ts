import { TROMSO } from '../../fixtures/places';
import { assessForecast, assessToday, parseLocalRange, RAIN } from '../../support/assessForecast';

describe('dates', () => {
  test.each([
    ['23:50', ['2026-05-12', '2026-05-13', '2026-05-14']],
    ['+1 00:10', ['2026-05-13', '2026-05-14', '2026-05-15']],
  ])('at %s in the zone of the place, the dates are %j', (now, expectedDates) => {
    expect(assessForecast({ now }).map((day) => day.date)).toEqual(expectedDates);
  });

  test('sun times are selected by date, not by index', () => {
    expect(assessToday({ now: '+1 09:00' }).daylight).toMatchObject(parseLocalRange('+1 06:48', '+1 19:12'));
  });

  test('a day without a window has no latest start and no outlook', () => {
    expect(assessToday({ defaults: RAIN })).toMatchObject({ window: null, latestStart: null, outlook: null });
  });
});

describe('daylight', () => {
  test('the polar day has neither a sunrise nor a sunset to show', () => {
    const today = assessToday({ place: TROMSO, date: '2026-06-21', sun: 'calculated' });

    expect(today.daylight).toMatchObject({ hasSunrise: false, hasSunset: false });
  });

  test('rain periods are clipped to daylight', () => {
    const today = assessToday({ overrides: { '02:00': RAIN, '18:00..22:00': RAIN } });

    expect(today.rainPeriods).toEqual([parseLocalRange('18:00', '19:12')]);
  });
});

describe('alternative window', () => {
  test('is the earliest candidate with a dry outlook when rain follows the window', () => {
    const today = assessToday({ overrides: { '13:00..16:00': RAIN } });

    expect(today.alternativeWindow).toEqual(parseLocalRange('16:00', '17:00'));
  });

  test('is null when the later candidates are uncertain', () => {
    const today = assessToday({ overrides: { '13:00..16:00': RAIN, '22:00': { rainChancePct: 30 } } });

    expect(today.alternativeWindow).toBeNull();
  });

  test('is null when the window itself follows the rain', () => {
    expect(assessToday({ overrides: { '10:00': RAIN } }).alternativeWindow).toBeNull();
  });
});
