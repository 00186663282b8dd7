import { parseConfig, serverConfigSchema, stripeConfigSchema } from './config';
import { createServer } from './createServer';
import { StripePaymentProvider } from './payments/StripePaymentProvider';
import { exitWithError, listenUntilSignal } from './processLifecycle';

async function main(): Promise<void> {
  const config = parseConfig(serverConfigSchema.extend(stripeConfigSchema.shape), process.env);
  const server = await createServer(config, new StripePaymentProvider(config));
  await listenUntilSignal(server, config);
}

main().catch(exitWithError);
