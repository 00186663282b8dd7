module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/server/test/*.test.ts'],
  testTimeout: 60_000,
};
