import { computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Entitlement } from '../domain/entitlement/Entitlement';
import {
  isPendingState,
  type Price,
  type Purchase,
  type PurchaseState,
} from '../domain/entitlement/Purchase';
import { normalizePurchaseToken } from '../domain/entitlement/purchaseToken';
import { hasFeature, type ProFeature, type Tier } from '../domain/entitlement/tierRules';
import type { Services } from '../services/Services';
import { EntitlementStorage, EntitlementStorageError } from './EntitlementStorage';
import { readTimestamp } from './readTimestamp';

export type PurchaseOutcome =
  PurchaseState | 'noToken' | 'unknownToken' | 'storeUnavailable' | 'storageFailed';

type Operation = 'buy' | 'restore';

type EntitlementServices = Pick<
  Services,
  'clock' | 'lifecycle' | 'logError' | 'purchases' | 'secureStorage'
>;

export class EntitlementStore {
  price: Price | null = null;
  activeOperation: Operation | null = null;
  isPaymentProcessing = false;

  private entitlement: Entitlement | null = null;
  private pendingToken: string | null = null;
  private hasReadStorage = false;
  private activeOutcome: Promise<PurchaseOutcome> | null = null;
  private readonly storage: EntitlementStorage;
  private readonly removeLifecycleListener: () => void;

  constructor(private readonly services: EntitlementServices) {
    this.storage = new EntitlementStorage(services.secureStorage);
    makeObservable<this, 'entitlement'>(this, {
      price: observableRef,
      activeOperation: observable,
      isPaymentProcessing: observable,
      entitlement: observableRef,
      tier: computed,
      restoreCode: computed,
    });
    this.removeLifecycleListener = services.lifecycle.addListener((isInForeground) => {
      if (isInForeground && this.activeOperation === null) void this.load();
    });
  }

  get tier(): Tier {
    return this.entitlement?.pro ? 'pro' : 'free';
  }

  get restoreCode(): string | null {
    return this.entitlement?.pro ? this.entitlement.purchaseToken : null;
  }

  hasFeature(feature: ProFeature): boolean {
    return hasFeature(this.tier, feature);
  }

  /** Waits for the secure store only. A pending purchase is verified in the background. */
  async load(): Promise<void> {
    try {
      await this.readStorageOnce();
    } catch (error) {
      this.services.logError('Read entitlement', error);
    }
    this.verifyToken(this.pendingToken).catch((error: unknown) => {
      this.services.logError('Verify pending purchase', error);
    });
  }

  /** Keeps the previous `price` on failure; the checkout page shows the price as well. */
  async loadPrice(): Promise<void> {
    try {
      const { price } = await this.services.purchases.fetchProduct();
      runInAction(() => (this.price = price));
    } catch (error) {
      this.services.logError('Fetch product', error);
    }
  }

  buyPro(): Promise<PurchaseOutcome> {
    return this.runOperation('buy', async () => {
      // An unread entitlement or pending token could otherwise lead to a second payment.
      await this.readStorageOnce();
      if (this.tier === 'pro') return 'purchased';

      const purchase = await this.services.purchases.purchase({
        pendingToken: this.pendingToken,
        savePendingToken: (purchaseToken) => {
          this.pendingToken = purchaseToken;
          return this.storage.writePendingToken(purchaseToken);
        },
      });
      await this.applyPurchase(purchase);
      return purchase.state;
    });
  }

  restoreFromStoredToken(): Promise<PurchaseOutcome> {
    return this.runOperation('restore', async () => {
      await this.readStorageOnce();
      return this.verifyToken(this.restoreCode ?? this.pendingToken);
    });
  }

  restoreFromCode(restoreCode: string): Promise<PurchaseOutcome> {
    return this.runOperation('restore', () =>
      this.verifyToken(normalizePurchaseToken(restoreCode)),
    );
  }

  dispose(): void {
    this.removeLifecycleListener();
  }

  /** After a failure nothing is written, and the next call reads again. */
  private async readStorageOnce(): Promise<void> {
    if (this.hasReadStorage) return;
    const [entitlement, pendingToken] = await Promise.all([
      this.storage.readEntitlement(),
      this.storage.readPendingToken(),
    ]);
    this.hasReadStorage = true;
    this.pendingToken ??= pendingToken;
    runInAction(() => (this.entitlement ??= entitlement));
  }

  /** A call during another operation, as from a double tap, shares that operation's outcome. */
  private runOperation(
    operation: Operation,
    getOutcome: () => Promise<PurchaseOutcome>,
  ): Promise<PurchaseOutcome> {
    if (this.activeOutcome) return this.activeOutcome;
    runInAction(() => (this.activeOperation = operation));
    this.activeOutcome = getOutcome()
      .catch((error: unknown): PurchaseOutcome => {
        this.services.logError(`Purchase operation "${operation}"`, error);
        return error instanceof EntitlementStorageError ? 'storageFailed' : 'storeUnavailable';
      })
      .finally(() => {
        this.activeOutcome = null;
        runInAction(() => (this.activeOperation = null));
      });
    return this.activeOutcome;
  }

  private async verifyToken(purchaseToken: string | null): Promise<PurchaseOutcome> {
    if (!purchaseToken) return 'noToken';
    const purchase = await this.services.purchases.restore(purchaseToken);
    if (purchase === null) return 'unknownToken';
    await this.applyPurchase(purchase);
    return purchase.state;
  }

  private async applyPurchase(purchase: Purchase): Promise<void> {
    const { purchaseToken, state } = purchase;
    if (state === 'purchased' || (state === 'revoked' && purchaseToken === this.restoreCode)) {
      await this.saveEntitlement(purchase);
    }
    // The pending token is deleted last, so the next launch repeats a failed entitlement write.
    if (purchaseToken !== this.pendingToken) return;
    runInAction(() => (this.isPaymentProcessing = state === 'processing'));
    if (!isPendingState(state)) {
      this.pendingToken = null;
      await this.storage.deletePendingToken();
    }
  }

  private async saveEntitlement({ productId, purchaseToken, state }: Purchase): Promise<void> {
    const verifiedAt = readTimestamp(this.services.clock);
    const entitlement = { pro: state === 'purchased', productId, purchaseToken, verifiedAt };
    await this.storage.writeEntitlement(entitlement);
    runInAction(() => (this.entitlement = entitlement));
  }
}
