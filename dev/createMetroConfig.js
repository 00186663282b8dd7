const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** Lets the Expo project in `projectRoot` import from the whole repository. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.resolver.assetExts.push('wasm');
  return config;
}

module.exports = { createMetroConfig };
