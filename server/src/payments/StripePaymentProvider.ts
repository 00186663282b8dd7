import Stripe from 'stripe';
import type { Price, PurchaseState } from '../../../src/domain/entitlement/Purchase';
import type { StripeConfig } from '../config';
import { convertStripeAmount } from './convertStripeAmount';
import {
  WebhookSignatureError,
  type Checkout,
  type PaymentProvider,
  type Webhook,
} from './PaymentProvider';

// Two consecutive calls, each retried once, fit within the app's 20 s request timeout.
const CLIENT_OPTIONS = { timeout: 4000, maxNetworkRetries: 1, telemetry: false };

type ExpandedPaymentIntent = Stripe.PaymentIntent & { latest_charge: Stripe.Charge | null };
type ApiAddress = { host: string; port: number; protocol: 'http' | 'https' };

/** Hides the `statusCode` of a Stripe error, which Fastify would use for its own response. */
function throwRequestError(cause: unknown): never {
  throw new Error('Stripe request failed', { cause });
}

export class StripePaymentProvider implements PaymentProvider {
  private readonly stripe: Stripe;

  /** `apiAddress` defaults to Stripe's own API. */
  constructor(
    private readonly config: StripeConfig,
    apiAddress?: ApiAddress,
  ) {
    this.stripe = new Stripe(config.STRIPE_SECRET_KEY, { ...CLIENT_OPTIONS, ...apiAddress });
  }

  async fetchPrice(): Promise<Price> {
    const price = await this.stripe.prices
      .retrieve(this.config.STRIPE_PRICE_ID)
      .catch(throwRequestError);
    if (price.type !== 'one_time' || price.unit_amount === null) {
      throw new Error(`STRIPE_PRICE_ID (${price.id}) must be a one-time price with a fixed amount`);
    }
    return convertStripeAmount(price.unit_amount, price.currency);
  }

  async createCheckout(returnUrl: string): Promise<Checkout> {
    const session = await this.stripe.checkout.sessions
      .create({
        mode: 'payment',
        line_items: [{ price: this.config.STRIPE_PRICE_ID, quantity: 1 }],
        origin_context: 'mobile_app',
        success_url: returnUrl,
        cancel_url: returnUrl,
      })
      .catch(throwRequestError);
    return { id: session.id, state: 'unpaid', url: session.url };
  }

  async fetchCheckout(checkoutId: string): Promise<Checkout> {
    const session = await this.stripe.checkout.sessions
      .retrieve(checkoutId, { expand: ['payment_intent.latest_charge'] })
      .catch(throwRequestError);
    return { id: session.id, state: await this.resolveState(session), url: session.url };
  }

  async resolveCheckoutId(webhook: Webhook): Promise<string | null> {
    const event = this.verifyEvent(webhook);
    if (
      event.type === 'checkout.session.completed' ||
      event.type === 'checkout.session.async_payment_succeeded' ||
      event.type === 'checkout.session.async_payment_failed' ||
      event.type === 'checkout.session.expired'
    ) {
      return event.data.object.id;
    }
    if (event.type === 'charge.refunded' || event.type === 'charge.dispute.closed') {
      const paymentIntentId = event.data.object.payment_intent;
      return typeof paymentIntentId === 'string' ? this.findSessionId(paymentIntentId) : null;
    }
    return null;
  }

  private verifyEvent({ rawBody, headers }: Webhook): Stripe.Event {
    const signature = headers['stripe-signature'] ?? '';
    try {
      return this.stripe.webhooks.constructEvent(
        rawBody,
        signature,
        this.config.STRIPE_WEBHOOK_SECRET,
      );
    } catch (error) {
      if (!(error instanceof Stripe.errors.StripeSignatureVerificationError)) throw error;
      // `error` is not kept as the cause: it holds the payload, with the buyer's e-mail address.
      throw new WebhookSignatureError('Stripe-Signature is missing, invalid or expired');
    }
  }

  private async findSessionId(paymentIntentId: string): Promise<string | null> {
    const sessions = await this.stripe.checkout.sessions
      .list({ payment_intent: paymentIntentId })
      .catch(throwRequestError);
    return sessions.data[0]?.id ?? null;
  }

  private async resolveState(session: Stripe.Checkout.Session): Promise<PurchaseState> {
    if (session.status === 'open') return 'unpaid';
    if (session.status === 'expired') return 'expired';

    const paymentIntent = session.payment_intent as ExpandedPaymentIntent | null;
    if (session.payment_status !== 'paid') {
      const status = paymentIntent?.status;
      const hasFailed = status === 'requires_payment_method' || status === 'canceled';
      return hasFailed ? 'refused' : 'processing';
    }
    const charge = paymentIntent?.latest_charge;
    return charge && (await this.isChargeReversed(charge)) ? 'revoked' : 'purchased';
  }

  private async isChargeReversed(charge: Stripe.Charge): Promise<boolean> {
    // `refunded` stays false after a partial refund.
    if (charge.refunded) return true;
    if (!charge.disputed) return false;
    const disputes = await this.stripe.disputes
      .list({ charge: charge.id })
      .catch(throwRequestError);
    return disputes.data.some((dispute) => dispute.status === 'lost');
  }
}
