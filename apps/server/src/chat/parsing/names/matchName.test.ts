import { expect, test } from 'vitest';
import { formatChangesInShop } from '../../../../test/chatCatalogues.ts';

const NAMES_WITH_NUMBERS = [
  ['Pennello piatto n. 10', 'it'],
  ['Zine Vol. 2', 'en'],
  ['2 for 1 pass', 'en'],
  ['Tea, Earl Grey, 20', 'en'],
  ['1984', 'en'],
  ['Half dozen eggs', 'en'],
  ['Tres Leches', 'es'],
  ['Heft Bd. 2', 'de'],
];

test.each(NAMES_WITH_NUMBERS)('reads no quantity in the name %j', (name, language) => {
  expect(formatChangesInShop(name, language, name)).toBe('');
});

test.each(NAMES_WITH_NUMBERS)('reads the quantity before the name %j', (name, language) => {
  expect(formatChangesInShop(`3 ${name}`, language, name)).toBe(`add 3 ${name}`);
});

test('reads an Italian number sign before a name as its quantity', () => {
  expect(formatChangesInShop('vorrei n. 3 tazze', 'it', 'Tazza blu')).toBe('add 3 Tazza blu');
});

test('asks before reading a word as the start of a longer one', () => {
  expect(formatChangesInShop('a pen sticker', 'en', 'Penguin sticker')).toBe(
    'add 1 Penguin sticker?',
  );
});

test('asks about a counted size that only one name has', () => {
  expect(formatChangesInShop('6 dry\n6 medium', 'en', 'Dry cider', 'Medium cider')).toBe(
    'add 6 Dry cider, add 6 Medium cider?',
  );
});

test('asks when the quantity may be a number of the name', () => {
  expect(formatChangesInShop('4 épices', 'fr', 'Mélange 4 épices')).toBe('add 4 Mélange 4 épices?');
});
