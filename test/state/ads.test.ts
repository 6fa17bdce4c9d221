import { areAdsEnabled, startAds } from '../../src/state/ads';
import { selectPlace } from '../../src/state/placeSelection';
import { buyAdRemoval } from '../../src/state/purchases';
import { createFakeServices, storeRecord } from '../fakes/fakeServices';
import { PORTLAND } from '../fixtures/places';
import { createRejection, expireTimeouts, flushPromises, openApp, returnToForeground } from './storeHarness';

const CONSENT = { canRequestAds: true, isPrivacyOptionsRequired: false };

function createServices(options = {}) {
  return { ...createFakeServices(options), ads: { start: jest.fn(async () => CONSENT) } };
}

/** Includes the calls that the banner makes when it mounts. */
async function openAndRequestAds(services) {
  const store = await openApp(services);
  await startAds(store);
  await expireTimeouts();
  await startAds(store);
  return store;
}

test('the SDK starts once', async () => {
  const services = createServices();
  const store = await openAndRequestAds(services);

  await Promise.all([startAds(store), returnToForeground(store)]);

  expect(services.ads.start).toHaveBeenCalledTimes(1);
  expect(store.state.adConsent).toEqual(CONSENT);
});

test('a start that ends without consent is repeated on return to the foreground', async () => {
  const services = createServices();
  services.ads.start.mockResolvedValue({ ...CONSENT, canRequestAds: false });
  const store = await openAndRequestAds(services);
  services.ads.start.mockResolvedValue(CONSENT);

  await returnToForeground(store);

  expect(store.state.adConsent).toEqual(CONSENT);
});

test('a failed start is retried on return to the foreground', async () => {
  const services = createServices();
  services.ads.start.mockImplementation(createRejection);
  const store = await openAndRequestAds(services);
  services.ads.start.mockResolvedValue(CONSENT);

  await returnToForeground(store);

  expect(store.state.adConsent).toEqual(CONSENT);
});

test('the SDK does not start during first run', async () => {
  const services = createServices({ place: null });

  await returnToForeground(await openAndRequestAds(services));

  expect(services.ads.start).not.toHaveBeenCalled();
});

test('ads are enabled once first run has a place', async () => {
  const store = await openApp(createServices({ place: null }));

  selectPlace(store, PORTLAND);

  expect(areAdsEnabled(store.state)).toBe(true);
});

test('a purchase disables ads', async () => {
  const store = await openAndRequestAds(createServices());

  await buyAdRemoval(store);
  await flushPromises();

  expect(areAdsEnabled(store.state)).toBe(false);
});

describe.each(['online', 'unreachable', 'no_answer'])('for an ad-free user, with the store %s', (connection) => {
  test.each([
    ['stored', () => undefined],
    ['unreadable', (storage) => storage.unreadableKeys.add('entitlement')],
    ['corrupt', (storage) => storage.items.set('entitlement', '{"vers')],
    ['missing after a reinstall', (storage) => storage.items.delete('entitlement')],
  ])('the SDK does not start when the entitlement is %s', async (_, applyFault) => {
    const services = createServices();
    Object.assign(services.purchases, { connection, ownership: 'device' });
    storeRecord(services.storage, 'entitlement', { adFree: true, purchaseToken: 'sample-purchase-token' });
    applyFault(services.storage);

    await returnToForeground(await openAndRequestAds(services));

    expect(services.ads.start).not.toHaveBeenCalled();
  });
});

test('the SDK does not start when the entitlement is unreadable and the store lists no purchase', async () => {
  const services = createServices();
  services.storage.unreadableKeys.add('entitlement');

  await openAndRequestAds(services);

  expect(services.ads.start).not.toHaveBeenCalled();
});

test('a failed start is not retried after a purchase that completed in the background', async () => {
  const services = createServices();
  services.ads.start.mockImplementation(createRejection);
  const store = await openAndRequestAds(services);
  services.ads.start.mockClear();
  services.purchases.ownership = 'device';

  await returnToForeground(store);

  expect(services.ads.start).not.toHaveBeenCalled();
});

test('the SDK starts once a store that was unreachable lists no purchase', async () => {
  const services = createServices();
  services.purchases.connection = 'unreachable';
  const store = await openAndRequestAds(services);
  services.purchases.connection = 'online';

  await returnToForeground(store);

  expect(services.ads.start).toHaveBeenCalledTimes(1);
});
