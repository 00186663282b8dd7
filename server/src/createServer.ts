import { fastifyRateLimit } from '@fastify/rate-limit';
import {
  fastify,
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import type { ServerConfig } from './config';
import { createPool } from './database/createPool';
import { migrateDatabase } from './database/migrateDatabase';
import { PurchaseRepository } from './database/PurchaseRepository';
import type { PaymentProvider } from './payments/PaymentProvider';
import { PurchaseProcessor } from './PurchaseProcessor';
import { registerHealthRoute } from './routes/registerHealthRoute';
import { registerPurchaseRoutes } from './routes/registerPurchaseRoutes';
import { registerReturnPage, RETURN_PAGE_PATH } from './routes/registerReturnPage';
import { registerWebhookRoute } from './routes/registerWebhookRoute';

const BODY_LIMIT_BYTES = 1024;
const REQUEST_TIMEOUT_MS = 20_000;

function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message });
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  return reply.code(500).send({ message: 'Internal server error' });
}

/** Migrates the database and returns a server that is not yet listening. */
export async function createServer(
  config: ServerConfig,
  paymentProvider: PaymentProvider,
  logStream?: { write: (line: string) => void },
): Promise<FastifyInstance> {
  await migrateDatabase(config.DATABASE_URL);

  const server = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    logger: { stream: logStream },
    // An access log would record the IP addresses of buyers.
    logController: new LogController({ disableRequestLogging: true }),
  });
  server.setErrorHandler(handleError);
  server.addHook('preClose', (done) => {
    // A connection that is active at close would otherwise stay open for the 72 s keep-alive.
    server.server.keepAliveTimeout = 1;
    done();
  });
  await server.register(fastifyRateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
  });

  const pool = createPool(config.DATABASE_URL);
  pool.on('error', (error) => server.log.warn(`Idle database connection lost: ${error.message}`));
  server.addHook('onClose', () => pool.end());

  const processor = new PurchaseProcessor(
    new PurchaseRepository(pool),
    paymentProvider,
    config.PUBLIC_URL + RETURN_PAGE_PATH,
  );
  registerPurchaseRoutes(server, processor);
  registerWebhookRoute(server, processor);
  registerReturnPage(server);
  registerHealthRoute(server, pool);
  return server;
}
