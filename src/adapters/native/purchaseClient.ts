import * as Iap from 'expo-iap';
import type { OwnedPurchase, PurchaseClient, PurchaseEvent } from '../../services/purchaseClient';
import { classifyPurchaseError, type UnpaidEventType } from './purchaseErrors';

/** StoreKit reports a refunded transaction as `purchased`, with a revocation date. */
function isPaid(purchase: Iap.Purchase): boolean {
  const isRevoked = 'revocationDateIOS' in purchase && typeof purchase.revocationDateIOS === 'number';
  return purchase.purchaseState === 'purchased' && !isRevoked;
}

function toOwnedPurchase(purchase: Iap.Purchase): OwnedPurchase {
  return {
    token: purchase.purchaseToken ?? null,
    async finish() {
      if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
      await Iap.finishTransaction({ purchase, isConsumable: false });
    },
  };
}

async function openConnection(): Promise<void> {
  if (await Iap.initConnection()) return;
  throw Iap.createPurchaseError({ code: Iap.ErrorCode.InitConnection, message: 'initConnection returned false' });
}

export function createPurchaseClient(productId: string): PurchaseClient {
  const listeners = new Set<(event: PurchaseEvent) => void>();
  let isSubscribed = false;
  let connection: Promise<void> | null = null;
  let isRequestActive = false;

  function emitEvent(event: PurchaseEvent): void {
    isRequestActive = false;
    listeners.forEach((listener) => listener(event));
  }

  /** expo-iap reports one failure as an event, a rejection or both, in either order. Only the first is emitted. */
  function endActiveRequest(type: UnpaidEventType): void {
    if (type === 'store_unreachable') connection = null;
    if (isRequestActive) emitEvent({ type });
  }

  function handlePurchaseUpdate(purchase: Iap.Purchase): void {
    if (purchase.productId !== productId) return;
    if (isPaid(purchase)) emitEvent({ type: 'purchased', purchase: toOwnedPurchase(purchase) });
    else if (purchase.purchaseState === 'pending') emitEvent({ type: 'pending' });
    else endActiveRequest('failed');
  }

  function subscribeToStore(): void {
    if (isSubscribed) return;
    Iap.purchaseUpdatedListener(handlePurchaseUpdate);
    Iap.purchaseErrorListener((error) => endActiveRequest(classifyPurchaseError(error)));
    isSubscribed = true;
  }

  /** After any failure the next call connects again. */
  async function runConnected<Result>(operation: () => Promise<Result>): Promise<Result> {
    // Connecting replays unfinished transactions, so the subscription comes first.
    subscribeToStore();
    try {
      await (connection ??= openConnection());
      return await operation();
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  async function getPrice(): Promise<string> {
    const products = await runConnected(() => Iap.fetchProducts({ skus: [productId], type: 'in-app' }));
    const product = products?.find(({ id }) => id === productId);
    if (!product) throw new Error(`The store does not list productId "${productId}"`);
    return product.displayPrice;
  }

  async function requestPurchase(): Promise<void> {
    const request = { apple: { sku: productId }, google: { skus: [productId] } };
    isRequestActive = true;
    try {
      await runConnected(() => Iap.requestPurchase({ type: 'in-app', request }));
    } catch (error) {
      endActiveRequest(classifyPurchaseError(error));
    }
  }

  async function findOwnedPurchase(): Promise<OwnedPurchase | null> {
    const purchases = await runConnected(() => Iap.getAvailablePurchases());
    const paidPurchase = purchases.find((purchase) => purchase.productId === productId && isPaid(purchase));
    return paidPurchase ? toOwnedPurchase(paidPurchase) : null;
  }

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getPrice,
    requestPurchase,
    findOwnedPurchase,
    async restorePurchase() {
      await runConnected(() => Iap.restorePurchases());
      return findOwnedPurchase();
    },
  };
}
