import { fastify } from 'fastify';
import { FakeCheckoutSession } from './FakeCheckoutSession';
import { STRIPE_CONFIG } from './stripeConfig';

/** The Stripe endpoints that the server calls, on loopback, modelled on the SDK's types. */
export class FakeStripeApi {
  sessions = [];
  price = { id: 'price_pro', type: 'one_time', unit_amount: 999, currency: 'usd' };
  /** When set, every request fails with this HTTP status. */
  errorStatus = null;
  private onNextResponse = null;
  private server = fastify({ forceCloseConnections: true });

  get latestSession() {
    return this.sessions.at(-1);
  }

  /** Resolves, once the next response is serialised, to the function that sends it. */
  deferNextResponse() {
    return new Promise((resolve) => (this.onNextResponse = resolve));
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
      const { onNextResponse } = this;
      this.onNextResponse = null;
      if (onNextResponse) await new Promise((sendResponse) => onNextResponse(sendResponse));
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
