import { assessToday, HOT_SUN } from '../../support/assessForecast';

describe('blockers', () => {
  test.each([
    ['home', { rainChancePct: 40 }, 'rain'],
    ['home', { snowChancePct: 40 }, 'rain'],
    ['home', { rainChancePct: null, snowChancePct: 40 }, 'rain'],
    ['home', { precipMm: 0.2 }, 'rain'],
    ['home', { tempC: 2.9 }, 'freezing'],
    ['home', { gustKph: 40 }, 'wind'],
    ['home', { gustKph: null, windKph: 40 }, 'wind'],
    ['carwash', { rainChancePct: 40 }, 'rain'],
    ['carwash', { precipMm: 0.2 }, 'rain'],
    ['carwash', { tempC: -0.1 }, 'freezing'],
  ] as const)('in %s mode, %j is a %s blocker', (washMode, defaults, factor) => {
    expect(assessToday({ washMode, defaults })).toMatchObject({ window: null, reasons: [{ factor }] });
  });

  test.each([
    ['home', { rainChancePct: 39.9 }],
    ['home', { snowChancePct: 39 }],
    ['home', { rainChancePct: 25, snowChancePct: 25 }],
    ['home', { rainChancePct: null, snowChancePct: null }],
    ['home', { precipMm: 0.19 }],
    ['home', { tempC: 3 }],
    ['home', { gustKph: 39.9 }],
    ['home', { gustKph: null, windKph: 39.9 }],
    ['carwash', { rainChancePct: 39 }],
    ['carwash', { precipMm: 0.19 }],
    ['carwash', { tempC: 0 }],
    ['carwash', { gustKph: 90 }],
  ] as const)('in %s mode, %j is no blocker', (washMode, defaults) => {
    expect(assessToday({ washMode, defaults }).hasCurrentWindow).toBe(true);
  });
});

describe('penalties', () => {
  test.each([
    [{ tempC: 27, cloudPct: 29, uv: 6 }, ['heat']],
    [{ tempC: 26.9, cloudPct: 29, uv: 6 }, []],
    [{ tempC: 27, cloudPct: 30, uv: 6 }, []],
    [{ tempC: 27, cloudPct: 29, uv: 5.9 }, []],
    [{ tempC: 27, cloudPct: 29, uv: null }, ['heat']],
    [{ tempC: 27, cloudPct: 30, uv: null }, []],
    [{ tempC: 35, cloudPct: 100, uv: 0 }, ['heat']],
    [{ tempC: 34.9, cloudPct: 100, uv: 0 }, []],
    [{ tempC: 7.9 }, ['cold']],
    [{ tempC: 8 }, []],
  ])('at home, %j has the penalties %j', (defaults, expectedPenalties) => {
    expect(assessToday({ defaults }).conditions?.penalties).toEqual(expectedPenalties);
  });

  test.each([HOT_SUN, { tempC: 44 }, { tempC: 1 }])('at a car wash, %j has no penalty', (defaults) => {
    expect(assessToday({ washMode: 'carwash', defaults }).conditions?.penalties).toEqual([]);
  });

  test('a factor counts once however many hours of the window have it', () => {
    const today = assessToday({ durationMin: 180, defaults: { tempC: 5 } });

    expect(today.conditions?.penalties).toEqual(['cold']);
  });
});
