// Exports the iOS and Android release bundles, and checks their sources and size.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { runExpoTool } from './runExpoTool';

type Platform = 'ios' | 'android';
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const MAX_BYTECODE_BYTES = 5_000_000;
// Source map paths start with a slash and are relative to the repository.
const PRODUCTION_SERVICES_SOURCE = '/src/adapters/createDeviceServices.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\/|\/node_modules\/sql\.js\//;

const outputDirectory = createTemporaryDirectory();

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function checkBundle(platform: Platform): void {
  const { bundle } = (readOutputJson('metadata.json') as ExportMetadata).fileMetadata[platform];
  assert.equal(path.extname(bundle), '.hbc', `${bundle} is not Hermes bytecode`);

  const { sources } = readOutputJson(`${bundle}.map`) as { sources: string[] };
  // This also fails if the path format changes, which would disable FORBIDDEN_SOURCE_PATTERN.
  assert.ok(
    sources.includes(PRODUCTION_SERVICES_SOURCE),
    `The ${platform} source map does not list ${PRODUCTION_SERVICES_SOURCE}`,
  );
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.ok(
    forbiddenSources.length === 0,
    `The ${platform} bundle contains development code: ${forbiddenSources.join(', ')}`,
  );

  const sizeBytes = statSync(path.join(outputDirectory, bundle)).size;
  console.log(`${platform}: ${(sizeBytes / 1_000_000).toFixed(2)} MB of Hermes bytecode`);
  assert.ok(
    sizeBytes < MAX_BYTECODE_BYTES,
    `The ${platform} bytecode (${sizeBytes} bytes) must be under ${MAX_BYTECODE_BYTES} bytes`,
  );
}

runExpoTool(
  'cli',
  [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
  ],
  REPOSITORY_DIRECTORY,
);
checkBundle('ios');
checkBundle('android');
