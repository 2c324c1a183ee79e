import { TEST_FILES } from './testFiles.js';

const message = 'Hermes, the phone’s JavaScript engine, lacks this API on at least one platform.';

const MISSING_GLOBALS = ['Buffer', 'process', 'window', 'document', 'localStorage', 'Iterator'];
const MISSING_METHODS = [
  'toSorted',
  'fromAsync',
  'fromBase64',
  'toBase64',
  'formatToParts',
  'subtle',
];
const MISSING_INTL_MEMBERS = [
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
  'supportedValuesOf',
];
// These Luxon members call the missing Intl members.
const UNSUPPORTED_LUXON_METHODS = ['toRelative', 'toRelativeCalendar', 'toHuman'];

export const hermesRestrictions = {
  files: ['apps/mobile/src/**', 'packages/core/src/**', 'packages/shop-client/src/**'],
  ignores: [...TEST_FILES, 'packages/shop-client/src/node/**'],
  rules: {
    'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...[...MISSING_METHODS, ...UNSUPPORTED_LUXON_METHODS].map((property) => ({
        property,
        message,
      })),
      ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property, message })),
    ],
    'no-restricted-syntax': [
      'error',
      { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message },
      {
        selector: 'ImportExpression[source.value=/^[^.]/]',
        message:
          'A debug build cannot load a lazy bundle from outside apps/mobile. Call import() on a local module that imports the package.',
      },
    ],
  },
};
