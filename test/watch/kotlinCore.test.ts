import { defineSyncTests } from './defineSyncTests';

defineSyncTests({
  buildCommand: ['gradle', '--quiet', '--project-dir', 'watch/wearos/core', 'driverJar'],
  driverCommand: ['java', '-jar', 'watch/wearos/core/build/libs/driver.jar'],
});
