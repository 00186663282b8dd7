import { randomUUID } from 'node:crypto';
import type { Checkout, PaymentProvider, Webhook } from '../../server/src/payments/PaymentProvider';
import type { Price, PurchaseState } from '../../src/domain/entitlement/Purchase';

export const FAKE_CHECKOUT_PATH = '/fake-checkout';

/** Takes no money. Checkouts are held in memory, so a restart expires the open ones. */
export class FakePaymentProvider implements PaymentProvider {
  private readonly statesByCheckoutId = new Map<string, PurchaseState>();

  constructor(private readonly publicUrl: string) {}

  setState(checkoutId: string, state: PurchaseState): void {
    this.statesByCheckoutId.set(checkoutId, state);
  }

  fetchPrice(): Promise<Price> {
    return Promise.resolve({ amount: 9.99, currency: 'USD' });
  }

  createCheckout(): Promise<Checkout> {
    const checkoutId = randomUUID();
    this.setState(checkoutId, 'unpaid');
    return this.fetchCheckout(checkoutId);
  }

  fetchCheckout(checkoutId: string): Promise<Checkout> {
    const state = this.statesByCheckoutId.get(checkoutId) ?? 'expired';
    const url = state === 'unpaid' ? `${this.publicUrl}${FAKE_CHECKOUT_PATH}/${checkoutId}` : null;
    return Promise.resolve({ id: checkoutId, state, url });
  }

  resolveCheckoutId({ rawBody }: Webhook): Promise<string> {
    const { checkoutId } = JSON.parse(rawBody.toString()) as { checkoutId: string };
    return Promise.resolve(checkoutId);
  }
}
