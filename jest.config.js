// A zone with daylight saving, and the same one on every machine.
process.env.TZ = 'Europe/Berlin';

const ES_MODULE_PACKAGES = ['mobx', 'lucide-react-native'];

function createPlatformProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: [
      '<rootDir>/test/support/failOnConsoleOutput.ts',
      '<rootDir>/test/support/reduceRenderOverhead.ts',
    ],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

// Tests that import React Native run under both platform presets; all others run once in Node.
const PLATFORM_TESTS = [
  '<rootDir>/src/**/*.test.tsx',
  '<rootDir>/src/adapters/**/*.test.ts',
  '<rootDir>/test/acceptance/**/*.test.{ts,tsx}',
];

module.exports = {
  // The default leaves one core idle, which on two cores means no parallelism.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,dev,plugins,test/integration}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.ts'],
    },
    createPlatformProject('ios', PLATFORM_TESTS),
    createPlatformProject('android', PLATFORM_TESTS),
  ],
};
