import Constants from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';
import { CHECKOUT_RETURN_URL } from '../domain/entitlement/purchaseApi';
import type { PurchaseService } from '../services/PurchaseService';
import { HttpPurchaseService } from './HttpPurchaseService';

async function openCheckout(checkoutUrl: string): Promise<void> {
  // An ephemeral session shares no cookies with Safari, so iOS omits its sign-in consent alert.
  await openAuthSessionAsync(checkoutUrl, CHECKOUT_RETURN_URL, { preferEphemeralSession: true });
}

export function createDevicePurchaseService(): PurchaseService {
  const serverUrl: unknown = Constants.expoConfig?.extra?.purchaseServerUrl;
  return new HttpPurchaseService({
    serverUrl: typeof serverUrl === 'string' ? serverUrl : null,
    fetch,
    openCheckout,
  });
}
