import { expect, test } from 'vitest';
import { formatChangesInShop } from '../../../../test/chatCatalogues.ts';

test.each([
  ['2 jars of honey', 'Honey lip balm, 10 g', 'en'],
  ['2 honey', 'Honey lip balm, 10 g', 'es'],
  ['2 oat milk', 'Oat milk soap', 'en'],
  ['2 lemons', 'Lemon verbena tea, 40 g', 'en'],
  ['2 tarros de miel', 'Jabón de miel', 'es'],
  ['2 pots de miel', 'Savon au miel', 'fr'],
  ['2 Gläser Honig', 'Honigseife', 'de'],
  ['2 vasetti di miele', 'Sapone al miele', 'it'],
  ['2 potes de mel', 'Sabonete de mel', 'pt-BR'],
])('asks before reading %j as %j, of which it is an ingredient', (text, name, language) => {
  expect(formatChangesInShop(text, language, name)).toBe(`add 2 ${name}?`);
});

test.each([
  ['2 jars of honey', 'Wildflower honey, 250 g', 'en'],
  ['2 honey balms', 'Honey lip balm, 10 g', 'en'],
  ['2 lavender', 'Lavender oil, 10 ml', 'en'],
  ['2 rosehip', 'Rosehip face oil, 30 ml', 'en'],
  ['2 tarros de miel', 'Miel de flores', 'es'],
  ['2 Gläser Honig', 'Blütenhonig 250 g', 'de'],
])('reads %j as %j without asking', (text, name, language) => {
  expect(formatChangesInShop(text, language, name)).toBe(`add 2 ${name}`);
});

test.each([
  ['12 macarons', 'Box of 6 macarons', 'en'],
  ['6 eggs', 'Eggs, 6 pack', 'en'],
  ['a pair of mugs', 'Blue mug', 'en'],
  ['un par de calcetines', 'Calcetines de lana', 'es'],
])('asks whether %j counts the pieces of %j', (text, name, language) => {
  expect(formatChangesInShop(text, language, name)).toMatch(/\?$/);
});

test('does not read extra large as large', () => {
  expect(formatChangesInShop('an extra large hoodie', 'en', 'Hoodie L', 'Hoodie XL')).toBe(
    'add 1 Hoodie XL',
  );
});

test.each([
  ['2 figs', 'Fiddle leaf fig', 'en'],
  ['a guitar', 'Guitar strings', 'en'],
  ['2 bacon rolls', 'Smoked bacon', 'en'],
  ['2 water tanks', 'Spring water', 'en'],
  ['a collar for my cat', 'Dog collar', 'en'],
  ['trail shoes 45', 'Trail shoes 42', 'en'],
  ['hooks size 8', 'Hooks size 16', 'en'],
  ['a pine candle', 'Pineapple candle', 'en'],
  ['a piece of lemon cake', 'Lemon cake', 'en'],
  ['2 pilas AA', 'Pilas AAA', 'es'],
  ['pennello 10', 'Pennello n. 6', 'it'],
  ['1 parmigiano 36 mesi', 'Parmigiano 24 mesi', 'it'],
  ['5 sabão em barra', 'Sabão líquido', 'pt-BR'],
  ['2 aguas con gas', 'Agua sin gas', 'es'],
  ['un queso fresco', 'Queso curado', 'es'],
  ['2 empanadas de queso', 'Empanada de carne', 'es'],
  ['einen Lenker in schwarz', 'Lenkerband schwarz', 'de'],
])('asks before reading %j as the different product %j', (text, name, language) => {
  expect(formatChangesInShop(text, language, name)).toMatch(/\?$/);
});

test.each([
  ['2 honey', 'en', ['Wildflower honey', 'Honey soap']],
  ['2 chocolates', 'es', ['Tableta de chocolate negro']],
  ['2 savons', 'fr', ['Savon lavande', 'Porte-savon']],
  ['deux douzaines d’huîtres n°3', 'fr', ['Huîtres n°3 (douzaine)']],
  ['due 4 stagioni', 'it', ['Pizza quattro stagioni']],
  ['2 dozen eggs', 'en', ['Eggs (12)', 'Eggs (6)']],
])('reads the %j of a message in %s as the first of %j', (text, language, names) => {
  expect(formatChangesInShop(text, language, ...names)).toBe(`add 2 ${names[0]}`);
});
