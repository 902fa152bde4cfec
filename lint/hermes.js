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
const MISSING_GLOBALS = ['structuredClone', 'TextDecoder'];

exports.hermesRules = [
  {
    files: ['{KnotyardApp,contract}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({ name, message })),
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
