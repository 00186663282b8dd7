import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import { WebhookSignatureError } from '../payments/PaymentProvider';
import type { PurchaseProcessor } from '../PurchaseProcessor';
import { createObjectSchema } from './createObjectSchema';

export const WEBHOOK_PATH = '/v1/webhook';

const messageSchema = createObjectSchema({ message: { type: 'string' } });

const routeOptions: RouteShorthandOptions = {
  bodyLimit: 256 * 1024,
  // The provider sends the events of all buyers from a few IP addresses.
  config: { rateLimit: false },
  schema: { response: { 200: messageSchema, 400: messageSchema } },
};

export function registerWebhookRoute(server: FastifyInstance, processor: PurchaseProcessor): void {
  // The signature covers the raw bytes, so this scope replaces the JSON parser.
  server.register((scope, _options, finishRegistration) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );

    scope.post<{ Body: Buffer }>(WEBHOOK_PATH, routeOptions, async (request, reply) => {
      try {
        await processor.processWebhook({ rawBody: request.body, headers: request.headers });
        return { message: 'Processed' };
      } catch (error) {
        if (!(error instanceof WebhookSignatureError)) throw error;
        request.log.warn(`Webhook rejected: ${error.message}`);
        return reply.code(400).send({ message: error.message });
      }
    });
    finishRegistration();
  });
}
