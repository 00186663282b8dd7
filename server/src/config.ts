import { z } from 'zod';

/** Fastify's names for the address ranges that are not public. */
const PRIVATE_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

const requiredStringSchema = z.string({ error: 'is not set' });
const trustedProxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PRIVATE_RANGE_NAMES)],
  'must list IP addresses or CIDR ranges',
);

export const serverConfigSchema = z.object({
  DATABASE_URL: requiredStringSchema,
  PUBLIC_URL: requiredStringSchema
    .pipe(z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }))
    .transform((url) => url.replace(/\/$/, '')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter((entry) => entry !== ''))
    .pipe(z.array(trustedProxySchema))
    .default(PRIVATE_RANGE_NAMES),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number('must be a positive integer')
    .int()
    .positive()
    .default(120),
});

export const stripeConfigSchema = z.object({
  STRIPE_SECRET_KEY: requiredStringSchema,
  STRIPE_WEBHOOK_SECRET: requiredStringSchema,
  STRIPE_PRICE_ID: requiredStringSchema,
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type StripeConfig = z.infer<typeof stripeConfigSchema>;

export class ConfigError extends Error {}

/** Throws a `ConfigError` that names every missing or invalid variable. A blank value is unset. */
export function parseConfig<T>(
  schema: z.ZodType<T>,
  environment: Record<string, string | undefined>,
): T {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
  throw new ConfigError(messages.join('\n'));
}
