import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { HttpPurchaseService } from '../../src/adapters/HttpPurchaseService';
import { STRIPE_CONFIG } from './support/stripeConfig';
import { TemporarySchema } from './support/TemporarySchema';

const ROOT_DIRECTORY = join(__dirname, '../..');
const PRODUCTION_ARGUMENTS = ['--import', 'tsx', 'server/src/main.ts'];
const DEVELOPMENT_ARGUMENTS = ['--import', 'tsx', 'dev/server/main.ts'];
const NPM_START_ARGUMENTS = ['start', '--workspace=server', '--silent', '--no-update-notifier'];

test('the production entry names every missing or invalid variable', () => {
  const { status, stderr } = spawnSync(process.execPath, PRODUCTION_ARGUMENTS, {
    cwd: ROOT_DIRECTORY,
    env: { PUBLIC_URL: 'purchases.invalid', STRIPE_SECRET_KEY: ' ', STRIPE_PRICE_ID: 'price_pro' },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    'DATABASE_URL is not set',
    'PUBLIC_URL must be an http or https URL',
    'STRIPE_SECRET_KEY is not set',
    'STRIPE_WEBHOOK_SECRET is not set',
  ]);
});

describe('with a database', () => {
  let schema;
  let serverProcess;

  beforeEach(async () => {
    schema = new TemporarySchema();
    await schema.create();
  });

  afterEach(async () => {
    serverProcess.kill();
    await schema.drop();
  });

  async function readLogLine() {
    const [logLine] = await once(serverProcess.stdout, 'data');
    return logLine.toString();
  }

  /** Returns the URL from the first log line of the process. */
  async function startServerProcess(command, commandArguments, environment = {}) {
    serverProcess = spawn(command, commandArguments, {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: schema.url,
        HOST: '127.0.0.1',
        PUBLIC_URL: 'https://purchases.invalid',
        PORT: '0',
        ...environment,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    return (await readLogLine()).match(/http:\/\/127\.0\.0\.1:\d+/)[0];
  }

  test('npm start forwards SIGTERM and exits with code 0', async () => {
    const serverUrl = await startServerProcess('npm', NPM_START_ARGUMENTS, STRIPE_CONFIG);
    await fetch(`${serverUrl}/health`);

    serverProcess.kill('SIGTERM');

    expect(await once(serverProcess, 'exit')).toEqual([0, null]);
  });

  test('the production entry finishes an active request after a repeated SIGTERM', async () => {
    const serverUrl = await startServerProcess(
      process.execPath,
      PRODUCTION_ARGUMENTS,
      STRIPE_CONFIG,
    );
    const activeRequest = request(`${serverUrl}/v1/purchases/verify`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(activeRequest, 'continue');
    serverProcess.kill('SIGTERM');
    await readLogLine();

    serverProcess.kill('SIGTERM');
    activeRequest.end('{"purchaseToken":"AAAA-AAAA-AAAA-AAAA-AAAA-AAAA-AAAA"}');

    const [response] = await once(activeRequest, 'response');
    expect(response.statusCode).toBe(200);
  });

  test('the production entry has no fake checkout', async () => {
    const serverUrl = await startServerProcess(
      process.execPath,
      PRODUCTION_ARGUMENTS,
      STRIPE_CONFIG,
    );

    expect((await fetch(`${serverUrl}/fake-checkout/1`)).status).toBe(404);
  });

  test('the development entry sells Pro through its fake checkout', async () => {
    const serverUrl = await startServerProcess(process.execPath, DEVELOPMENT_ARGUMENTS);
    const openCheckout = (url) => fetch(`${serverUrl}${new URL(url).pathname}?state=purchased`);
    const service = new HttpPurchaseService({ serverUrl, fetch, openCheckout });

    const purchase = await service.purchase({ pendingToken: null, savePendingToken: jest.fn() });

    expect(purchase.state).toBe('purchased');
  });
});
