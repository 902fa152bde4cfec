module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Loads only the Paper components that are imported.
    'react-native-paper/babel',
    'react-native-worklets/plugin',
  ],
};
