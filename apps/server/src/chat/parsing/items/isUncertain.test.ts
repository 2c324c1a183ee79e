import { expect, test } from 'vitest';
import { formatChangesInShop } from '../../../../test/chatCatalogues.ts';

test.each([
  ['2 mugs? I only wanted 1', 'Mug', 'en'],
  ['2 mugs? really?', 'Mug', 'en'],
  ['do you want 2 mugs', 'Mug', 'en'],
  ['at least 3 mugs', 'Mug', 'en'],
  ['I’ll order 2 mugs when I get paid', 'Mug', 'en'],
  ['2 tazas, es broma', 'Taza', 'es'],
  ['je voulais 2 tasses mais c’est trop cher', 'Tasse', 'fr'],
  ['Möchten Sie 2 Tassen?', 'Tasse', 'de'],
  ['volevo 2 tazze ma costano troppo', 'Tazza', 'it'],
  ['vou fazer um bolo', 'Bolo', 'pt-BR'],
])('asks about %j, which may be no order', (text, name, language) => {
  expect(formatChangesInShop(text, language, name)).toContain('?');
});
