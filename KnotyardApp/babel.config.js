const runtime = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Told its version, Babel imports helpers that it would copy into each file.
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: runtime.version },
    ],
  ],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Loads only the Paper components that are imported.
    'react-native-paper/babel',
    'react-native-worklets/plugin',
  ],
};
