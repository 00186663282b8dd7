import { entitlementSchema, type Entitlement } from '../domain/entitlement/Entitlement';
import type { SecureStorage } from '../services/SecureStorage';

const ENTITLEMENT_KEY = 'entitlement';
const PENDING_TOKEN_KEY = 'pendingPurchaseToken';

export class EntitlementStorageError extends Error {}

function throwStorageError(cause: unknown): never {
  throw new EntitlementStorageError('Secure storage access failed', { cause });
}

/** The purchase entries of the secure store. Every failure is an `EntitlementStorageError`. */
export class EntitlementStorage {
  constructor(private readonly secureStorage: SecureStorage) {}

  readEntitlement(): Promise<Entitlement | null> {
    return this.secureStorage
      .getItem(ENTITLEMENT_KEY)
      .then((json) => (json === null ? null : entitlementSchema.parse(JSON.parse(json))))
      .catch(throwStorageError);
  }

  writeEntitlement(entitlement: Entitlement): Promise<void> {
    return this.secureStorage
      .setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement))
      .catch(throwStorageError);
  }

  readPendingToken(): Promise<string | null> {
    return this.secureStorage.getItem(PENDING_TOKEN_KEY).catch(throwStorageError);
  }

  writePendingToken(purchaseToken: string): Promise<void> {
    return this.secureStorage.setItem(PENDING_TOKEN_KEY, purchaseToken).catch(throwStorageError);
  }

  deletePendingToken(): Promise<void> {
    return this.secureStorage.deleteItem(PENDING_TOKEN_KEY).catch(throwStorageError);
  }
}
