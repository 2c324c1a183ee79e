import type { SeededRandom } from '../../../dev/demo/SeededRandom.ts';

export const BAD_TEXTS = [
  ...[
    '',
    ' ',
    '\n\n',
    '\0',
    '\ud800',
    '\u202e',
    '\u2028',
    '\u200b',
    'İ',
    'ß',
    'ﷺ',
    '👩‍👩‍👧',
    '٣',
    '½',
    '中文',
  ],
  ...[
    '"',
    "'",
    '\\',
    '%',
    '_',
    '*',
    '**',
    '(',
    '[',
    '{}',
    '$&',
    '=1+1',
    '<b>',
    '../x',
    "' or 1=1 --",
  ],
  ...['__proto__', 'constructor', 'toString', 'null', 'undefined', 'NaN'],
  ...['0', '-1', '1.5', '1,5', '1e999', '0x10', '999', '1000', '9'.repeat(40), '#', '#1001'],
  ...['0000-00-00', '2027-02-30', '9999-12-31', '1:2', 'e30', `e${'\u0301'.repeat(200)}`],
  ...['a'.repeat(1_900), '1 '.repeat(900), ', '.repeat(900)],
];

export const BAD_VALUES = [
  ...[null, true, [], [null], [[]], {}, { length: 1 }],
  ...[0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
  ...BAD_TEXTS,
];

/** Joins a few of `words` and of `BAD_TEXTS`. */
export function generateText(random: SeededRandom, words: string[]) {
  const pickPart = () => random.pickItem(random.pickInteger(0, 2) === 0 ? BAD_TEXTS : words);
  const parts = Array.from({ length: random.pickInteger(1, 5) }, pickPart);
  return parts.join(random.pickItem([' ', ' ', ', ', '\n', '']));
}
