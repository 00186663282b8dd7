import { parseConfig, serverConfigSchema } from '../../src/config';
import { createServer } from '../../src/createServer';
import { StripePaymentProvider } from '../../src/payments/StripePaymentProvider';
import { FakeStripeApi } from './FakeStripeApi';
import { STRIPE_CONFIG } from './stripeConfig';
import { signEvent } from './stripeEvents';
import { TemporarySchema } from './TemporarySchema';

/** The real server and Stripe client, with a temporary schema and a fake Stripe API. */
export class TestBackend {
  url;
  logText = '';
  schema = new TemporarySchema();
  stripe = new FakeStripeApi();
  servers = [];
  private paymentProvider;

  async start() {
    await this.schema.create();
    this.paymentProvider = new StripePaymentProvider(STRIPE_CONFIG, await this.stripe.listen());
    this.url = await this.startInstance();
    return this;
  }

  /** Starts another server on the same database, and returns its URL. */
  async startInstance(environment = {}) {
    const config = parseConfig(serverConfigSchema, {
      DATABASE_URL: this.schema.url,
      PUBLIC_URL: 'https://purchases.invalid/',
      ...environment,
    });
    const logStream = { write: (line) => (this.logText += line) };
    const server = await createServer(config, this.paymentProvider, logStream);
    this.servers.push(server);
    return server.listen({ host: '127.0.0.1', port: 0 });
  }

  async stop() {
    await Promise.all(this.servers.map((server) => server.close()));
    await this.stripe.close();
    await this.schema.drop();
  }

  postBody(path, body, headers = {}) {
    return fetch(this.url + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json; charset=utf-8', ...headers },
      body,
    });
  }

  /** Returns the HTTP status of the response. */
  async sendWebhook(payload, signature = signEvent(payload)) {
    return (await this.postBody('/v1/webhook', payload, { 'Stripe-Signature': signature })).status;
  }

  async readStoredStates() {
    const rows = await this.schema.executeQuery('SELECT state FROM purchases ORDER BY created_at');
    return rows.map((row) => row.state);
  }
}
