import type { FastifyInstance } from 'fastify';
import { RETURN_PAGE_PATH } from '../../server/src/routes/registerReturnPage';
import { WEBHOOK_PATH } from '../../server/src/routes/registerWebhookRoute';
import { PURCHASE_STATES, type PurchaseState } from '../../src/domain/entitlement/Purchase';
import { FAKE_CHECKOUT_PATH, type FakePaymentProvider } from './FakePaymentProvider';

const CHECKOUT_PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fake checkout</title>
<style>
  body { max-width: 24rem; margin: auto; padding: 1rem; font-family: system-ui; }
  button { width: 100%; margin-bottom: 0.5rem; padding: 1rem; font: inherit; }
</style>
<h1>Fake checkout</h1>
<p>No money is taken. Open this address again to settle or refund the payment.</p>
<form>
  <button name="state" value="purchased">Pay</button>
  <button name="state" value="processing">Start a delayed payment</button>
  <button name="state" value="refused">Decline the payment</button>
  <button name="state" value="expired">Expire the checkout</button>
  <button name="state" value="revoked">Refund</button>
  <button formaction="${RETURN_PAGE_PATH}">Cancel</button>
</form>
</html>`;

const schema = {
  querystring: { type: 'object', properties: { state: { enum: PURCHASE_STATES } } },
};

export function registerFakeCheckoutPage(
  server: FastifyInstance,
  paymentProvider: FakePaymentProvider,
): void {
  server.get<{ Params: { checkoutId: string }; Querystring: { state?: PurchaseState } }>(
    `${FAKE_CHECKOUT_PATH}/:checkoutId`,
    { schema },
    async ({ params: { checkoutId }, query: { state } }, reply) => {
      if (state === undefined) return reply.type('text/html; charset=utf-8').send(CHECKOUT_PAGE);

      paymentProvider.setState(checkoutId, state);
      await server.inject({ method: 'POST', url: WEBHOOK_PATH, payload: { checkoutId } });
      return reply.redirect(RETURN_PAGE_PATH);
    },
  );
}
