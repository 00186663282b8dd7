import { HttpPurchaseService } from './HttpPurchaseService';

const TOKEN = '01AB-CDEF-GHJK-MNPQ-RSTV-WXYZ-2345';

function createService(overrides) {
  return new HttpPurchaseService({
    serverUrl: 'https://purchases.invalid',
    fetch: jest.fn(),
    openCheckout: jest.fn(),
    ...overrides,
  });
}

function mockFetch(body, status = 200) {
  return jest.fn(async () => new Response(body, { status }));
}

afterEach(() => jest.useRealTimers());

test.each([
  ['a server error', '{"message":"Internal server error"}', 500],
  ["a proxy's 404", 'Not found', 404],
  ["a captive portal's HTML", '<html>Sign in to Wi-Fi</html>', 200],
  ['JSON of another shape', '{"captive":true}', 200],
])('rejects on %s', async (_name, body, status) => {
  const service = createService({ fetch: mockFetch(body, status) });

  await expect(service.restore(TOKEN)).rejects.toThrow();
});

test('rejects when serverUrl is not configured', async () => {
  const service = createService({ serverUrl: null });

  await expect(service.fetchProduct()).rejects.toThrow('serverUrl is not configured');
});

test('accepts a serverUrl with a trailing slash', async () => {
  const fetch = mockFetch('{"purchase":null}');

  await createService({ serverUrl: 'https://purchases.invalid/api/', fetch }).restore(TOKEN);

  expect(fetch.mock.calls[0][0]).toBe('https://purchases.invalid/api/v1/purchases/verify');
});

test.each([
  ['headers', () => new Promise(() => {})],
  ['body', async () => ({ ok: true, json: () => new Promise(() => {}) })],
])('aborts after waiting 20 s for the response %s', async (_name, sendRequest) => {
  jest.useFakeTimers();
  const fetch = jest.fn(sendRequest);
  const request = createService({ fetch }).fetchProduct();

  jest.advanceTimersByTime(20_000);

  await expect(request).rejects.toThrow('timed out after 20000 ms');
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('sends no request for text that is not a token', async () => {
  const fetch = jest.fn();

  expect(await createService({ fetch }).restore('Notes for my talk')).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
});

describe('purchase', () => {
  const purchase = { productId: 'pro_unlock', purchaseToken: TOKEN, state: 'unpaid' };
  const fetch = mockFetch(JSON.stringify({ purchase, checkoutUrl: 'https://checkout.invalid' }));

  test('does not open the checkout when the token cannot be saved', async () => {
    const openCheckout = jest.fn();
    const savePendingToken = jest.fn().mockRejectedValue(new Error('Write failed'));

    const result = createService({ fetch, openCheckout }).purchase({
      pendingToken: null,
      savePendingToken,
    });

    await expect(result).rejects.toThrow('Write failed');
    expect(openCheckout).not.toHaveBeenCalled();
  });

  test('applies no timeout to the time spent in the checkout', async () => {
    jest.useFakeTimers();
    const service = createService({
      fetch,
      openCheckout: () => jest.advanceTimersByTimeAsync(600_000),
    });

    const result = await service.purchase({ pendingToken: null, savePendingToken: jest.fn() });

    expect(result).toEqual(purchase);
  });
});
