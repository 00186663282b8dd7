import Stripe from 'stripe';
import { STRIPE_CONFIG } from './stripeConfig';

/** Returns the JSON payload of an event, indented as Stripe sends it. */
export function buildEvent(type, object) {
  return JSON.stringify({ id: 'evt_1', object: 'event', type, data: { object } }, null, 2);
}

export function signEvent(payload, options = {}) {
  const secret = STRIPE_CONFIG.STRIPE_WEBHOOK_SECRET;
  return Stripe.webhooks.generateTestHeaderString({ payload, secret, ...options });
}
