import { z } from 'zod';

const requiredText = z.string({ error: 'is not set' });

export const serverConfigSchema = z.object({
  DATABASE_URL: requiredText,
  PUBLIC_URL: requiredText
    .pipe(z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }))
    .transform((url) => url.replace(/\/$/, '')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUSTED_PROXIES: z.string().default('loopback,linklocal,uniquelocal'),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number('must be a positive integer')
    .int()
    .positive()
    .default(120),
});

export const stripeConfigSchema = z.object({
  STRIPE_SECRET_KEY: requiredText,
  STRIPE_WEBHOOK_SECRET: requiredText,
  STRIPE_PRICE_ID: requiredText,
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
  const messages = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new ConfigError(messages.join('\n'));
}
