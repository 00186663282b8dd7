import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakePurchaseService } from '../../dev/fakes/FakePurchaseService';
import { FakeSecureStorage } from '../../dev/fakes/FakeSecureStorage';
import { storeProEntitlement } from '../../dev/fakes/storeProEntitlement';
import { EntitlementStore } from '../../src/stores/EntitlementStore';

let services;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-03-01T10:00:00Z') });
  services = {
    clock: new FakeClock(),
    lifecycle: new FakeAppLifecycle(),
    logError: jest.fn(),
    purchases: new FakePurchaseService(),
    secureStorage: new FakeSecureStorage(),
  };
});

afterEach(() => jest.useRealTimers());

async function loadStore() {
  const store = new EntitlementStore(services);
  await store.load();
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function loadProStore() {
  await storeProEntitlement(services.secureStorage);
  return loadStore();
}

async function returnToForeground() {
  services.lifecycle.setInForeground(true);
  await jest.advanceTimersByTimeAsync(0);
}

async function startDelayedPayment() {
  const store = await loadStore();
  services.purchases.purchaseState = 'processing';
  await store.buyPro();
  return store;
}

test('stores the verified entitlement after a purchase', async () => {
  const store = await loadStore();

  await store.buyPro();

  expect(JSON.parse(await services.secureStorage.getItem('entitlement'))).toEqual({
    pro: true,
    productId: 'pro_unlock',
    purchaseToken: 'test-token',
    verifiedAt: '2027-03-01T10:00:00.000Z',
  });
});

test('sends no request at launch after a completed purchase', async () => {
  await (await loadStore()).buyPro();
  const restore = jest.spyOn(services.purchases, 'restore');

  const store = await loadStore();

  expect(store.hasFeature('smartFit')).toBe(true);
  expect(restore).not.toHaveBeenCalled();
});

test('opens one checkout for two concurrent buyPro calls', async () => {
  const store = await loadStore();
  services.purchases.openCheckout = jest.fn();

  await Promise.all([store.buyPro(), store.buyPro()]);

  expect(services.purchases.openCheckout).toHaveBeenCalledTimes(1);
});

test('removes Pro permanently when its token is revoked', async () => {
  const store = await loadProStore();
  services.purchases.purchaseState = 'revoked';

  await store.restoreFromStoredToken();

  expect((await loadStore()).tier).toBe('free');
});

test('keeps Pro when another token is revoked', async () => {
  const store = await loadProStore();
  jest
    .spyOn(services.purchases, 'restore')
    .mockResolvedValue({ productId: 'pro_unlock', purchaseToken: 'other', state: 'revoked' });

  expect(await store.restoreFromCode('other')).toBe('revoked');
  expect(store.tier).toBe('pro');
});

describe('pending purchase', () => {
  test('load resolves while the verification has no response', async () => {
    await startDelayedPayment();
    services.purchases.connection = 'unresponsive';

    expect((await loadStore()).tier).toBe('free');
  });

  test('is verified when the app returns to the foreground', async () => {
    const store = await startDelayedPayment();
    services.purchases.purchaseState = 'purchased';

    await returnToForeground();

    expect(store).toMatchObject({ tier: 'pro', isPaymentProcessing: false });
  });

  test('is not verified after dispose', async () => {
    const store = await startDelayedPayment();
    services.purchases.purchaseState = 'purchased';

    store.dispose();
    await returnToForeground();

    expect(store.tier).toBe('free');
  });

  test.each([
    ['unpaid', 'test-token'],
    ['expired', null],
    ['refused', null],
  ])('in state %s leaves the stored token as %s', async (state, expectedToken) => {
    await startDelayedPayment();
    services.purchases.purchaseState = state;

    await returnToForeground();

    expect(await services.secureStorage.getItem('pendingPurchaseToken')).toBe(expectedToken);
  });
});

describe('secure storage failure', () => {
  test('reads Pro at the next foreground event after a failed read', async () => {
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
    const store = await loadProStore();

    await returnToForeground();

    expect(store.tier).toBe('pro');
  });

  test('opens no checkout while the entitlement is unreadable', async () => {
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('Locked'));
    services.purchases.openCheckout = jest.fn();
    const store = await loadProStore();

    expect(await store.buyPro()).toBe('storageFailed');
    expect(services.purchases.openCheckout).not.toHaveBeenCalled();
  });

  test('a restore code replaces a corrupt entitlement', async () => {
    await services.secureStorage.setItem('entitlement', '{"pro":');
    const store = await loadStore();

    await store.restoreFromCode('test-token');

    expect((await loadStore()).tier).toBe('pro');
  });

  test('grants Pro at the next launch after the entitlement write failed', async () => {
    const setItem = jest.spyOn(services.secureStorage, 'setItem');
    services.purchases.openCheckout = async () => setItem.mockRejectedValueOnce(new Error('Full'));
    const store = await loadStore();

    expect(await store.buyPro()).toBe('storageFailed');
    expect((await loadStore()).tier).toBe('pro');
  });
});
