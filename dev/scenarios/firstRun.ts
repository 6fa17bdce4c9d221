import { buildStackRoute, denyLocation, type Scenarios } from './scenario';

const services = { place: null };
const locationRoute = buildStackRoute('FirstRunLimits', 'FirstRunMode', 'FirstRunLocation');
const searchRoute = buildStackRoute('FirstRunLimits', 'FirstRunMode', 'FirstRunLocation', 'PlaceSearch');

export const FIRST_RUN_SCENARIOS: Scenarios = {
  'first-run-limits': { services, expectedText: 'It only sees the weather' },
  'first-run-mode': {
    services,
    route: buildStackRoute('FirstRunLimits', 'FirstRunMode'),
    expectedText: 'At a car wash',
  },
  'first-run-location': { services, route: locationRoute, expectedText: 'Search a place' },
  'first-run-locating': {
    services,
    configure: ({ location }) => (location.position = 'no_answer'),
    route: locationRoute,
    steps: [{ press: 'Use my location' }],
    expectedText: 'Finding your location…',
  },
  'first-run-location-denied': {
    services,
    configure: denyLocation,
    route: locationRoute,
    steps: [{ press: 'Use my location' }],
    expectedText: 'Location is off for this app, so search for your town instead.',
  },
  'search-empty': { services, route: searchRoute, expectedText: 'Search for your town' },
  'search-results': { services, route: searchRoute, steps: [{ type: 'portl' }], expectedText: 'Oregon, United States' },
  'search-no-match': {
    services,
    route: searchRoute,
    steps: [{ type: 'zzyzzyx' }],
    expectedText: 'try a larger town nearby',
  },
  'search-unavailable': {
    services,
    configure: ({ placeSearch }) => (placeSearch.isAvailable = false),
    route: searchRoute,
    steps: [{ type: 'portl' }],
    expectedText: 'Search unavailable',
  },
  'search-saved-place': { route: buildStackRoute('Tabs', 'PlaceSearch'), expectedText: 'Saved place' },
};
