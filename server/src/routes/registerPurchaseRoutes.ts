import type { FastifyInstance } from 'fastify';
import { PURCHASE_STATES } from '../../../src/domain/entitlement/Purchase';
import { PURCHASE_API_PATHS } from '../../../src/domain/entitlement/purchaseApi';
import { TOKEN_PATTERN } from '../../../src/domain/entitlement/purchaseToken';
import type { PurchaseProcessor } from '../PurchaseProcessor';
import { createObjectSchema } from './createObjectSchema';

const tokenSchema = { type: 'string', pattern: TOKEN_PATTERN.source };
const purchaseSchema = createObjectSchema({
  productId: { type: 'string' },
  purchaseToken: tokenSchema,
  state: { type: 'string', enum: PURCHASE_STATES },
});

const productRouteSchema = {
  response: {
    200: createObjectSchema({
      productId: { type: 'string' },
      price: createObjectSchema({ amount: { type: 'number' }, currency: { type: 'string' } }),
    }),
  },
};

const startRouteSchema = {
  body: createObjectSchema({ pendingToken: { ...tokenSchema, nullable: true } }),
  response: {
    200: createObjectSchema({
      purchase: purchaseSchema,
      checkoutUrl: { type: 'string', nullable: true },
    }),
  },
};

const verifyRouteSchema = {
  body: createObjectSchema({ purchaseToken: tokenSchema }),
  response: { 200: createObjectSchema({ purchase: { ...purchaseSchema, nullable: true } }) },
};

export function registerPurchaseRoutes(
  server: FastifyInstance,
  processor: PurchaseProcessor,
): void {
  server.get(PURCHASE_API_PATHS.product, { schema: productRouteSchema }, () =>
    processor.fetchProduct(),
  );

  server.post<{ Body: { pendingToken: string | null } }>(
    PURCHASE_API_PATHS.purchases,
    { schema: startRouteSchema },
    (request) => processor.startPurchase(request.body.pendingToken),
  );

  // An unknown token gets status 200, because the app could not tell a 404 from a proxy's.
  server.post<{ Body: { purchaseToken: string } }>(
    PURCHASE_API_PATHS.verify,
    { schema: verifyRouteSchema },
    async (request) => {
      const attempt = await processor.findAttempt(request.body.purchaseToken);
      return { purchase: attempt?.purchase ?? null };
    },
  );
}
