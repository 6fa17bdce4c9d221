import { parseLocalTime } from '../../fixtures/buildForecast';
import { assessToday, HOT_SUN, RAIN } from '../../support/assessForecast';

describe('freezing_after_wash', () => {
  test('names the first hour at 0 °C within 12 hours after the window', () => {
    const today = assessToday({ overrides: { '21:00..+1 06:00': { tempC: 0 } } });

    expect(today.tips).toEqual([{ kind: 'freezing_after_wash', time: parseLocalTime('21:00') }]);
  });

  test.each([{ '21:00': { tempC: 0.1 } }, { '22:00': { tempC: -5 } }])('is not given for %j', (overrides) => {
    expect(assessToday({ overrides }).tips).toEqual([]);
  });
});

describe('wet_roads', () => {
  test('names the time 3 hours after 0.5 mm that fell within 3 hours before the window', () => {
    const today = assessToday({ overrides: { '06:00': { precipMm: 0.3 }, '07:00': { precipMm: 0.2 } } });

    expect(today.tips).toEqual([{ kind: 'wet_roads', time: parseLocalTime('11:00') }]);
  });

  test.each([{ '08:00': { precipMm: 0.49 } }, { '05:00': { precipMm: 5 } }])('is not given for %j', (overrides) => {
    expect(assessToday({ overrides }).tips).toEqual([]);
  });
});

describe('moderate_heat', () => {
  const WARM_SUN = { tempC: 24, cloudPct: 29 };

  test('is given at home from 24 °C under 30% cloud', () => {
    expect(assessToday({ defaults: WARM_SUN }).tips).toEqual([{ kind: 'moderate_heat', tempC: 24 }]);
  });

  test.each([{ ...WARM_SUN, tempC: 23.9 }, { ...WARM_SUN, cloudPct: 30 }, HOT_SUN])(
    'is not given for %j',
    (defaults) => {
      expect(assessToday({ defaults }).tips).toEqual([]);
    },
  );

  test('is not given at a car wash', () => {
    expect(assessToday({ washMode: 'carwash', defaults: WARM_SUN }).tips).toEqual([]);
  });
});

describe('moderate_gust', () => {
  test.each([{ gustKph: 30 }, { gustKph: null, windKph: 30 }])('is given at home for %j', (defaults) => {
    expect(assessToday({ defaults }).tips).toEqual([{ kind: 'moderate_gust', gustKph: 30 }]);
  });

  test('is not given under 30 km/h', () => {
    expect(assessToday({ defaults: { gustKph: 29.9 } }).tips).toEqual([]);
  });

  test('is not given at a car wash', () => {
    expect(assessToday({ washMode: 'carwash', defaults: { gustKph: 35 } }).tips).toEqual([]);
  });
});

describe('trace_rain', () => {
  test('is given when rain is likely with a total under 0.5 mm', () => {
    const today = assessToday({ overrides: { '22:00': { rainChancePct: 60, precipMm: 0.49 } } });

    expect(today.tips).toEqual([{ kind: 'trace_rain' }]);
  });

  test.each([
    { rainChancePct: 60, precipMm: 0.5 },
    { rainChancePct: 59, precipMm: 0.1 },
  ])('is not given for %j', (values) => {
    expect(assessToday({ overrides: { '22:00': values } }).tips).toEqual([]);
  });
});

describe('when rain follows the window', () => {
  test('only trace_rain is given without an alternative window', () => {
    const today = assessToday({ defaults: { gustKph: 35 }, overrides: { '22:00': { rainChancePct: 80 } } });

    expect(today.tips).toEqual([{ kind: 'trace_rain' }]);
  });

  test('the tips are about the alternative window', () => {
    const today = assessToday({ overrides: { '09:00': { gustKph: 35 }, '13:00..16:00': RAIN } });

    expect(today.tips).toEqual([{ kind: 'wet_roads', time: parseLocalTime('19:00') }]);
  });
});

test('a tip changes neither the verdict nor the window', () => {
  const today = assessToday({ overrides: { '08:00': RAIN, '09:00': { gustKph: 35, tempC: 25, cloudPct: 0 } } });

  expect(today).toMatchObject({ verdict: 'good', window: { start: parseLocalTime('09:00') } });
});
