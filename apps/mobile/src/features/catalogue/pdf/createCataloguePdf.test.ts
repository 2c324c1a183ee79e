import { LANGUAGES } from '@shop/core/messages/languages';
import { PDFDocument } from 'pdf-lib';
import { createCataloguePdf } from './createCataloguePdf.ts';
import { TEXT_STYLES } from './pdfStyles.ts';
import { Typesetter } from './Typesetter.ts';

const ITEM = { name: 'Oil', description: '', priceMinor: 123_450, photoId: null, isSoldOut: true };

function createPdf(items, overrides = {}) {
  const catalogue = {
    title: 'Test Shop',
    about: '',
    photoId: null,
    currency: 'EUR',
    language: 'en',
    link: 'https://signal.me/#eu/test',
    username: 'test.01',
    sections: [{ title: 'Oils', items: items.map((item) => ({ ...ITEM, ...item })) }],
    deliveryOptions: [{ name: 'Pickup', priceMinor: 0 }],
    ...overrides,
  };
  return createCataloguePdf(catalogue, new Map());
}

async function wrapText(text, maxWidth?, maxLineCount?) {
  return new Typesetter(await PDFDocument.create()).wrapText(
    text,
    TEXT_STYLES.body,
    maxWidth,
    maxLineCount,
  ).lines;
}

test.each(LANGUAGES)('has every character that a catalogue in %s needs', async (language) => {
  const name = '¿Añejo? « Œillet » crème brûlée Ÿ „Süße“ più ação nº 1 – l’été';

  expect((await createPdf([{ name }], { language })).missingCharacters).toEqual([]);
});

test('reports each character that the fonts lack once', async () => {
  expect((await createPdf([{ name: 'Mydło łagodne 茶 🌿' }])).missingCharacters).toEqual([
    'ł',
    '茶',
    '🌿',
  ]);
});

test('needs no rupee sign for prices in INR', async () => {
  expect((await createPdf([{}], { currency: 'INR' })).missingCharacters).toEqual([]);
});

test('continues a long catalogue on further pages', async () => {
  expect((await createPdf(Array(60).fill({}))).pageCount).toBe(3);
});

test('prints a base letter or a question mark for a missing character', async () => {
  expect(await wrapText('Mydło 茶')).toEqual(['Mydlo ?']);
});

test('breaks a word that is wider than the line', async () => {
  expect(await wrapText('0123456789', 30)).toEqual(['01234', '56789']);
});

test('ends text beyond maxLineCount with an ellipsis', async () => {
  expect(await wrapText('one two three four five six', 60, 1)).toEqual(['one two…']);
});
