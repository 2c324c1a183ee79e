import { expect, test } from 'vitest';
import { formatChangesInShop } from '../../../../test/chatCatalogues.ts';

const JAM_NAMES = {
  en: ['Fig jam', 'Plum jam', 'Cherry jam'],
  es: ['Mermelada de higo', 'Mermelada de fresa', 'Mermelada de cereza'],
  fr: ['Confiture de figue', 'Confiture de fraise', 'Confiture de cerise'],
  de: ['Feigenmarmelade', 'Erdbeermarmelade', 'Kirschmarmelade'],
  it: ['Marmellata di fragola', 'Marmellata di fico', 'Marmellata di pera'],
  'pt-BR': ['Geleia de figo', 'Geleia de morango', 'Geleia de cereja'],
};

test.each([
  ['2 fig', 'en'],
  ['2 jars of fig', 'en'],
  ['2 tarros de higo', 'es'],
  ['2 pots de figue', 'fr'],
  ['2 Gläser Feige', 'de'],
  ['2 vasetti di fragola', 'it'],
  ['2 potes de figo', 'pt-BR'],
])('reads %j as a flavour among several jams', (text, language) => {
  const names = JAM_NAMES[language];
  expect(formatChangesInShop(text, language, ...names)).toBe(`add 2 ${names[0]}`);
});

test.each([
  ['6 figs', 'en'],
  ['6 higos', 'es'],
  ['une barquette de fraise', 'fr'],
  ['6 Feigen', 'de'],
  ['6 fragole', 'it'],
  ['uma bandeja de morango', 'pt-BR'],
])('asks whether %j means the jam, because it counts fruit', (text, language) => {
  expect(formatChangesInShop(text, language, ...JAM_NAMES[language])).toMatch(/\?$/);
});

test('does not read the purpose of an accessory as its variety', () => {
  expect(formatChangesInShop('a pencil', 'en', 'Pencil case', 'Phone case', 'Laptop case')).toBe(
    'add 1 Pencil case?',
  );
});
