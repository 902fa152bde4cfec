const reactNative = require('@react-native/eslint-config/flat');
const { hermesRules } = require('./lint/hermes');
const { importRules } = require('./lint/imports');

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/test/**', 'e2e/**'];

module.exports = [
  { ignores: ['**/dist/', 'KnotyardApp/{android,ios}/', 'e2e/results/'] },
  ...reactNative,
  {
    languageOptions: { parserOptions: { requireConfigFile: false } },
    rules: {
      curly: 'error',
      // `void promise` marks a promise that is knowingly not awaited.
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['KnotyardApp/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'react-native/no-color-literals': 'error',
      // Every string that a person reads goes through i18next.
      'react/jsx-no-literals': 'error',
    },
  },
  {
    // The server's views have no hooks, and `use…` means other things there.
    files: ['server/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  ...[...hermesRules, ...importRules].map(rules => ({
    ...rules,
    ignores: TESTS,
  })),
];
