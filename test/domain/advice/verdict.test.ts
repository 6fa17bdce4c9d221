import { assessToday, assessTomorrow, HOT_SUN, RAIN } from '../../support/assessForecast';

const SHOWER_RISK = { rainChancePct: 35 };

describe('row 1: no window', () => {
  test('is not_today without a conflict', () => {
    expect(assessToday({ defaults: RAIN })).toMatchObject({ rule: 'no_window', verdict: 'not_today', conflict: null });
  });
});

describe('row 2: rain is likely after the window', () => {
  const expected = { rule: 'rain_follows', verdict: 'not_today', conflict: 'fine_now_rain_later' };

  test('is not_today with the fine_now_rain_later conflict', () => {
    expect(assessToday({ overrides: { '14:00': RAIN } })).toMatchObject(expected);
  });

  test('precedes row 3 when there is no current window', () => {
    expect(assessToday({ now: '05:00', overrides: { '14:00': RAIN } })).toMatchObject(expected);
  });

  test('applies to a later day', () => {
    expect(assessTomorrow({ overrides: { '+1 14:00': RAIN } })).toMatchObject(expected);
  });
});

describe('row 3: no current window', () => {
  const expected = { rule: 'no_current_window', verdict: 'wait' };

  test('is wait with the poor_now_dry_later conflict before a dry outlook', () => {
    expect(assessToday({ overrides: { '09:00': RAIN } })).toMatchObject({
      ...expected,
      conflict: 'poor_now_dry_later',
    });
  });

  test('is wait without a conflict before an uncertain outlook', () => {
    const today = assessToday({ overrides: { '09:00': RAIN, '22:00': SHOWER_RISK } });

    expect(today).toMatchObject({ ...expected, conflict: null });
  });
});

describe('row 4: rain is likely after the current window only', () => {
  test('is wait with the fine_now_rain_later conflict', () => {
    const today = assessToday({ overrides: { '10:00': RAIN } });

    expect(today).toMatchObject({ rule: 'rain_follows_current', verdict: 'wait', conflict: 'fine_now_rain_later' });
  });
});

describe('row 5: an uncertain outlook and a later dry day', () => {
  test('is wait without a conflict', () => {
    const today = assessToday({ overrides: { '22:00': SHOWER_RISK } });

    expect(today).toMatchObject({ rule: 'better_day', verdict: 'wait', conflict: null });
  });

  test('applies to tomorrow when the day after is dry', () => {
    expect(assessTomorrow({ hourCount: 96, overrides: { '+1 22:00': SHOWER_RISK } }).verdict).toBe('wait');
  });

  test('does not count an earlier dry day', () => {
    expect(assessTomorrow({ overrides: { '+1 22:00': SHOWER_RISK } }).verdict).toBe('workable');
  });
});

describe('row 6: an uncertain outlook or a penalty', () => {
  const expected = { rule: 'imperfect', verdict: 'workable', conflict: null };

  test('is workable when no later day is dry', () => {
    expect(assessToday({ defaults: SHOWER_RISK })).toMatchObject(expected);
  });

  test('is workable today when the current window has a penalty that the selected one lacks', () => {
    const today = assessToday({ now: '12:00', overrides: { '11:00..16:00': HOT_SUN } });

    expect(today).toMatchObject({ ...expected, conditions: { penalties: [] } });
  });

  test('is workable on a later day whose window has a penalty', () => {
    expect(assessTomorrow({ defaults: { tempC: 5 } })).toMatchObject(expected);
  });
});

describe('row 7: otherwise', () => {
  const expected = { rule: 'ideal', verdict: 'good', conflict: null };

  test('is good on a mild, dry day', () => {
    expect(assessToday()).toMatchObject(expected);
  });

  test('is good on a later day whose window avoids a penalty', () => {
    expect(assessTomorrow({ overrides: { '+1 07:00..+1 11:00': { tempC: 5 } } })).toMatchObject(expected);
  });
});
