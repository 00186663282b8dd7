import { screen } from '@testing-library/react-native';
import { HttpPurchaseService } from '../../src/adapters/HttpPurchaseService';
import { buildTalk } from '../support/builders';
import { relaunchApp, renderApp } from '../support/renderApp';
import { advanceTime, enterText, pressButton, suspendApp } from '../support/userActions';

const FREE_QUOTA = '2 of 2 talks';
const PRO_QUOTA = '2 of 50 talks';
const STORE_UNAVAILABLE = 'Store unavailable, try later';

const talks = [
  buildTalk({ id: 'first', title: 'Merger announcement' }),
  buildTalk({ id: 'second', title: 'Quarterly figures' }),
];

/** `purchases` overrides fields of the fake purchase service. */
function renderWithPurchaseService(purchases = {}, options = {}) {
  const configure = (services) => Object.assign(services.purchases, purchases);
  return renderApp({ talks, configure, ...options });
}

async function openUpgradePrompt(purchases, options) {
  const services = await renderWithPurchaseService(purchases, options);
  await pressButton('New talk');
  return services;
}

async function openPurchaseSettings(purchases, options) {
  const services = await renderWithPurchaseService(purchases, options);
  await pressButton('Settings');
  return services;
}

/** The Talks screen stays mounted below the others, and its quota shows the tier. */
function getQuotaLabel() {
  return screen.getByText(/^2 of \d+ talks$/, { includeHiddenElements: true });
}

async function submitRestoreCode(restoreCode) {
  await pressButton('Restore purchase');
  await enterText('Restore code', restoreCode);
  await pressButton('Restore');
}

describe('upgrade prompt', () => {
  test('shows its reason, what Pro adds and the price', async () => {
    await openUpgradePrompt();

    expect(screen.getByText(/The free version holds 2 talks/)).toBeOnTheScreen();
    expect(screen.getByText(/50 talks of up to 30 sections/)).toBeOnTheScreen();
    expect(screen.getByText('$9.99 once, no subscription')).toBeOnTheScreen();
  });

  test('opens without a price while the store does not respond', async () => {
    await openUpgradePrompt({ connection: 'unresponsive' });

    expect(screen.getByText('One-time purchase, no subscription')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeEnabled();
  });
});

describe('Buy Pro', () => {
  test('raises the talk quota', async () => {
    await openUpgradePrompt();

    await pressButton('Buy Pro');
    await pressButton('Done');

    expect(getQuotaLabel()).toHaveTextContent(PRO_QUOTA);
  });

  test.each([
    ['the upgrade prompt', openUpgradePrompt],
    ['Settings', openPurchaseSettings],
  ])('in %s reports an unreachable store and keeps the tier', async (_name, openScreen) => {
    await openScreen({ connection: 'unreachable' });

    await pressButton(/Buy Pro/);

    expect(screen.getByRole('alert', { name: STORE_UNAVAILABLE })).toBeOnTheScreen();
    expect(getQuotaLabel()).toHaveTextContent(FREE_QUOTA);
  });

  test('reports a refused payment and keeps the tier', async () => {
    await openUpgradePrompt({ purchaseState: 'refused' });

    await pressButton('Buy Pro');

    expect(screen.getByRole('alert', { name: /The payment was declined/ })).toBeOnTheScreen();
    expect(getQuotaLabel()).toHaveTextContent(FREE_QUOTA);
  });

  test('times out after 20 s', async () => {
    await openUpgradePrompt({ connection: 'unresponsive' });
    await pressButton('Buy Pro');

    await advanceTime(19_999);
    expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeBusy();

    await advanceTime(1);
    expect(screen.getByRole('alert', { name: STORE_UNAVAILABLE })).toBeOnTheScreen();
  });

  test('shows no error after a cancelled checkout', async () => {
    await openUpgradePrompt({ purchaseState: 'unpaid' });

    await pressButton('Buy Pro');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeEnabled();
  });

  test('shows a delayed payment as pending until it settles', async () => {
    const services = await openUpgradePrompt({ purchaseState: 'processing' });
    await pressButton('Buy Pro');
    expect(screen.getByText(/Your payment is being processed/)).toBeOnTheScreen();

    services.purchases.purchaseState = 'purchased';
    await suspendApp(services, 3_600_000);

    expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
  });

  test('completes at the next launch when the app was killed during checkout', async () => {
    const services = await openUpgradePrompt({ openCheckout: () => new Promise(() => {}) });
    await pressButton('Buy Pro');

    await relaunchApp(services);

    expect(getQuotaLabel()).toHaveTextContent(PRO_QUOTA);
  });

  test('sends the purchase token and no talk content', async () => {
    const purchaseToken = '01AB-CDEF-GHJK-MNPQ-RSTV-WXYZ-2345';
    const purchase = { productId: 'pro_unlock', purchaseToken, state: 'unpaid' };
    const responseBodies = [
      { productId: 'pro_unlock', price: { amount: 9.99, currency: 'USD' } },
      { purchase, checkoutUrl: 'https://checkout.invalid' },
      { purchase: { ...purchase, state: 'purchased' } },
    ];
    const fetch = jest.fn(async () => ({ ok: true, json: async () => responseBodies.shift() }));
    const purchases = new HttpPurchaseService({
      serverUrl: 'https://store.invalid',
      fetch,
      openCheckout: jest.fn(),
    });
    await renderApp({ talks, configure: (services) => Object.assign(services, { purchases }) });

    await pressButton('New talk');
    await pressButton('Buy Pro');

    const signal = expect.any(AbortSignal);
    const postOptions = { method: 'POST', headers: { 'Content-Type': 'application/json' }, signal };
    expect(fetch.mock.calls).toEqual([
      ['https://store.invalid/v1/product', { signal }],
      ['https://store.invalid/v1/purchases', { ...postOptions, body: '{"pendingToken":null}' }],
      [
        'https://store.invalid/v1/purchases/verify',
        { ...postOptions, body: `{"purchaseToken":"${purchaseToken}"}` },
      ],
    ]);
  });
});

describe('Restore purchase', () => {
  test.each([
    ['TEST-TOKEN', 'the upgrade prompt', openUpgradePrompt],
    [' te st Tok en\n', 'Settings', openPurchaseSettings],
  ])('accepts the code %j in %s', async (restoreCode, _name, openScreen) => {
    await openScreen();

    await submitRestoreCode(restoreCode);

    expect(getQuotaLabel()).toHaveTextContent(PRO_QUOTA);
  });

  test.each([
    ['test-tokem', /No purchase matches this code/],
    [' ', 'Enter your restore code.'],
  ])('rejects the code %j and keeps it in the field', async (restoreCode, expectedError) => {
    await openUpgradePrompt();

    await submitRestoreCode(restoreCode);

    expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
    expect(screen.getByLabelText('Restore code')).toHaveProp('value', restoreCode);
  });

  test('keeps Pro when the store is unreachable', async () => {
    await openPurchaseSettings({ connection: 'unreachable' }, { tier: 'pro' });

    await pressButton('Restore purchase');

    expect(screen.getByRole('alert', { name: STORE_UNAVAILABLE })).toBeOnTheScreen();
    expect(getQuotaLabel()).toHaveTextContent(PRO_QUOTA);
  });
});

test('copies the restore code from Settings', async () => {
  const services = await openPurchaseSettings({}, { tier: 'pro' });

  await pressButton('Copy code');

  expect(services.clipboardText).toBe('test-token');
  expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
});
