const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../KnotyardApp/metro.config');

// Serves from the repository's root, so a debug build can ask for dev/app/phone.
module.exports = mergeConfig(appConfig, {
  server: { unstable_serverRoot: path.resolve(__dirname, '..') },
});
