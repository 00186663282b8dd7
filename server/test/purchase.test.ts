import { when } from 'mobx';
import { TestBackend } from './support/TestBackend';
import { TestPhone } from './support/TestPhone';

let backend;
let phone;

beforeEach(async () => {
  backend = await new TestBackend().start();
  phone = await new TestPhone(backend).launchApp();
});

afterEach(() => backend.stop());

describe('price', () => {
  test.each([
    [999, 'usd', { amount: 9.99, currency: 'USD' }],
    [1500, 'jpy', { amount: 1500, currency: 'JPY' }],
    [150_000, 'isk', { amount: 1500, currency: 'ISK' }],
    [3250, 'kwd', { amount: 3.25, currency: 'KWD' }],
  ])('converts the Stripe amount %i %s', async (unitAmount, currency, expectedPrice) => {
    Object.assign(backend.stripe.price, { unit_amount: unitAmount, currency });

    await phone.store.loadPrice();

    expect(phone.store.price).toEqual(expectedPrice);
  });

  test('logs a recurring price as a configuration error', async () => {
    backend.stripe.price.type = 'recurring';

    await phone.store.loadPrice();

    expect(phone.store.price).toBeNull();
    expect(backend.logText).toContain('STRIPE_PRICE_ID (price_pro) must be a one-time price');
  });
});

describe('buy', () => {
  test('grants Pro after a payment, before any webhook arrives', async () => {
    expect(await phone.buyPro()).toBe('purchased');
    expect(phone.store.tier).toBe('pro');
    expect(await backend.readStoredStates()).toEqual(['purchased']);
  });

  test('sends Stripe the configured price and no token', async () => {
    await phone.buyPro();

    expect(backend.stripe.latestSession.parameters).toEqual({
      mode: 'payment',
      'line_items[0][price]': 'price_pro',
      'line_items[0][quantity]': '1',
      origin_context: 'mobile_app',
      success_url: 'https://purchases.invalid/checkout/return',
      cancel_url: 'https://purchases.invalid/checkout/return',
    });
  });

  test('keeps the free tier when the buyer cancels', async () => {
    expect(await phone.cancelCheckout()).toBe('unpaid');
    expect(phone.store.tier).toBe('free');
  });

  test('reopens the same checkout after a cancellation', async () => {
    await phone.cancelCheckout();

    expect(await phone.buyPro()).toBe('purchased');
    expect(backend.stripe.sessions).toHaveLength(1);
  });

  test('opens a new checkout once the previous one has expired', async () => {
    await phone.cancelCheckout();
    backend.stripe.latestSession.expire();

    await phone.buyPro();

    expect(await backend.readStoredStates()).toEqual(['expired', 'purchased']);
  });

  test('grants Pro at the next launch when the connection dropped after the payment', async () => {
    expect(await phone.payAndLoseConnection()).toBe('storeUnavailable');

    await phone.launchApp();

    await expect(when(() => phone.store.tier === 'pro')).resolves.toBeUndefined();
  });

  test('grants Pro at the next launch when the app was killed during checkout', async () => {
    const session = await new Promise((resolve) => {
      void phone.buyPro((openSession) => new Promise(() => resolve(openSession)));
    });
    session.pay();

    await phone.launchApp();

    await expect(when(() => phone.store.tier === 'pro')).resolves.toBeUndefined();
  });

  test('opens no second checkout for a buyer who has already paid', async () => {
    await phone.payAndLoseConnection();
    const onCheckout = jest.fn();

    expect(await phone.buyPro(onCheckout)).toBe('purchased');
    expect(onCheckout).not.toHaveBeenCalled();
  });

  test('opens no second checkout while a delayed payment is processing', async () => {
    await phone.buyPro((session) => session.startDelayedPayment());
    const onCheckout = jest.fn();

    expect(await phone.buyPro(onCheckout)).toBe('processing');
    expect(onCheckout).not.toHaveBeenCalled();
  });

  test('opens a new checkout after a delayed payment has failed', async () => {
    await phone.buyPro((session) => session.startDelayedPayment());
    backend.stripe.latestSession.failDelayedPayment();

    await phone.buyPro();

    expect(await backend.readStoredStates()).toEqual(['refused', 'purchased']);
  });

  test.each([401, 429, 500])('stores no record when Stripe returns status %i', async (status) => {
    backend.stripe.errorStatus = status;

    expect(await phone.buyPro()).toBe('storeUnavailable');
    expect(await backend.readStoredStates()).toEqual([]);
    expect(backend.logText).toContain(`Stripe error ${status}`);
  });
});

describe('restore', () => {
  let newPhone;

  beforeEach(async () => {
    newPhone = await new TestPhone(backend).launchApp();
  });

  test('accepts the restore code on a new phone in lower case with spaces', async () => {
    await phone.buyPro();

    await newPhone.store.restoreFromCode(
      phone.store.restoreCode.toLowerCase().replaceAll('-', ' '),
    );

    expect(newPhone.store.restoreCode).toBe(phone.store.restoreCode);
  });

  test('works on another instance while Stripe is down', async () => {
    await phone.buyPro();
    backend.stripe.errorStatus = 500;
    backend.url = await backend.startInstance();
    await newPhone.launchApp();

    expect(await newPhone.store.restoreFromCode(phone.store.restoreCode)).toBe('purchased');
  });

  test('rejects a token that was never issued', async () => {
    expect(await newPhone.store.restoreFromCode('A'.repeat(28))).toBe('unknownToken');
  });

  test('does not grant Pro for an unpaid token', async () => {
    const response = await backend.postBody('/v1/purchases', '{"pendingToken":null}');
    const { purchase } = await response.json();

    expect(await newPhone.store.restoreFromCode(purchase.purchaseToken)).toBe('unpaid');
    expect(newPhone.store.tier).toBe('free');
  });

  test('removes Pro after a full refund', async () => {
    await phone.buyPro();
    await backend.sendWebhook(backend.stripe.latestSession.refund());

    expect(await phone.store.restoreFromStoredToken()).toBe('revoked');
    expect(phone.store.tier).toBe('free');
  });

  test('keeps Pro when the server has lost the record', async () => {
    await phone.buyPro();
    await backend.schema.executeQuery('DELETE FROM purchases');

    expect(await phone.store.restoreFromStoredToken()).toBe('unknownToken');
    expect(phone.store.tier).toBe('pro');
  });
});
