module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/e2e'],
  testTimeout: 240_000,
};
