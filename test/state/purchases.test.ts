import { buyAdRemoval, loadPrice, restoreAdRemoval } from '../../src/state/purchases';
import { createFakeServices, storeRecord } from '../fakes/fakeServices';
import {
  advanceClockTo,
  createPendingPromise,
  createRejection,
  expireTimeouts,
  flushPromises,
  getStoredRecord,
  deferResults,
  openApp,
  returnToForeground,
} from './storeHarness';

const AD_FREE = { adFree: true, purchaseToken: 'sample-purchase-token' };

async function openWithPurchases(purchaseFields = {}) {
  const services = createFakeServices({ cachedAt: '09:00' });
  Object.assign(services.purchases, purchaseFields);
  return { services, purchases: services.purchases, store: await openApp(services) };
}

async function buyWithOutcome(outcome, purchaseFields = {}) {
  const context = await openWithPurchases({ outcome, ...purchaseFields });
  await buyAdRemoval(context.store);
  await flushPromises();
  return context;
}

describe('a purchase', () => {
  test('stores the entitlement before it finishes the transaction', async () => {
    const { services, purchases, store } = await openWithPurchases();
    const releases = deferResults(services.storage, 'setItem');
    await buyAdRemoval(store);
    await flushPromises();
    expect(purchases.finishCount).toBe(0);

    await releases[0]();

    expect(getStoredRecord(services, 'entitlement')).toEqual(AD_FREE);
    expect(purchases.finishCount).toBe(1);
  });

  test.each([
    ['cancelled', 'idle'],
    ['pending', 'pending'],
    ['failed', 'failed'],
    ['store_unreachable', 'store_unreachable'],
  ])('with the outcome %s grants nothing and has the status %s', async (outcome, purchaseStatus) => {
    const { store } = await buyWithOutcome(outcome);

    expect(store.state).toMatchObject({ purchaseStatus, entitlement: { adFree: false } });
  });

  test.each(['cancelled', 'pending', 'failed', 'store_unreachable'])('can be repeated after %s', async (outcome) => {
    const { purchases, store } = await buyWithOutcome(outcome);
    purchases.outcome = 'purchased';

    await buyAdRemoval(store);
    await flushPromises();

    expect(store.state).toMatchObject({ purchaseStatus: 'idle', entitlement: AD_FREE });
  });

  test('that is already owned is restored', async () => {
    const { store } = await buyWithOutcome('already_owned', { ownership: 'account' });

    expect(store.state).toMatchObject({ purchaseStatus: 'restored', entitlement: AD_FREE });
  });

  test('that is reported as owned but not yet paid is pending', async () => {
    const { store } = await buyWithOutcome('already_owned');

    expect(store.state.purchaseStatus).toBe('pending');
  });

  test('opens one payment sheet on a double tap', async () => {
    const { purchases, store } = await openWithPurchases({ outcome: 'no_answer' });
    const requestPurchase = jest.spyOn(purchases, 'requestPurchase');

    await Promise.all([buyAdRemoval(store), buyAdRemoval(store)]);

    expect(requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('that the store never answers ends as unreachable', async () => {
    const { store } = await buyWithOutcome('no_answer');

    await advanceClockTo(store, '09:05');

    expect(store.state.purchaseStatus).toBe('store_unreachable');
  });

  test('that completed while the app was closed is granted and finished at launch', async () => {
    const { purchases, store } = await openWithPurchases({ ownership: 'device' });

    expect(store.state.entitlement).toEqual(AD_FREE);
    expect(purchases.finishCount).toBe(1);
  });

  test.each([
    ['fails', createRejection],
    ['never completes', createPendingPromise],
  ])('is restored although finishing the transaction %s', async (_, finish) => {
    const { store } = await openWithPurchases({ restorePurchase: async () => ({ token: 'token', finish }) });

    void restoreAdRemoval(store);
    await expireTimeouts();

    expect(store.state).toMatchObject({ purchaseStatus: 'restored', entitlement: { adFree: true } });
  });
});

describe('a pending payment', () => {
  test('stays pending on the return from the payment sheet', async () => {
    const { store } = await buyWithOutcome('pending');

    await returnToForeground(store);

    expect(store.state.purchaseStatus).toBe('pending');
  });

  test('is granted when it is approved hours later', async () => {
    const { purchases, store } = await buyWithOutcome('pending');
    await advanceClockTo(store, '15:00');

    purchases.completePurchase();
    await flushPromises();

    expect(store.state).toMatchObject({ purchaseStatus: 'idle', entitlement: AD_FREE });
  });

  test('that is declined, which no event reports, offers the purchase again', async () => {
    const { services, store } = await buyWithOutcome('pending');
    services.setLocalTime('09:30');

    await returnToForeground(store);

    expect(store.state.purchaseStatus).toBe('idle');
  });
});

describe('a restore', () => {
  test.each([
    [{ ownership: 'account' }, 'restored', true],
    [{ ownership: 'none' }, 'nothing_to_restore', false],
    [{ connection: 'unreachable' }, 'store_unreachable', false],
  ])('with %j has the status %s', async (purchaseFields, purchaseStatus, adFree) => {
    const { store } = await openWithPurchases(purchaseFields);

    await restoreAdRemoval(store);

    expect(store.state).toMatchObject({ purchaseStatus, entitlement: { adFree } });
  });

  test('that the store never answers ends as unreachable', async () => {
    const { store } = await openWithPurchases({ connection: 'no_answer' });
    void restoreAdRemoval(store);

    await advanceClockTo(store, '09:05');

    expect(store.state.purchaseStatus).toBe('store_unreachable');
  });

  test('opens one sign-in prompt on a double tap', async () => {
    const { purchases, store } = await openWithPurchases();
    const restorePurchase = jest.spyOn(purchases, 'restorePurchase');

    await Promise.all([restoreAdRemoval(store), restoreAdRemoval(store)]);

    expect(restorePurchase).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['is unreachable', { connection: 'unreachable' }],
  ['never answers', { connection: 'no_answer' }],
  ['lists no purchase', { ownership: 'none' }],
  ['gives no token', { findOwnedPurchase: async () => ({ token: null, finish: async () => undefined }) }],
])('the entitlement is kept when the store %s', async (_, purchaseFields) => {
  const services = createFakeServices();
  storeRecord(services.storage, 'entitlement', AD_FREE);
  Object.assign(services.purchases, purchaseFields);

  const store = await openApp(services);
  await expireTimeouts();

  expect(store.state.entitlement).toEqual(AD_FREE);
  expect(getStoredRecord(services, 'entitlement')).toEqual(AD_FREE);
});

describe('the price', () => {
  test.each(['unreachable', 'no_answer'])('is unreachable with the connection %s', async (connection) => {
    const { store } = await openWithPurchases({ connection });

    void loadPrice(store);
    await expireTimeouts();

    expect(store.state.price).toEqual({ status: 'unreachable' });
  });

  test('stays loaded when an earlier request times out', async () => {
    const { purchases, store } = await openWithPurchases({ connection: 'no_answer' });
    void loadPrice(store);
    purchases.connection = 'online';
    await loadPrice(store);

    await expireTimeouts();

    expect(store.state.price).toEqual({ status: 'loaded', text: '$1.99' });
  });
});
