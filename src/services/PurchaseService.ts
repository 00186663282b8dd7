import type { Product, Purchase } from '../domain/entitlement/Purchase';

export type PurchaseRequest = {
  /** The token of an unfinished attempt, which is resumed so that the buyer cannot pay twice. */
  pendingToken: string | null;
  /** Called before payment is possible. If it rejects, `purchase` rejects with the same error. */
  savePendingToken: (purchaseToken: string) => Promise<void>;
};

/** Each call rejects if the store is unreachable, times out or sends an invalid response. */
export interface PurchaseService {
  fetchProduct(): Promise<Product>;
  /** Resolves when the buyer leaves the checkout. A cancelled checkout has state `unpaid`. */
  purchase(request: PurchaseRequest): Promise<Purchase>;
  /** Resolves to `null` if the store has no record of `purchaseToken`. */
  restore(purchaseToken: string): Promise<Purchase | null>;
}
