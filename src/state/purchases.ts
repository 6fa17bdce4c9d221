import { MINUTE_MS } from '../domain/localTime';
import type { OwnedPurchase, PurchaseEvent } from '../services/purchaseClient';
import type { PurchaseStatus } from './appState';
import { updateState, type Store } from './createStore';
import { saveRecord } from './persistence';
import { rejectAfterTimeout } from './timeout';

const STORE_TIMEOUT_MS = 15_000;
/** Long enough for the store's payment sheet or sign-in prompt. */
const STATUS_TIMEOUT_MS = 5 * MINUTE_MS;

function setPurchaseStatus(store: Store, purchaseStatus: PurchaseStatus): void {
  store.tasks.purchaseStatusChangedAtMs = store.services.clock.getNow().getTime();
  updateState(store, { purchaseStatus });
}

/**
 * Ends a status that waits for the store, so that the user can try again: no event reports that a pending payment was
 * declined. A result that arrives later is still applied.
 */
export function expirePurchaseStatus(store: Store): void {
  const { services, state, tasks } = store;
  if (Math.abs(services.clock.getNow().getTime() - tasks.purchaseStatusChangedAtMs) < STATUS_TIMEOUT_MS) return;
  if (state.purchaseStatus === 'pending') setPurchaseStatus(store, 'idle');
  if (state.purchaseStatus === 'purchasing' || state.purchaseStatus === 'restoring')
    setPurchaseStatus(store, 'store_unreachable');
}

/** No code path revokes the entitlement, so neither a store error nor an empty answer can take it away. */
async function grantEntitlement(store: Store, purchase: OwnedPurchase): Promise<void> {
  const purchaseToken = purchase.token ?? store.state.entitlement.purchaseToken;
  await saveRecord(store, 'entitlement', { adFree: true, purchaseToken });
  // `checkOwnership` finishes the transaction at the next launch if this attempt fails.
  await rejectAfterTimeout(purchase.finish(), STORE_TIMEOUT_MS).catch(() => undefined);
}

/** Picks up a purchase that completed while the app was closed. A failure is retried on return to the foreground. */
export async function checkOwnership(store: Store): Promise<void> {
  const query = store.services.purchases.findOwnedPurchase();
  const purchase = await rejectAfterTimeout(query, STORE_TIMEOUT_MS).catch(() => 'unreachable' as const);
  if (purchase === 'unreachable') return;
  if (purchase) await grantEntitlement(store, purchase);
  updateState(store, { isOwnershipChecked: true });
}

function isPriceLoaded({ state }: Store): boolean {
  return state.price.status === 'loaded';
}

export async function loadPrice(store: Store): Promise<void> {
  if (isPriceLoaded(store) || store.state.entitlement.adFree) return;
  updateState(store, { price: { status: 'loading' } });
  const text = await rejectAfterTimeout(store.services.purchases.getPrice(), STORE_TIMEOUT_MS).catch(() => null);
  if (text !== null) updateState(store, { price: { status: 'loaded', text } });
  // A concurrent call may have loaded the price.
  else if (!isPriceLoaded(store)) updateState(store, { price: { status: 'unreachable' } });
}

export async function buyAdRemoval(store: Store): Promise<void> {
  if (store.state.purchaseStatus === 'purchasing') return;
  setPurchaseStatus(store, 'purchasing');
  await store.services.purchases.requestPurchase();
}

async function restoreEntitlement(store: Store, statusWithoutPurchase: PurchaseStatus): Promise<void> {
  if (store.state.purchaseStatus === 'restoring') return;
  setPurchaseStatus(store, 'restoring');
  try {
    const purchase = await store.services.purchases.restorePurchase();
    if (purchase) await grantEntitlement(store, purchase);
    setPurchaseStatus(store, purchase ? 'restored' : statusWithoutPurchase);
  } catch {
    setPurchaseStatus(store, 'store_unreachable');
  }
}

export function restoreAdRemoval(store: Store): Promise<void> {
  return restoreEntitlement(store, 'nothing_to_restore');
}

export async function handlePurchaseEvent(store: Store, event: PurchaseEvent): Promise<void> {
  switch (event.type) {
    case 'purchased':
      setPurchaseStatus(store, 'idle');
      return grantEntitlement(store, event.purchase);
    case 'already_owned':
      // Google Play also reports a product whose payment is still pending as owned.
      return restoreEntitlement(store, 'pending');
    case 'cancelled':
      return setPurchaseStatus(store, 'idle');
    case 'pending':
    case 'failed':
    case 'store_unreachable':
      return setPurchaseStatus(store, event.type);
  }
}
