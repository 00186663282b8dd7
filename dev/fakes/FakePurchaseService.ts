import { runWithPurchaseTimeout } from '../../src/adapters/runWithPurchaseTimeout';
import {
  PRO_PRODUCT_ID,
  type Product,
  type Purchase,
  type PurchaseState,
} from '../../src/domain/entitlement/Purchase';
import { normalizePurchaseToken } from '../../src/domain/entitlement/purchaseToken';
import type { PurchaseRequest, PurchaseService } from '../../src/services/PurchaseService';

export const FAKE_PURCHASE_TOKEN = 'test-token';

// The app normalises a typed restore code before it calls `restore`.
const KNOWN_TOKENS = [FAKE_PURCHASE_TOKEN, normalizePurchaseToken(FAKE_PURCHASE_TOKEN)];

/** A store with one purchase record, whose token is `test-token`. */
export class FakePurchaseService implements PurchaseService {
  /** With `unresponsive`, each call rejects after the production timeout. */
  connection: 'online' | 'unreachable' | 'unresponsive' = 'online';
  /** The state that `purchase` and `restore` report. `refused` refuses the purchase. */
  purchaseState: PurchaseState = 'purchased';
  /** Simulates the time spent on the checkout page. */
  openCheckout: () => Promise<void> = () => Promise.resolve();

  async fetchProduct(): Promise<Product> {
    await this.simulateRequest();
    return { productId: PRO_PRODUCT_ID, price: { amount: 9.99, currency: 'USD' } };
  }

  async purchase({ savePendingToken }: PurchaseRequest): Promise<Purchase> {
    await this.simulateRequest();
    await savePendingToken(FAKE_PURCHASE_TOKEN);
    await this.openCheckout();
    return this.fetchPurchase();
  }

  async restore(purchaseToken: string): Promise<Purchase | null> {
    const purchase = await this.fetchPurchase();
    return KNOWN_TOKENS.includes(purchaseToken) ? purchase : null;
  }

  private async fetchPurchase(): Promise<Purchase> {
    await this.simulateRequest();
    return {
      productId: PRO_PRODUCT_ID,
      purchaseToken: FAKE_PURCHASE_TOKEN,
      state: this.purchaseState,
    };
  }

  private async simulateRequest(): Promise<void> {
    if (this.connection === 'unreachable') throw new TypeError('Network request failed');
    if (this.connection === 'unresponsive')
      await runWithPurchaseTimeout(() => new Promise(() => {}));
  }
}
