import { parseLocalTime } from '../../fixtures/buildForecast';
import { assessToday, assessTomorrow, HOT_SUN, RAIN } from '../../support/assessForecast';

const COLD_MORNING = { '07:00..11:00': { tempC: 5 } };

describe('Best', () => {
  test('selects the earliest window among those with the fewest penalties', () => {
    expect(assessToday({ overrides: COLD_MORNING }).window?.start).toBe(parseLocalTime('11:00'));
  });

  test('prefers one penalty to two', () => {
    const today = assessToday({ durationMin: 120, defaults: HOT_SUN, overrides: { '09:00': { tempC: 5 } } });

    expect(today.window?.start).toBe(parseLocalTime('10:00'));
  });

  test('keeps a cold window with a dry outlook over a mild one that rain follows', () => {
    const today = assessToday({ overrides: { ...COLD_MORNING, '+1 11:00': RAIN } });

    expect(today.window?.start).toBe(parseLocalTime('09:00'));
  });

  test('keeps the earliest window when it is rain-free, in the afternoon too', () => {
    const today = assessToday({ now: '13:00', overrides: { '13:00..16:00': HOT_SUN, '+1 15:00': RAIN } });

    expect(today.window?.start).toBe(parseLocalTime('13:00'));
  });

  test('waits out a shower that ends before 12:00', () => {
    expect(assessToday({ overrides: { '10:00': RAIN } }).window?.start).toBe(parseLocalTime('11:00'));
  });

  test('does not wait out a shower that ends at 12:00', () => {
    expect(assessToday({ overrides: { '11:00': RAIN } }).window?.start).toBe(parseLocalTime('09:00'));
  });
});

describe('Soonest', () => {
  test('selects the earliest window despite its penalty', () => {
    expect(assessToday({ strategy: 'soonest', overrides: COLD_MORNING }).window?.start).toBe(parseLocalTime('09:00'));
  });

  test('selects the earliest window although rain follows it', () => {
    const today = assessToday({ strategy: 'soonest', overrides: { '10:00': RAIN } });

    expect(today.window?.start).toBe(parseLocalTime('09:00'));
  });

  test('does not apply to later days', () => {
    const tomorrow = assessTomorrow({ strategy: 'soonest', overrides: { '+1 07:00..+1 11:00': { tempC: 5 } } });

    expect(tomorrow.window?.start).toBe(parseLocalTime('+1 11:00'));
  });
});

describe('current window', () => {
  test('exists when the next quarter hour is a candidate', () => {
    expect(assessToday({ now: '09:07' }).hasCurrentWindow).toBe(true);
  });

  test('does not exist when the first candidate is later', () => {
    expect(assessToday({ now: '06:45' }).hasCurrentWindow).toBe(false);
  });

  test('does not exist while the present hour has a blocker', () => {
    expect(assessToday({ now: '09:50', overrides: { '09:00': RAIN } }).hasCurrentWindow).toBe(false);
  });

  test('does not exist on a later day', () => {
    expect(assessTomorrow().hasCurrentWindow).toBe(false);
  });
});

describe('latest start', () => {
  test.each([
    ['the sunset margin', {}, '17:30'],
    ['a blocker, although candidates follow it', { '13:00': { gustKph: 50 } }, '12:00'],
    ['a further penalty', { '13:00': HOT_SUN }, '12:00'],
    ['a worse outlook', { '+1 14:00': { rainChancePct: 30 } }, '13:00'],
    ['a blocker right after the window', { '10:00': { gustKph: 50 } }, '09:00'],
  ])('is limited by %s', (_, overrides, expectedStart) => {
    expect(assessToday({ overrides }).latestStart).toBe(parseLocalTime(expectedStart));
  });

  test('includes candidates that are better than the window', () => {
    expect(assessToday({ strategy: 'soonest', overrides: COLD_MORNING }).latestStart).toBe(parseLocalTime('17:30'));
  });
});
