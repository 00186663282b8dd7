import type { FastifyInstance } from 'fastify';
import { ConfigError, type ServerConfig } from './config';

export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}

/** On SIGINT or SIGTERM, `server` finishes its active requests and then closes. */
export async function listenUntilSignal(
  server: FastifyInstance,
  config: ServerConfig,
): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm forwards a signal that its process group also gets, so the listener must stay registered.
    process.on(signal, () => {
      server.log.info(`Received ${signal}; closing`);
      server.close().catch(exitWithError);
    });
  }
  await server.listen({ host: config.HOST, port: config.PORT });
}
