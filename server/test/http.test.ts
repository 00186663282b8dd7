import { BUYER_EMAIL } from './support/FakeCheckoutSession';
import { TestBackend } from './support/TestBackend';
import { TestPhone } from './support/TestPhone';

let backend;
let phone;

beforeEach(async () => {
  backend = await new TestBackend().start();
  phone = await new TestPhone(backend).launchApp();
});

afterEach(() => backend.stop());

test('reports its health', async () => {
  const response = await fetch(`${backend.url}/health`);

  expect(await response.json()).toEqual({ status: 'ok' });
});

test.each([
  ['de-DE,de;q=0.9', 'Zurück zu Speaker Timer'],
  ['pt-BR', 'Return to Speaker Timer'],
])('links back to the app for Accept-Language %s', async (acceptLanguage, expectedLabel) => {
  const response = await fetch(`${backend.url}/checkout/return`, {
    headers: { 'Accept-Language': acceptLanguage },
  });

  expect(await response.text()).toContain(
    `<a href="speakertimer://checkout-return">${expectedLabel}</a>`,
  );
});

test.each([
  ['no token', 400, '{}'],
  ['a malformed token', 400, '{"purchaseToken":"test-token"}'],
  ['invalid JSON', 400, '{"purchaseToken":'],
  ['more than 1 KB', 413, JSON.stringify({ purchaseToken: 'A'.repeat(1024) })],
])('answers a body that has %s with status %i', async (_name, expectedStatus, body) => {
  const response = await backend.postBody('/v1/purchases/verify', body);

  expect(response.status).toBe(expectedStatus);
});

test('finishes an active request before it closes', async () => {
  const deferredResponse = backend.stripe.deferNextResponse();
  const productResponse = fetch(`${backend.url}/v1/product`);
  const sendPrice = await deferredResponse;

  const closePromise = backend.servers[0].close();
  sendPrice();
  await closePromise;

  expect((await productResponse).status).toBe(200);
});

describe('rate limit', () => {
  async function fetchStatus(url, forwardedFor) {
    return (await fetch(`${url}/v1/product`, { headers: { 'X-Forwarded-For': forwardedFor } }))
      .status;
  }

  test.each([
    ['the same client', 429, '203.0.113.1'],
    ['another client of the same proxy', 200, '203.0.113.2'],
    ['the same client with an extra forwarded address', 429, '203.0.113.9, 203.0.113.1'],
  ])(
    'answers a second request from %s with status %i',
    async (_name, expectedStatus, forwardedFor) => {
      const url = await backend.startInstance({ RATE_LIMIT_PER_MINUTE: '1' });
      await fetchStatus(url, '203.0.113.1');

      expect(await fetchStatus(url, forwardedFor)).toBe(expectedStatus);
    },
  );

  test('ignores X-Forwarded-For from a peer outside TRUSTED_PROXIES', async () => {
    const url = await backend.startInstance({
      RATE_LIMIT_PER_MINUTE: '1',
      TRUSTED_PROXIES: '192.0.2.1',
    });
    await fetchStatus(url, '203.0.113.1');

    expect(await fetchStatus(url, '203.0.113.2')).toBe(429);
  });

  test('does not apply to webhooks', async () => {
    await phone.buyPro();
    backend.url = await backend.startInstance({ RATE_LIMIT_PER_MINUTE: '1' });
    const event = backend.stripe.latestSession.refund();
    await backend.sendWebhook(event);

    expect(await backend.sendWebhook(event)).toBe(200);
  });
});

describe('privacy', () => {
  test('stores neither the token nor the e-mail address', async () => {
    await phone.buyPro((session) => backend.sendWebhook(session.pay()));

    const [row] = await backend.schema.executeQuery('SELECT * FROM purchases');

    const rowText = Object.values(row).join(' ');
    expect(rowText).not.toContain(phone.store.restoreCode);
    expect(rowText).not.toContain(BUYER_EMAIL);
  });

  test('logs a failed request without its token', async () => {
    await phone.buyPro();
    await backend.schema.executeQuery('DROP TABLE purchases');

    await phone.store.restoreFromStoredToken();

    expect(backend.logText).toContain('/v1/purchases/verify');
    expect(backend.logText).not.toContain(phone.store.restoreCode);
  });

  test('logs a rejected webhook without its payload', async () => {
    await phone.buyPro((session) => backend.sendWebhook(session.pay(), 't=1,v1=0'));

    expect(backend.logText).toContain('Webhook rejected');
    expect(backend.logText).not.toContain(BUYER_EMAIL);
  });
});
