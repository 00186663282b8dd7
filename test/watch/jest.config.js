module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/watch/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.ts'],
  // One worker for Swift and one for Kotlin. A worker and its driver run in turn.
  maxWorkers: 2,
  verbose: false,
  testTimeout: 900_000,
};
