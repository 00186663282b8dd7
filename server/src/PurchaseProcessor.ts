import {
  isPendingState,
  PRO_PRODUCT_ID,
  type Product,
  type Purchase,
} from '../../src/domain/entitlement/Purchase';
import type { PurchaseRepository } from './database/PurchaseRepository';
import type { Checkout, PaymentProvider, Webhook } from './payments/PaymentProvider';
import { createPurchaseToken, hashPurchaseToken } from './purchaseTokens';

/** `checkoutUrl` is set only while the purchase is `unpaid`. */
type PurchaseAttempt = { purchase: Purchase; checkoutUrl: string | null };

export class PurchaseProcessor {
  constructor(
    private readonly repository: PurchaseRepository,
    private readonly paymentProvider: PaymentProvider,
    private readonly returnUrl: string,
  ) {}

  async fetchProduct(): Promise<Product> {
    return { productId: PRO_PRODUCT_ID, price: await this.paymentProvider.fetchPrice() };
  }

  /** Resumes the attempt of `pendingToken` if it is paid or can still be paid. */
  async startPurchase(pendingToken: string | null): Promise<PurchaseAttempt> {
    const previousAttempt = pendingToken === null ? null : await this.findAttempt(pendingToken);
    if (previousAttempt) {
      const { state } = previousAttempt.purchase;
      if (state === 'purchased' || isPendingState(state)) return previousAttempt;
    }
    return this.createAttempt();
  }

  /** Asks the provider about a pending record, so fulfilment does not depend on a webhook. */
  async findAttempt(purchaseToken: string): Promise<PurchaseAttempt | null> {
    const record = await this.repository.findRecord(hashPurchaseToken(purchaseToken));
    if (record === null) return null;
    const checkout = isPendingState(record.state)
      ? await this.syncCheckout(record.checkoutId)
      : null;
    return {
      purchase: {
        productId: record.productId,
        purchaseToken,
        state: checkout?.state ?? record.state,
      },
      checkoutUrl: checkout?.url ?? null,
    };
  }

  /** An event only triggers a read of the current state, so repetition and order have no effect. */
  async processWebhook(webhook: Webhook): Promise<void> {
    const checkoutId = await this.paymentProvider.resolveCheckoutId(webhook);
    if (checkoutId !== null) await this.syncCheckout(checkoutId);
  }

  private async createAttempt(): Promise<PurchaseAttempt> {
    const checkout = await this.paymentProvider.createCheckout(this.returnUrl);
    const purchaseToken = createPurchaseToken();
    // If the insert fails, `checkout.url` is never sent, so no payment can lack a record.
    await this.repository.insertRecord(hashPurchaseToken(purchaseToken), {
      productId: PRO_PRODUCT_ID,
      checkoutId: checkout.id,
      state: checkout.state,
    });
    return {
      purchase: { productId: PRO_PRODUCT_ID, purchaseToken, state: checkout.state },
      checkoutUrl: checkout.url,
    };
  }

  /** Copies the provider's state to the record. Returns `null` if `checkoutId` has no record. */
  private async syncCheckout(checkoutId: string): Promise<Checkout | null> {
    // The version is reserved before the read, so a slow response cannot overwrite a newer one.
    const version = await this.repository.reserveVersion(checkoutId);
    if (version === null) return null;
    const checkout = await this.paymentProvider.fetchCheckout(checkoutId);
    await this.repository.updateState(checkoutId, checkout.state, version);
    return checkout;
  }
}
