// The browser preview has all of these, so only lint can tell that phones don't.
const message = 'Hermes lacks this on at least one platform.';

const MISSING_INTL = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const MISSING_METHODS = ['formatToParts', 'toSorted'];
const MISSING_GLOBALS = ['crypto', 'structuredClone', 'TextDecoder'];
const PARTIAL_GLOBALS = ['URL', 'URLSearchParams'];

exports.hermesRules = [
  {
    files: ['{KnotyardApp,contract}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({ name, message })),
        ...PARTIAL_GLOBALS.map(name => ({
          name,
          message: 'React Native implements only part of the standard.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Object', property: 'groupBy', message },
        ...MISSING_INTL.map(property => ({
          object: 'Intl',
          property,
          message,
        })),
        ...MISSING_METHODS.map(property => ({ property, message })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message },
      ],
    },
  },
];
