import { defineSyncTests } from './defineSyncTests';

const PACKAGE_ARGUMENTS = ['--configuration', 'release', '--package-path', 'watch'];

defineSyncTests({
  buildCommand: ['swift', 'build', ...PACKAGE_ARGUMENTS, '--product', 'WatchDriver'],
  driverCommand: ['swift', 'run', ...PACKAGE_ARGUMENTS, '--skip-build', 'WatchDriver'],
});
