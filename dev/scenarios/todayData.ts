import { createElement } from 'react';
import type { FakeAppServices } from '../../test/fakes/fakeAppServices';
import { storeRecord } from '../../test/fakes/fakeServices';
import { PORTLAND } from '../../test/fixtures/places';
import { denyLocation, failPrimaryProvider, simulateNetworkFailure, stallProviders, type Scenarios } from './scenario';

const LONG_NAME_PLACE = { ...PORTLAND, label: 'Saint-Remy-en-Bouzemont-Saint-Genest-Iss' };

function failWithServerErrors(services: FakeAppServices): void {
  services.failAllProviders({ type: 'response', status: 503, body: 'Service Unavailable' });
}

/** React retries a failed render before it invokes the error boundary, so the failure lasts for a time, not a count. */
function injectBannerRenderError({ ads }: FakeAppServices): void {
  const { Banner } = ads;
  let isBroken = true;
  ads.Banner = function BrokenBanner(props) {
    if (!isBroken) return createElement(Banner, props);
    setTimeout(() => (isBroken = false), 500);
    throw new Error('The scenario breaks the banner');
  };
}

export const TODAY_DATA_SCENARIOS: Scenarios = {
  'first-load': { configure: stallProviders, expectedText: 'Checking the forecast…' },
  refreshing: {
    services: { cachedAt: '08:10' },
    configure: stallProviders,
    expectedText: 'Last checked 08:10 · Updating…',
  },
  offline: {
    services: { now: '21:05', cachedAt: '18:40' },
    configure: simulateNetworkFailure,
    expectedText: 'Last checked 18:40, 12 May',
  },
  stale: {
    services: { now: '+1 09:24', cachedAt: '18:40' },
    configure: simulateNetworkFailure,
    expectedText: 'over 12 hours old',
  },
  'out-of-date': {
    services: { now: '+1 19:00', cachedAt: '18:40' },
    configure: simulateNetworkFailure,
    expectedText: 'Out of date',
  },
  'no-forecast': { configure: simulateNetworkFailure, expectedText: 'No forecast yet' },
  'providers-failed': {
    services: { cachedAt: '08:10' },
    configure: failWithServerErrors,
    expectedText: 'This advice is from the last forecast.',
  },
  'providers-failed-no-cache': { configure: failWithServerErrors, expectedText: 'Try again in a few minutes.' },
  'fallback-provider': { configure: failPrimaryProvider, expectedText: 'Based on data from MET Norway' },
  'other-time-zone': {
    services: { locale: { timeZone: 'Europe/London' } },
    expectedText: 'Times are in Los Angeles time (UTC−7)',
  },
  'location-denied-saved-place': {
    services: { settings: { useDeviceLocation: true } },
    configure: denyLocation,
    expectedText: 'Location is off for this app. Showing Portland.',
  },
  'location-denied-no-place': {
    services: { place: null, settings: { useDeviceLocation: true } },
    configure: denyLocation,
    expectedText: 'Search for your town to get advice.',
  },
  'storage-failing': {
    configure: ({ storage }) => storage.unwritableKeys.add('forecastCache'),
    expectedText: 'Check its free space',
  },
  'long-place-name': { services: { place: LONG_NAME_PLACE }, expectedText: LONG_NAME_PLACE.label },
  'banner-loaded': { expectedText: 'Sample banner' },
  'banner-failed': { configure: ({ ads }) => (ads.bannerResult = 'failed'), expectedText: 'Good now' },
  'banner-ad-free': {
    configure: ({ storage }) => storeRecord(storage, 'entitlement', { adFree: true, purchaseToken: 'sample' }),
    expectedText: 'Good now',
  },
  'unexpected-error': { configure: injectBannerRenderError, expectedText: 'Something went wrong' },
};
