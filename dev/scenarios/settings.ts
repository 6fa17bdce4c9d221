import type { FakePurchases } from '../../test/fakes/fakePurchases';
import { buildStackRoute, buildTabRoute, type Scenario, type Scenarios } from './scenario';
import { STEADY_RAIN } from './weather';

const route = buildTabRoute('Settings');
const availabilityRoute = buildStackRoute('Tabs', 'Availability');
const aboutRoute = buildStackRoute('Tabs', 'About');
const withFreeHours = { settings: { isAvailabilityEnabled: true } };

function buildPurchaseScenario(outcome: FakePurchases['outcome'], expectedText: string): Scenario {
  const steps = [{ press: 'Remove ads for $1.99' }];
  return { route, configure: ({ purchases }) => (purchases.outcome = outcome), steps, expectedText };
}

export const SETTINGS_SCENARIOS: Scenarios = {
  settings: { route, expectedText: 'Your wash' },
  'free-hours-off': { route: availabilityRoute, expectedText: 'Off: any time in daylight' },
  'free-hours': { services: withFreeHours, route: availabilityRoute, expectedText: 'Saturday–Sunday' },
  'free-hours-too-short': {
    services: {
      settings: {
        isAvailabilityEnabled: true,
        availability: { weekday: { start: '17:00', end: '18:00' }, weekend: { start: '08:00', end: '20:00' } },
      },
    },
    route: availabilityRoute,
    steps: [{ press: 'Monday–Friday, Until: 18:00' }, { press: '−15 m' }],
    expectedText: 'That’s shorter than your 60-minute wash.',
  },
  'notification-on': {
    route,
    steps: [{ press: 'Evening before a good day' }],
    expectedText: 'Next: 19:00 today, for Wednesday',
  },
  'notification-none-planned': {
    services: { weather: { defaults: STEADY_RAIN }, settings: { notifyEnabled: true } },
    route,
    expectedText: 'None planned',
  },
  'notification-denied': {
    configure: ({ notifications }) => (notifications.isPermitted = false),
    route,
    steps: [{ press: 'Evening before a good day' }],
    expectedText: 'Notifications are off for this app.',
  },
  'purchase-price-loading': {
    configure: ({ purchases }) => (purchases.connection = 'no_answer'),
    route,
    expectedText: 'Loading the price…',
  },
  'purchase-store-unreachable': {
    configure: ({ purchases }) => (purchases.connection = 'unreachable'),
    route,
    expectedText: 'The store can’t be reached.',
  },
  'purchase-in-progress': buildPurchaseScenario('no_answer', 'Waiting for the store…'),
  'purchase-pending': buildPurchaseScenario('pending', 'Your payment is waiting for approval.'),
  'purchase-failed': buildPurchaseScenario('failed', 'The purchase didn’t go through.'),
  'purchase-owned': buildPurchaseScenario('purchased', 'Ads removed'),
  'purchase-nothing-to-restore': {
    route,
    steps: [{ press: 'Restore purchase' }],
    expectedText: 'No purchase was found.',
  },
  'ad-privacy-choices': {
    configure: ({ ads }) => (ads.consent.isPrivacyOptionsRequired = true),
    steps: [{ press: 'Settings' }],
    expectedText: 'Ad privacy choices',
  },
  about: { route: aboutRoute, expectedText: 'Pollen, dust and road salt' },
  'about-rules': { route: aboutRoute, expectedText: 'The next 24 hours are dry with under 30%' },
  'about-privacy': { route: aboutRoute, expectedText: 'Google’s ad network sees your IP address' },
  'about-credits': { route: aboutRoute, expectedText: 'Car Wash Weather Planner 1.0.0' },
};
