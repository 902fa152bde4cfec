const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The contract and the hoisted node_modules lie outside the app's folder.
  watchFolders: [path.resolve(__dirname, '..')],
});
