const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace packages and the hoisted node_modules are outside this directory.
  watchFolders: [path.resolve(__dirname, '../..')],
});
