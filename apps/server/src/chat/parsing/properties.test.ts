import { LANGUAGES } from '@shop/core/messages/languages';
import { deburr } from 'es-toolkit/string';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatChanges,
  parseTestMessage,
  PRODUCT_IDS,
  PRODUCT_NAMES,
} from '../../../test/chatCatalogues.ts';

const RUN_OPTIONS = { seed: 1, numRuns: 200 };

const languageArbitrary = fc.constantFrom(...LANGUAGES);
const productIndexArbitrary = fc.nat(PRODUCT_IDS.length - 1);

test('reads any list of quantities and names exactly', () => {
  const itemsArbitrary = fc.array(
    fc.record({ index: productIndexArbitrary, qty: fc.integer({ min: 1, max: 999 }) }),
    { minLength: 1, maxLength: 4 },
  );
  const formatArbitrary = fc.constantFrom(
    (qty, name) => `${qty} ${name}`,
    (qty, name) => `${qty}x ${deburr(name).toLowerCase()}`,
    (qty, name) => `${name.toUpperCase()} x${qty}`,
  );
  fc.assert(
    fc.property(
      languageArbitrary,
      itemsArbitrary,
      formatArbitrary,
      fc.constantFrom(', ', '\n', ' + '),
      (language, items, formatItem, separator) => {
        const text = items
          .map(({ index, qty }) => formatItem(qty, PRODUCT_NAMES[language][index]))
          .join(separator);

        expect(formatChanges(text, language), text).toBe(
          items.map(({ index, qty }) => `add ${qty} ${PRODUCT_IDS[index]}`).join(', '),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('never changes the cart for a name alone', () => {
  fc.assert(
    fc.property(languageArbitrary, productIndexArbitrary, (language, index) => {
      expect(formatChanges(PRODUCT_NAMES[language][index], language)).toBe('');
    }),
    RUN_OPTIONS,
  );
});

test('returns only catalogue products and whole quantities for any text', () => {
  const fragmentArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('2', 'soap', 'and', 'not', 'x', '30ml', ',', 'remove', 'for', '#'),
  );
  fc.assert(
    fc.property(fc.array(fragmentArbitrary), (fragments) => {
      for (const { candidateProductIds, qty } of parseTestMessage(fragments.join(' ')).changes) {
        expect(PRODUCT_IDS).toEqual(expect.arrayContaining(candidateProductIds));
        expect(Number.isInteger(qty ?? 0)).toBe(true);
      }
    }),
    RUN_OPTIONS,
  );
});
