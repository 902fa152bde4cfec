const runtime = require('@babel/runtime/package.json');

module.exports = {
  // Sets `__esModule` by assignment, not by a call in each of 2,000 modules.
  assumptions: { enumerableModuleMeta: true },
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Given the runtime's version, Babel imports helpers it would inline.
        enableBabelRuntime: runtime.version,
        // Hermes V1 supports class syntax, but the CLI's default profile
        // still targets legacy Hermes.
        unstable_transformProfile: 'hermes-stable',
      },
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
