// Generates both native projects from a temporary copy of their inputs, and checks the result.
// Prebuild also writes into watch/watchos, so it never runs in the working tree.
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { checkAndroidProject } from './prebuild/checkAndroidProject';
import { checkIosProject } from './prebuild/checkIosProject';
import { runExpoTool } from './runExpoTool';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const INPUT_PATHS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'watch/watchos',
];

function copyProject(): string {
  const projectDirectory = createTemporaryDirectory();
  for (const inputPath of INPUT_PATHS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, inputPath), path.join(projectDirectory, inputPath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  return projectDirectory;
}

async function checkPrebuild(): Promise<void> {
  const projectDirectory = copyProject();
  runExpoTool('cli', ['prebuild', '--no-install'], projectDirectory);
  checkIosProject(projectDirectory);
  await checkAndroidProject(projectDirectory);
  console.log('The generated iOS and Android projects pass all checks.');
}

checkPrebuild().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
