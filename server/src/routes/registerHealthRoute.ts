import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import type { Pool } from 'pg';
import { createObjectSchema } from './createObjectSchema';

const routeOptions: RouteShorthandOptions = {
  config: { rateLimit: false },
  schema: { response: { 200: createObjectSchema({ status: { type: 'string' } }) } },
};

export function registerHealthRoute(server: FastifyInstance, pool: Pool): void {
  server.get('/health', routeOptions, async () => {
    await pool.query('SELECT 1');
    return { status: 'ok' };
  });
}
