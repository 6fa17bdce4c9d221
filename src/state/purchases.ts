import type { OwnedPurchase, PurchaseEvent } from '../services/purchaseClient';
import { rejectAfterTimeout } from './asyncTools';
import { updateState, type Store } from './createStore';
import { saveRecord } from './persistence';

const STORE_TIMEOUT_MS = 15_000;

/** No code path revokes the entitlement, so neither a store error nor an empty answer can take it away. */
async function grantEntitlement(store: Store, purchase: OwnedPurchase): Promise<void> {
  await saveRecord(store, 'entitlement', { adFree: true, purchaseToken: purchase.token });
  // `checkOwnership` finishes the transaction at the next launch if this attempt fails.
  await purchase.finish().catch(() => undefined);
}

/** Picks up a purchase that completed while the app was closed. A failure is retried on return to the foreground. */
export async function checkOwnership(store: Store): Promise<void> {
  const query = store.services.purchases.findOwnedPurchase();
  const purchase = await rejectAfterTimeout(query, STORE_TIMEOUT_MS).catch(() => null);
  if (purchase) await grantEntitlement(store, purchase);
  updateState(store, { isOwnershipChecked: true });
}

export async function loadPrice(store: Store): Promise<void> {
  if (store.state.price.status === 'loaded' || store.state.entitlement.adFree) return;
  updateState(store, { price: { status: 'loading' } });
  try {
    const text = await rejectAfterTimeout(store.services.purchases.getPrice(), STORE_TIMEOUT_MS);
    updateState(store, { price: { status: 'loaded', text } });
  } catch {
    updateState(store, { price: { status: 'unreachable' } });
  }
}

export async function buyAdRemoval(store: Store): Promise<void> {
  if (store.state.purchaseStatus === 'purchasing') return;
  updateState(store, { purchaseStatus: 'purchasing' });
  await store.services.purchases.requestPurchase();
}

export async function restoreAdRemoval(store: Store): Promise<void> {
  updateState(store, { purchaseStatus: 'restoring' });
  try {
    const purchase = await store.services.purchases.restorePurchase();
    if (purchase) await grantEntitlement(store, purchase);
    updateState(store, { purchaseStatus: purchase ? 'restored' : 'nothing_to_restore' });
  } catch {
    updateState(store, { purchaseStatus: 'store_unreachable' });
  }
}

export async function handlePurchaseEvent(store: Store, event: PurchaseEvent): Promise<void> {
  switch (event.type) {
    case 'purchased':
      updateState(store, { purchaseStatus: 'idle' });
      return grantEntitlement(store, event.purchase);
    case 'already_owned':
      return restoreAdRemoval(store);
    case 'cancelled':
      return updateState(store, { purchaseStatus: 'idle' });
    case 'pending':
    case 'failed':
    case 'store_unreachable':
      return updateState(store, { purchaseStatus: event.type });
  }
}
