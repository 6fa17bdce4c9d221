import type { OwnedPurchase, PurchaseClient, PurchaseEvent } from '../../src/services/purchaseClient';

export type FakePurchases = PurchaseClient & {
  connection: 'online' | 'unreachable' | 'no_answer';
  /** The result of the next `requestPurchase`. */
  outcome: PurchaseEvent['type'] | 'no_answer';
  /** `account`: the store account owns the product, but this device learns so only through a restore. */
  ownership: 'none' | 'account' | 'device';
  finishCount: number;
  /** Completes a payment, as when a pending one is approved. */
  completePurchase(): void;
};

export function createFakePurchases(): FakePurchases {
  const listeners = new Set<(event: PurchaseEvent) => void>();
  const emitEvent = (event: PurchaseEvent) => listeners.forEach((listener) => listener(event));
  const purchase: OwnedPurchase = {
    token: 'sample-purchase-token',
    async finish() {
      purchases.finishCount += 1;
    },
  };

  async function connectToStore() {
    if (purchases.connection === 'unreachable') throw new Error('The store is unreachable');
    if (purchases.connection === 'no_answer') await new Promise(() => undefined);
  }

  const purchases: FakePurchases = {
    connection: 'online',
    outcome: 'purchased',
    ownership: 'none',
    finishCount: 0,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async getPrice() {
      await connectToStore();
      return '$1.99';
    },
    async requestPurchase() {
      if (purchases.outcome === 'purchased') purchases.completePurchase();
      else if (purchases.outcome !== 'no_answer') emitEvent({ type: purchases.outcome });
    },
    async findOwnedPurchase() {
      await connectToStore();
      return purchases.ownership === 'device' ? purchase : null;
    },
    async restorePurchase() {
      await connectToStore();
      if (purchases.ownership === 'account') purchases.ownership = 'device';
      return purchases.findOwnedPurchase();
    },
    completePurchase() {
      purchases.ownership = 'device';
      emitEvent({ type: 'purchased', purchase });
    },
  };
  return purchases;
}
