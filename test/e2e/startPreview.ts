import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function findChromium() {
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, 'chromium'));
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('Put chromium on PATH, or set CHROMIUM_PATH to its file');
  return executablePath;
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function startMetro(port) {
  const cliArguments = ['start', '--web', '--localhost', '--port', String(port)];
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: path.resolve(__dirname, '../../dev/preview'),
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1', NODE_ENV: 'development' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    metro.stdout.on('data', (chunk) => String(chunk).includes('Waiting on') && resolve(metro));
    metro.on('exit', (exitCode) => reject(new Error(`expo start exited with code ${exitCode}`)));
  });
}

/** Serves the preview as `npm run dev` does, and launches Chromium. */
export async function startPreview() {
  const executablePath = findChromium();
  const port = await findFreePort();
  const metro = await startMetro(port);
  const browser = await chromium.launch({ executablePath });
  return {
    /** Opens the app with empty storage and a clock that `page.clock` controls. */
    async openPage() {
      const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
      });
      await page.clock.install();
      await page.goto(`http://localhost:${port}/`, { timeout: 200_000 });
      return page;
    },
    async stop() {
      await browser.close();
      metro.kill();
      await once(metro, 'exit');
    },
  };
}
