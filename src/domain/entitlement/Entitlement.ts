import { z } from 'zod';

export const entitlementSchema = z.object({
  pro: z.boolean(),
  productId: z.string(),
  purchaseToken: z.string(),
  verifiedAt: z.iso.datetime(),
});

/** The last verified purchase. The device keeps it, so Pro works offline. */
export type Entitlement = z.infer<typeof entitlementSchema>;
