// Packages that ship only source or ES modules.
const UNCOMPILED = [
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-error-boundary',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testEnvironment: '<rootDir>/test/environment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  // Waiting then costs no time, and a busy machine can't make it run out.
  fakeTimers: {
    enableGlobally: true,
    // React takes hold of these as it loads, and must be able to render by them.
    doNotFake: ['performance', 'queueMicrotask', 'setImmediate'],
  },
};
