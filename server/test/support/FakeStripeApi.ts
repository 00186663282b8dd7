import { fastify } from 'fastify';
import Stripe from 'stripe';

export const STRIPE_CONFIG = {
  STRIPE_SECRET_KEY: 'sk_test_fake',
  STRIPE_WEBHOOK_SECRET: 'whsec_fake',
  STRIPE_PRICE_ID: 'price_pro',
};

export const BUYER_EMAIL = 'buyer@example.com';

/** One Checkout Session. Each method changes it and returns the event that Stripe would send. */
class FakeCheckoutSession {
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

/** Returns the JSON payload of an event, indented as Stripe sends it. */
export function buildEvent(type, object) {
  return JSON.stringify({ id: 'evt_1', object: 'event', type, data: { object } }, null, 2);
}

export function signEvent(payload, options = {}) {
  const secret = STRIPE_CONFIG.STRIPE_WEBHOOK_SECRET;
  return Stripe.webhooks.generateTestHeaderString({ payload, secret, ...options });
}

/** The Stripe endpoints that the server calls, on loopback, modelled on the SDK's types. */
export class FakeStripeApi {
  sessions = [];
  price = { id: 'price_pro', type: 'one_time', unit_amount: 999, currency: 'usd' };
  /** When set, every request fails with this HTTP status. */
  errorStatus = null;
  private responseGate = null;
  private server = fastify({ forceCloseConnections: true });

  get latestSession() {
    return this.sessions.at(-1);
  }

  /** Resolves, once the next response is serialised, to the function that sends it. */
  holdNextResponse() {
    return new Promise((resolve) => (this.responseGate = resolve));
  }

  async listen() {
    this.registerHooks();
    this.registerRoutes();
    await this.server.listen({ host: '127.0.0.1', port: 0 });
    return { host: '127.0.0.1', port: this.server.addresses()[0].port, protocol: 'http' };
  }

  close() {
    return this.server.close();
  }

  private registerHooks() {
    this.server.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (_request, body) => Object.fromEntries(new URLSearchParams(body)),
    );
    this.server.addHook('onRequest', async (request, reply) => {
      const isAuthorized =
        request.headers.authorization === `Bearer ${STRIPE_CONFIG.STRIPE_SECRET_KEY}`;
      const status = isAuthorized ? this.errorStatus : 401;
      if (status) return reply.code(status).send({ error: { message: `Stripe error ${status}` } });
    });
    this.server.addHook('onSend', async () => {
      const { responseGate } = this;
      this.responseGate = null;
      if (responseGate) await new Promise((sendResponse) => responseGate(sendResponse));
    });
  }

  private registerRoutes() {
    const { server, sessions } = this;
    server.get('/v1/prices/price_pro', async () => this.price);
    server.post('/v1/checkout/sessions', async ({ body }) => {
      sessions.push(new FakeCheckoutSession(`cs_${sessions.length + 1}`, body));
      return this.latestSession.serialize();
    });
    server.get('/v1/checkout/sessions/:id', async ({ params, query }) =>
      sessions
        .find((session) => session.id === params.id)
        .serialize({ isExpanded: query['expand[0]'] === 'payment_intent.latest_charge' }),
    );
    server.get('/v1/checkout/sessions', async ({ query }) => ({
      data: sessions
        .filter((session) => session.paymentIntent?.id === query.payment_intent)
        .map((session) => session.serialize()),
    }));
    server.get('/v1/disputes', async ({ query }) => ({
      data: sessions
        .flatMap((session) => session.disputes)
        .filter(({ charge }) => charge === query.charge),
    }));
  }
}
