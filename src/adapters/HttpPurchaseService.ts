import { z } from 'zod';
import { PURCHASE_STATES, type Product, type Purchase } from '../domain/entitlement/Purchase';
import { PURCHASE_API_PATHS } from '../domain/entitlement/purchaseApi';
import { TOKEN_PATTERN } from '../domain/entitlement/purchaseToken';
import type { PurchaseRequest, PurchaseService } from '../services/PurchaseService';
import { runWithPurchaseTimeout } from './runWithPurchaseTimeout';

const productSchema = z.object({
  productId: z.string(),
  price: z.object({ amount: z.number(), currency: z.string().regex(/^[A-Z]{3}$/) }),
});
const purchaseSchema = z.object({
  productId: z.string(),
  purchaseToken: z.string().regex(TOKEN_PATTERN),
  state: z.enum(PURCHASE_STATES),
});
const startResponseSchema = z.object({
  purchase: purchaseSchema,
  checkoutUrl: z.string().nullable(),
});
const verifyResponseSchema = z.object({ purchase: purchaseSchema.nullable() });

type Dependencies = {
  /** `null` in a build that has no purchase server. Every request then rejects. */
  serverUrl: string | null;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  /** Resolves when the buyer leaves the page, whether or not they paid. */
  openCheckout: (checkoutUrl: string) => Promise<void>;
};

export class HttpPurchaseService implements PurchaseService {
  constructor(private readonly dependencies: Dependencies) {}

  fetchProduct(): Promise<Product> {
    return this.sendRequest(PURCHASE_API_PATHS.product, {}, productSchema);
  }

  async purchase({ pendingToken, savePendingToken }: PurchaseRequest): Promise<Purchase> {
    const { purchase, checkoutUrl } = await this.postJson(
      PURCHASE_API_PATHS.purchases,
      { pendingToken },
      startResponseSchema,
    );
    if (checkoutUrl === null) return purchase;

    await savePendingToken(purchase.purchaseToken);
    await this.dependencies.openCheckout(checkoutUrl);
    // How the browser closed does not show whether the buyer paid; only the server does.
    return (await this.restore(purchase.purchaseToken)) ?? purchase;
  }

  async restore(purchaseToken: string): Promise<Purchase | null> {
    // Text that is not a token, such as an accidental paste, never leaves the device.
    if (!TOKEN_PATTERN.test(purchaseToken)) return null;
    const { purchase } = await this.postJson(
      PURCHASE_API_PATHS.verify,
      { purchaseToken },
      verifyResponseSchema,
    );
    return purchase;
  }

  private postJson<T>(path: string, body: object, responseSchema: z.ZodType<T>): Promise<T> {
    const options = {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    };
    return this.sendRequest(path, options, responseSchema);
  }

  private async sendRequest<T>(
    path: string,
    options: RequestInit,
    responseSchema: z.ZodType<T>,
  ): Promise<T> {
    const { serverUrl, fetch } = this.dependencies;
    if (!serverUrl) throw new Error('serverUrl is not configured');

    return runWithPurchaseTimeout(async (signal) => {
      const response = await fetch(serverUrl.replace(/\/$/, '') + path, { ...options, signal });
      if (!response.ok) throw new Error(`${path} returned HTTP status ${response.status}`);
      return responseSchema.parse(await response.json());
    });
  }
}
