import { expect, test } from 'vitest';
import {
  formatChanges,
  formatChangesInShop,
  parseTestMessage,
} from '../../../test/chatCatalogues.ts';
import { createCatalogueIndex } from './CatalogueIndex.ts';

test.each([
  ['2x soap', 'add 2 soap'],
  ['soap x2', 'add 2 soap'],
  ['soap × 2', 'add 2 soap'],
  ['soap 2 candle 3', 'add 2 soap, add 3 candle'],
  ['2 soap 3 candle', 'add 2 soap, add 3 candle'],
  ['two soaps and a candle', 'add 2 soap, add 1 candle'],
  ['half a dozen candles', 'add 6 candle'],
  ['a couple of bars of olive soap', 'add 2 soap'],
  ['rosehip oil, two bottles please', 'add 2 rosehip'],
  ['soap and candle, 2 each', 'add 2 soap, add 2 candle'],
  ['I’ll take the rosehip one', 'add 1 rosehip'],
  ['1. soap x3\n2. candle x1', 'add 3 soap, add 1 candle'],
  ['-2 soap\n-1 candle', 'add 2 soap, add 1 candle'],
  ['2 soaps for my 3 kids', 'add 2 soap'],
])('reads the quantities of %j', (text, expected) => {
  expect(formatChanges(text)).toBe(expected);
});

test.each([
  ['2 lavender 30ml', 'add 2 lavender30'],
  ['two 30 ml bottles of lavender oil', 'add 2 lavender30'],
  ['2 lavender oil (10ml)', 'add 2 lavender10'],
  ['2 lavender oils, 30ml', 'add 2 lavender30'],
  ['2 small bottles of lavender', 'add 2 lavender10'],
  ['a big lavender oil', 'add 1 lavender30'],
  ['3 lavender 30', 'add 3 lavender30'],
  ['lavender 30ml x2', 'add 2 lavender30'],
  ['2x30ml lavender', 'add 2 lavender30'],
  ['2 lavender 10ml and 1 30ml', 'add 2 lavender10, add 1 lavender30'],
  ['2 omega 3', 'add 2 omega'],
  ['omega-3 capsules x4', 'add 4 omega'],
  ['2 ginger and lemon tea and 1 soap', 'add 2 tea, add 1 soap'],
  ['1 ginger & lemon', 'add 1 tea'],
  ['1 lemon and ginger tea', 'add 1 tea'],
  ['2 sleep balm', 'add 2 balm'],
  ['2 vitamin e', 'add 2 vitamin'],
])('keeps the name of %j apart from its quantity', (text, expected) => {
  expect(formatChanges(text)).toBe(expected);
});

test.each([
  ['2 lavendar oil 30ml', 'add 2 lavender30'],
  ['2 rose hip oil', 'add 2 rosehip'],
  ['1 teatree', 'add 1 teatree'],
  ['3 candels plese', 'add 3 candle'],
  ['2 SAOP', 'add 2 soap'],
  ['1 rosehip oyl', 'add 1 rosehip'],
])('corrects the spelling of %j', (text, expected) => {
  expect(formatChanges(text)).toBe(expected);
});

test.each([
  'Hi there! Hope you’re well. Could I please get two of your lovely olive soaps? Thanks, Jo',
  'hey can u send me 2 soaps thx',
  'I’d like to place an order for 2 soaps',
  'I love the olive soap! Can I get 2 more?',
  '2 soaps for my face',
  'hola, 2 soap merci',
  'add 2 soap to my cart',
])('finds the order inside %j', (text) => {
  expect(formatChanges(text)).toBe('add 2 soap');
});

test.each([
  ['take the soap off', 'remove all soap'],
  ['remove 1 soap', 'remove 1 soap'],
  ['I don’t want the soap anymore', 'remove all soap'],
  ['no soap, 2 candles', 'remove all soap, add 2 candle'],
  ['remove soap add 2 candles', 'remove all soap, add 2 candle'],
  ['2 candles instead of the soap', 'add 2 candle, remove all soap'],
  ['swap the soap for 2 candles', 'remove all soap, add 2 candle'],
  ['change the soap to 3', 'set 3 soap'],
  ['actually just 1 soap', 'set 1 soap'],
  ['3 soaps, not 2', 'set 3 soap'],
  ['2 soaps, sorry, 3', 'add 3 soap'],
  ['2 soaps and just 1 candle', 'add 2 soap, set 1 candle'],
  ['0 soap', 'set 0 soap'],
])('reads the correction %j', (text, expected) => {
  expect(formatChanges(text)).toBe(expected);
});

test.each([
  ['2 lavender', 'add 2 ?'],
  ['2 lavender 50ml', 'add 2 ?'],
  ['2 lavender soap', 'add 2 ?'],
  ['2 soap or candles', 'add 2 ?'],
  ['2 charcoal soap', 'add 2 soap?'],
  ['2 soap dishes', 'add 2 soap?'],
  ['2 rose oil', 'add 2 rosehip?'],
  ['2 vitamin c', 'add 2 vitamin?'],
  ['2 vitamin a', 'add 2 vitamin?'],
  ['2 soup', 'add 2 soap?'],
  ['I have 2 soaps at home', 'add 2 soap?'],
  ['I want 2 soaps with charcoal', 'add 2 soap?'],
  ['I want to review the soap', 'add 1 soap?'],
  ['2 large soaps', 'add 2 soap?'],
  ['can you send a photo of the soap', 'add 1 soap?'],
  ['can I get a discount on 10 soaps', 'add 10 soap?'],
  ['2 soaps, sorry, 2 candles', 'add 2 soap?, set 2 candle'],
  ['I need a face', 'add 1 rosehip?'],
  ['maybe 2 soaps', 'add 2 soap?'],
  ['2 or 3 soaps', 'add ? soap'],
  ['I want some candles', 'add ? candle'],
  ['2 soap and candle', 'add 2 soap, add ? candle'],
  ['add 1.5 soap', 'add 1 soap?'],
])('leaves a question open for %j', (text, expected) => {
  expect(formatChanges(text)).toBe(expected);
});

test.each([
  'lavender 30ml',
  'omega 3',
  'how much are 2 soaps?',
  'do you have 3 candles in stock',
  'the 2 candles arrived broken',
  'how do I take the capsules?',
  'why did you add 2 soaps',
  'I bought 2 soaps last week',
  'I want to return 2 soaps',
  'is 1 sleep balm safe when pregnant?',
  'don’t remove the soap',
  'the soap didn’t lather',
  '-2 soap',
  '2 unicorn horns',
  'soap, I’m 17',
])('changes nothing for %j', (text) => {
  expect(formatChanges(text)).toBe('');
});

test.each([
  ['add', 'add 1 soap'],
  ['yes, 2 please', 'add 2 soap'],
  ['I’ll take it', 'add 1 soap'],
  ['three bars', 'add 3 soap'],
  ['x2', 'add 2 soap'],
  ['a gift', ''],
  ['half a dozen', 'add 6 soap'],
  ['I’m 17', 'add 17 soap?'],
  ['at 5', ''],
])('applies %j to the product on show', (text, expected) => {
  expect(formatChanges(text, 'en', { currentProduct: { id: 'soap', isShown: true } })).toBe(
    expected,
  );
});

test.each([
  ['make it 3', 'set 3 soap'],
  ['no, 3', 'set 3 soap'],
  ['3 not 2', 'set 3 soap'],
  ['one more', 'add 1 soap'],
  ['cancel that', 'remove all soap?'],
  ['cancel my order', ''],
  ['one less', 'remove 1 soap'],
  ['remove it', 'remove all soap'],
  ['yes but I’m 17', ''],
  ['I’m only seventeen', ''],
  ['sorry, it’s 14', ''],
  ['I need it by 5', ''],
])('applies %j to the last product in the cart', (text, expected) => {
  expect(formatChanges(text, 'en', { currentProduct: { id: 'soap', isShown: false } })).toBe(
    expected,
  );
});

test.each([
  [true, 'add 2 oil'],
  [false, 'add 2 ?'],
])('reads a unit that also names a product, with isShown=%s, as %j', (isShown, expected) => {
  const catalogue = createCatalogueIndex([
    { id: 'oil', name: 'Rosehip oil', category: null },
    { id: 'bottle', name: 'Water bottle', category: null },
  ]);

  expect(
    formatChanges('2 bottles', 'en', { catalogue, currentProduct: { id: 'oil', isShown } }),
  ).toBe(expected);
});

test('reads a list number as the product that it listed', () => {
  const productList = { firstNumber: 16, options: ['soap', 'candle'] };

  expect(formatChanges('3 of number 17', 'en', { productList })).toBe('add 3 candle');
});

test.each([
  'Thank You Card',
  '3 in 1 Shampoo',
  'Gift Box',
  'No. 5 Cologne',
  'Vitamin B12',
  'Good Night',
  'T-shirt 2XL',
  'CBD 2.5%',
  '绿茶',
])('orders a product named %j', (name) => {
  const catalogue = createCatalogueIndex([{ id: 'product', name, category: null }]);

  expect(formatChanges(`2 ${name}`, 'en', { catalogue })).toBe('add 2 product');
});

test.each([
  'soap',
  'how much is the soap?',
  'is the olive soap in stock',
  'tell me about your soap',
])('reads %j as a question about the product', (text) => {
  expect(parseTestMessage(text).inquiries).toMatchObject([{ productIds: ['soap'] }]);
});

test.each(['skin care', 'skincare', 'what skin care do you have?'])(
  'finds the category in %j',
  (text) => {
    expect(parseTestMessage(text).inquiries).toMatchObject([{ category: 'Skin care' }]);
  },
);

test.each([
  ['2 soaps and 1 unicorn horn', ['unicorn horn']],
  ['unicorn horn and a soap please', ['unicorn horn']],
  ['I’d like a unicorn horn and 2 soaps', ['unicorn horn']],
  ['for Saturday 3 unicorns and 2 soaps', ['unicorns']],
  ['soap 2\nunicorn 1', ['unicorn']],
  ['soap: 2\nunicorn: 1', ['unicorn']],
  ['2x soap 1x unicorn', ['unicorn']],
  ['a soap and a bag', ['bag']],
  ['hi Sam and Jo, 2 soaps', []],
  ['2 soaps, I’ll be there in 10 minutes', []],
])('reports the ordered items of %j that match no product', (text, expectedItems) => {
  expect(parseTestMessage(text).unknownItems).toEqual(expectedItems);
});

test('asks about a doubtful product that is listed with an order', () => {
  expect(
    formatChangesInShop(
      'banjo strings and a tuner please, one of each',
      'en',
      'Ukulele strings',
      'Tuner',
    ),
  ).toBe('add 1 Ukulele strings?, add 1 Tuner');
});

test.each([
  ['Yes please!', 'yes'],
  ['no thanks', 'no'],
  ['2.', 2],
  ['the second one', 2],
  ['number two', 2],
  ['yes but I’m 17', null],
  ['yes?', null],
  ['yes tomorrow', null],
])('reads the answer %j as %j', (text, expected) => {
  expect(parseTestMessage(text).answer).toBe(expected);
});
