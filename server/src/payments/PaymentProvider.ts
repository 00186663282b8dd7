import type { IncomingHttpHeaders } from 'node:http';
import type { Price, PurchaseState } from '../../../src/domain/entitlement/Purchase';

/** A hosted payment page. `url` is set only while `state` is `unpaid`. */
export type Checkout = { id: string; state: PurchaseState; url: string | null };

export type Webhook = { rawBody: Buffer; headers: IncomingHttpHeaders };

export class WebhookSignatureError extends Error {}

export interface PaymentProvider {
  fetchPrice(): Promise<Price>;
  /** The page redirects to `returnUrl` after a payment or a cancellation. */
  createCheckout(returnUrl: string): Promise<Checkout>;
  fetchCheckout(checkoutId: string): Promise<Checkout>;
  /**
   * Returns the id of the checkout that `webhook` concerns, or `null` for an unrelated event.
   * Rejects with `WebhookSignatureError` if the provider did not sign it.
   */
  resolveCheckoutId(webhook: Webhook): Promise<string | null>;
}
