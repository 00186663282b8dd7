export const PRO_PRODUCT_ID = 'pro_unlock';

export const PURCHASE_STATES = [
  'unpaid', // The checkout is open.
  'processing', // The buyer chose a delayed payment method that has not settled.
  'purchased',
  'refused', // The payment failed.
  'expired', // The checkout closed without a payment.
  'revoked', // The payment was refunded in full, or lost in a dispute.
] as const;

export type PurchaseState = (typeof PURCHASE_STATES)[number];

export type Purchase = { productId: string; purchaseToken: string; state: PurchaseState };

/** `amount` is in major units (9.99), and `currency` is an upper-case ISO 4217 code. */
export type Price = { amount: number; currency: string };

export type Product = { productId: string; price: Price };

/** True while a payment can still turn `state` into `purchased`. */
export function isPendingState(state: PurchaseState): boolean {
  return state === 'unpaid' || state === 'processing';
}
