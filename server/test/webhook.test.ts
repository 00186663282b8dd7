import { buildEvent, signEvent } from './support/stripeEvents';
import { TestBackend } from './support/TestBackend';
import { TestPhone } from './support/TestPhone';

let backend;
let session;

beforeEach(async () => {
  backend = await new TestBackend().start();
  const phone = await new TestPhone(backend).launchApp();
  await phone.cancelCheckout();
  session = backend.stripe.latestSession;
});

afterEach(() => backend.stop());

async function sendWebhooksInOrder(events) {
  for (const event of events) expect(await backend.sendWebhook(event)).toBe(200);
}

describe.each([
  ['a payment', 'purchased', () => [session.pay()]],
  ['an expiry', 'expired', () => [session.expire()]],
  ['an unsettled delayed payment', 'processing', () => [session.startDelayedPayment()]],
  [
    'a settled delayed payment',
    'purchased',
    () => [session.startDelayedPayment(), session.settleDelayedPayment()],
  ],
  [
    'a failed delayed payment',
    'refused',
    () => [session.startDelayedPayment(), session.failDelayedPayment()],
  ],
  ['a full refund', 'revoked', () => [session.pay(), session.refund()]],
  ['a partial refund', 'purchased', () => [session.pay(), session.refund({ isPartial: true })]],
  [
    'a refund in two parts',
    'revoked',
    () => [session.pay(), session.refund({ isPartial: true }), session.refund()],
  ],
  ['a lost dispute', 'revoked', () => [session.pay(), session.closeDispute('lost')]],
  ['a won dispute', 'purchased', () => [session.pay(), session.closeDispute('won')]],
  ['a closed inquiry', 'purchased', () => [session.pay(), session.closeDispute('warning_closed')]],
])('%s ends in state %s', (_name, expectedState, createEvents) => {
  test.each([
    ['in order', (events) => events],
    ['in reverse order', (events) => events.reverse()],
    ['twice', (events) => [...events, ...events]],
  ])('when its events arrive %s', async (_order, arrangeEvents) => {
    await sendWebhooksInOrder(arrangeEvents(createEvents()));

    expect(await backend.readStoredStates()).toEqual([expectedState]);
  });
});

test('reinstates the purchase when a lost dispute is later won', async () => {
  await sendWebhooksInOrder([session.pay(), session.closeDispute('lost')]);

  await backend.sendWebhook(session.closeDispute('won'));

  expect(await backend.readStoredStates()).toEqual(['purchased']);
});

test('accepts 30 concurrent duplicates of one event', async () => {
  const event = session.pay();

  const statuses = await Promise.all(Array.from({ length: 30 }, () => backend.sendWebhook(event)));

  expect(statuses).toEqual(Array(30).fill(200));
  expect(await backend.readStoredStates()).toEqual(['purchased']);
});

test('keeps a refund when an earlier Stripe response arrives after it', async () => {
  const deferredResponse = backend.stripe.deferNextResponse();
  const paymentWebhook = backend.sendWebhook(session.pay());
  const sendPaidResponse = await deferredResponse;
  await backend.sendWebhook(session.refund());

  sendPaidResponse();

  expect(await paymentWebhook).toBe(200);
  expect(await backend.readStoredStates()).toEqual(['revoked']);
});

test.each([
  ['another checkout', buildEvent('checkout.session.completed', { id: 'cs_other' })],
  ['another charge', buildEvent('charge.refunded', { refunded: true, payment_intent: 'pi_other' })],
  ['a charge without a payment intent', buildEvent('charge.refunded', { payment_intent: null })],
  ['another object type', buildEvent('customer.created', { description: 'x'.repeat(20_000) })],
])('acknowledges and ignores an event about %s', async (_name, event) => {
  expect(await backend.sendWebhook(event)).toBe(200);
  expect(await backend.readStoredStates()).toEqual(['unpaid']);
});

test.each([
  ['is empty', () => ''],
  ['uses another secret', (event) => signEvent(event, { secret: 'whsec_other' })],
  ['covers another payload', () => signEvent('{}')],
  ['has expired', (event) => signEvent(event, { timestamp: Math.floor(Date.now() / 1000) - 600 })],
])('rejects an event whose signature %s', async (_name, createSignature) => {
  const event = session.pay();

  expect(await backend.sendWebhook(event, createSignature(event))).toBe(400);
  expect(await backend.readStoredStates()).toEqual(['unpaid']);
});

test('rejects a request without a body', async () => {
  const response = await fetch(`${backend.url}/v1/webhook`, { method: 'POST' });

  expect(response.status).toBe(400);
});

test('returns status 500 while Stripe is down, so that the event is sent again', async () => {
  backend.stripe.errorStatus = 500;

  expect(await backend.sendWebhook(session.pay())).toBe(500);
});
