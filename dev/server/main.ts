import { parseConfig, serverConfigSchema } from '../../server/src/config';
import { createServer } from '../../server/src/createServer';
import { exitWithError, listenUntilSignal } from '../../server/src/processLifecycle';
import { FakePaymentProvider } from './FakePaymentProvider';
import { registerFakeCheckoutPage } from './registerFakeCheckoutPage';

async function main(): Promise<void> {
  const { HOST, PORT } = parseConfig(serverConfigSchema.omit({ PUBLIC_URL: true }), process.env);
  const config = parseConfig(serverConfigSchema, {
    PUBLIC_URL: `http://${HOST}:${PORT}`,
    ...process.env,
  });
  const paymentProvider = new FakePaymentProvider(config.PUBLIC_URL);
  const server = await createServer(config, paymentProvider);
  registerFakeCheckoutPage(server, paymentProvider);
  await listenUntilSignal(server, config);
}

main().catch(exitWithError);
