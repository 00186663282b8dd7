import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeSecureStorage } from '../../../dev/fakes/FakeSecureStorage';
import { HttpPurchaseService } from '../../../src/adapters/HttpPurchaseService';
import { EntitlementStore } from '../../../src/stores/EntitlementStore';

/** The app's real store and HTTP adapter, connected to `backend`. */
export class TestPhone {
  store;
  isOnline = true;
  private onCheckout;
  private secureStorage = new FakeSecureStorage();

  constructor(private backend) {}

  /** Replaces `store`. Only the secure storage survives, as it does when the app is killed. */
  async launchApp() {
    const purchases = new HttpPurchaseService({
      serverUrl: this.backend.url,
      fetch: (url, options) =>
        this.isOnline
          ? fetch(url, options)
          : Promise.reject(new TypeError('Network request failed')),
      openCheckout: async (checkoutUrl) =>
        this.onCheckout(this.backend.stripe.sessions.find(({ url }) => url === checkoutUrl)),
    });
    this.store = new EntitlementStore({
      purchases,
      secureStorage: this.secureStorage,
      clock: new FakeClock(),
      lifecycle: new FakeAppLifecycle(),
      logError: jest.fn(),
    });
    await this.store.load();
    return this;
  }

  /** `onCheckout` receives the fake Stripe session and acts as the buyer. */
  buyPro(onCheckout = (session) => session.pay()) {
    this.onCheckout = onCheckout;
    return this.store.buyPro();
  }

  cancelCheckout() {
    return this.buyPro(() => {});
  }

  payAndLoseConnection() {
    return this.buyPro((session) => {
      session.pay();
      this.isOnline = false;
    }).finally(() => (this.isOnline = true));
  }
}
