/** A paid ad-removal purchase. */
export type OwnedPurchase = {
  token: string | null;
  /** Tells the store that the entitlement was granted. Idempotent. Google refunds a purchase that is never finished. */
  finish(): Promise<void>;
};

export type PurchaseEvent =
  | { type: 'purchased'; purchase: OwnedPurchase }
  | { type: 'pending' | 'cancelled' | 'already_owned' | 'store_unreachable' | 'failed' };

/** The store's client for the one non-consumable product. Each method connects to the store when necessary. */
export interface PurchaseClient {
  /** Returns the function that removes `listener`. Events can arrive without a request, as when a payment is approved. */
  addListener(listener: (event: PurchaseEvent) => void): () => void;
  /** Returns the store's localised price. Rejects when the store is unreachable or does not list the product. */
  getPrice(): Promise<string>;
  /** Opens the store's payment sheet. Never rejects: each outcome arrives as a `PurchaseEvent`. */
  requestPurchase(): Promise<void>;
  /** Shows no prompt. Rejects when the store is unreachable. */
  findOwnedPurchase(): Promise<OwnedPurchase | null>;
  /** Synchronises with the store account first, which may show a sign-in prompt. Rejects when that fails. */
  restorePurchase(): Promise<OwnedPurchase | null>;
}
