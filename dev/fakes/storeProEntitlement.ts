import { PRO_PRODUCT_ID } from '../../src/domain/entitlement/Purchase';
import type { SecureStorage } from '../../src/services/SecureStorage';
import { EntitlementStorage } from '../../src/stores/EntitlementStorage';
import { FAKE_PURCHASE_TOKEN } from './FakePurchaseService';

/** Call before the app loads, so that it starts on Pro. */
export function storeProEntitlement(secureStorage: SecureStorage): Promise<void> {
  return new EntitlementStorage(secureStorage).writeEntitlement({
    pro: true,
    productId: PRO_PRODUCT_ID,
    purchaseToken: FAKE_PURCHASE_TOKEN,
    verifiedAt: '2027-01-01T00:00:00.000Z',
  });
}
