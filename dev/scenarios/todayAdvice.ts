import { US_LOCALE, type FakeServicesOptions } from '../../test/fakes/fakeServices';
import type { ForecastOptions } from '../../test/fixtures/buildForecast';
import { PHOENIX, TROMSO } from '../../test/fixtures/places';
import { failPrimaryProvider, type Scenario, type Scenarios } from './scenario';
import { AFTERNOON_RAIN, buildShower, HOT_SUN, STEADY_RAIN, WITHOUT_CHANCES } from './weather';

function buildScenario(expectedText: string, weather: ForecastOptions, options: FakeServicesOptions = {}): Scenario {
  return { services: { now: '09:24', weather, ...options }, expectedText };
}

export const TODAY_ADVICE_SCENARIOS: Scenarios = {
  good: buildScenario('Any start until 17:30 is just as good', {}),
  'good-car-wash': buildScenario('Dry and frost-free for the trip.', {}, { settings: { washMode: 'carwash' } }),
  hot: buildScenario(
    'Hot sun on the panels. Wash in shade, or after 4 PM.',
    { place: PHOENIX, defaults: { rainChancePct: 0 }, overrides: { '10:00..16:00': HOT_SUN } },
    { now: '11:54', locale: US_LOCALE },
  ),
  'extreme-heat': buildScenario('Only at a car wash', {
    place: PHOENIX,
    defaults: { tempC: 44 },
  }),
  cold: buildScenario('It’s chilly now, and milder from 12:00.', { overrides: { '00:00..12:00': { tempC: 5 } } }),
  'wait-later-today': buildScenario(
    'Wet now, dry later.',
    { overrides: buildShower(0, 6) },
    { settings: { washMode: 'carwash', strategy: 'soonest' } },
  ),
  'wait-after-shower': buildScenario(
    'Rain 10:00–11:00. The best time to start is 11:00.',
    { overrides: { '10:00': STEADY_RAIN } },
    { now: '08:40' },
  ),
  'wait-better-day': buildScenario('Rain is possible from 20:00. Tomorrow looks good from 07:00.', {
    overrides: { '20:00..23:00': { rainChancePct: 35, precipMm: 0.1 } },
  }),
  'rain-coming': buildScenario('Rain arrives around 13:00. Tomorrow looks good from 07:00.', AFTERNOON_RAIN),
  'rain-coming-alternative': buildScenario('If it has to be today: after the rain, 16:00–17:00 stays dry', {
    overrides: { '13:00..16:00': STEADY_RAIN },
  }),
  'rain-all-day': buildScenario('Rain for the rest of the day.', { overrides: { '00:00..22:00': STEADY_RAIN } }),
  'rain-all-week': buildScenario('No day suits a wash yet.', { defaults: STEADY_RAIN }),
  snow: buildScenario('Snow for the rest of the day.', {
    overrides: { '00:00..22:00': { rainChancePct: 0, snowChancePct: 89, precipMm: 0.8, tempC: -1 } },
  }),
  freezing: buildScenario('It’s too cold to wash.', { defaults: { tempC: -8 }, overrides: { '14:00': { tempC: -3 } } }),
  wind: buildScenario('Too windy until 14:00.', { overrides: { '06:00..14:00': { windKph: 35, gustKph: 56 } } }),
  'after-dark': buildScenario('The sun set at 19:12', {}, { now: '21:05' }),
  'before-sunrise': buildScenario('Too dark now, dry later.', {}, { now: '05:30' }),
  'polar-night': buildScenario('No daylight today', {
    place: TROMSO,
    date: '2026-12-21',
    sun: 'calculated',
    defaults: { tempC: -4 },
  }),
  'polar-day': buildScenario('Any start until 22:30 is just as good', {
    place: TROMSO,
    date: '2026-06-21',
    sun: 'calculated',
  }),
  'outside-free-hours': buildScenario('You’re free from 16:00.', {}, { settings: { isAvailabilityEnabled: true } }),
  'truncated-outlook': buildScenario('Forecast only reaches 17:00 today', { hourCount: 17 }),
  'chance-not-given': { ...buildScenario('not given', WITHOUT_CHANCES), configure: failPrimaryProvider },
  'tip-frost': buildScenario('Dry the door seals and locks.', { overrides: { '22:00..+1 05:00': { tempC: -2 } } }),
  'tip-wet-roads': buildScenario('Roads may be wet until 12:00', { overrides: { '06:00..09:00': STEADY_RAIN } }),
  'tip-heat': buildScenario('Sunny and 25 °C', { defaults: { tempC: 25, cloudPct: 10 } }),
  'tip-gust': buildScenario('Breezy, up to 34 km/h', { defaults: { gustKph: 34 } }),
  'tip-trace-rain': buildScenario('Only a few drops are forecast', {
    overrides: { '21:00': { rainChancePct: 75, precipMm: 0.03 } },
  }),
};
