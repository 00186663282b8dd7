import { buildEvent } from './stripeEvents';

export const BUYER_EMAIL = 'buyer@example.com';

/** One Checkout Session. Each method changes it and returns the event that Stripe would send. */
export class FakeCheckoutSession {
  status = 'open';
  paymentStatus = 'unpaid';
  paymentIntent = null;
  disputes = [];

  constructor(
    readonly id,
    readonly parameters,
  ) {}

  get url() {
    return `https://checkout.stripe.invalid/${this.id}`;
  }

  pay() {
    return this.complete('succeeded', 'checkout.session.completed');
  }

  startDelayedPayment() {
    return this.complete('processing', 'checkout.session.completed');
  }

  settleDelayedPayment() {
    return this.complete('succeeded', 'checkout.session.async_payment_succeeded');
  }

  failDelayedPayment() {
    return this.complete('requires_payment_method', 'checkout.session.async_payment_failed');
  }

  expire() {
    this.status = 'expired';
    return buildEvent('checkout.session.expired', this.serialize());
  }

  refund({ isPartial = false } = {}) {
    const charge = this.paymentIntent.latest_charge;
    Object.assign(charge, { refunded: !isPartial, amount_refunded: isPartial ? 100 : 999 });
    return buildEvent('charge.refunded', charge);
  }

  closeDispute(status) {
    const charge = this.paymentIntent.latest_charge;
    charge.disputed = true;
    this.disputes = [{ status, charge: charge.id, payment_intent: this.paymentIntent.id }];
    return buildEvent('charge.dispute.closed', this.disputes[0]);
  }

  serialize({ isExpanded = false } = {}) {
    return {
      id: this.id,
      status: this.status,
      payment_status: this.paymentStatus,
      url: this.status === 'open' ? this.url : null,
      customer_details: { email: BUYER_EMAIL },
      payment_intent: isExpanded ? this.paymentIntent : (this.paymentIntent?.id ?? null),
    };
  }

  private complete(paymentIntentStatus, eventType) {
    const id = `pi_${this.id}`;
    const charge = { id: `ch_${this.id}`, payment_intent: id, refunded: false, disputed: false };
    this.status = 'complete';
    this.paymentStatus = paymentIntentStatus === 'succeeded' ? 'paid' : 'unpaid';
    this.paymentIntent = { id, status: paymentIntentStatus, latest_charge: charge };
    return buildEvent(eventType, this.serialize());
  }
}
