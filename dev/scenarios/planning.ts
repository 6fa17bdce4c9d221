import { US_LOCALE } from '../../test/fakes/fakeServices';
import {
  buildDayRoute,
  buildTabRoute,
  failPrimaryProvider,
  simulateNetworkFailure,
  stallProviders,
  type Scenarios,
} from './scenario';
import { AFTERNOON_RAIN, buildShower, HOT_SUN, STEADY_RAIN, WITHOUT_CHANCES } from './weather';

const days = buildTabRoute('Days');
const timeline = buildTabRoute('Timeline');
const rainyAfternoon = { now: '09:24', weather: AFTERNOON_RAIN };

export const PLANNING_SCENARIOS: Scenarios = {
  days: { services: rainyAfternoon, route: days, expectedText: 'Recommended' },
  'days-good-later': {
    services: {
      weather: { overrides: { '09:00..16:00': HOT_SUN, '+2 13:00..+2 15:00': STEADY_RAIN } },
      locale: US_LOCALE,
    },
    route: days,
    expectedText: 'Good from 4 PM',
  },
  'days-none-recommended': {
    services: { weather: { defaults: STEADY_RAIN } },
    route: days,
    expectedText: 'None of the next three days suits a wash.',
  },
  'days-without-forecast': {
    services: { weather: { hourCount: 48, sun: 'calculated' } },
    route: days,
    expectedText: 'Not forecast yet',
  },
  'days-offline': {
    services: { cachedAt: '07:10' },
    configure: simulateNetworkFailure,
    route: days,
    expectedText: 'Offline',
  },
  'days-loading': { configure: stallProviders, route: days, expectedText: 'Checking the forecast…' },
  'days-no-forecast': { configure: simulateNetworkFailure, route: days, expectedText: 'No forecast yet' },
  'day-detail-today': { services: rainyAfternoon, route: buildDayRoute('2026-05-12'), expectedText: 'Soonest' },
  'day-detail-later': { route: buildDayRoute('2026-05-14'), expectedText: 'Forecast only reaches 00:00 on Friday' },
  'day-detail-passed': { route: buildDayRoute('2026-05-11'), expectedText: 'That day has passed' },
  'timeline-rain': { services: rainyAfternoon, route: timeline, expectedText: 'Rain today 13:00–19:00, then dry' },
  'timeline-dry': { route: timeline, expectedText: 'Dry for the next 48 hours' },
  'timeline-hour-selected': {
    services: rainyAfternoon,
    route: timeline,
    steps: [{ hourIndex: 6 }],
    expectedText: 'Today 15:00',
  },
  'timeline-chance-not-given': {
    services: { weather: { ...WITHOUT_CHANCES, overrides: { '15:00..18:00': { precipMm: 0.8 } } } },
    configure: failPrimaryProvider,
    route: timeline,
    expectedText: 'not given',
  },
  'timeline-short-forecast': {
    services: { now: '17:10', weather: { hourCount: 24, overrides: buildShower(0, 8) }, locale: US_LOCALE },
    route: timeline,
    steps: [{ hourIndex: 7 }],
    expectedText: 'The forecast doesn’t cover this hour.',
  },
  'timeline-loading': { configure: stallProviders, route: timeline, expectedText: 'Checking the forecast…' },
  'timeline-no-forecast': { configure: simulateNetworkFailure, route: timeline, expectedText: 'No forecast yet' },
};
