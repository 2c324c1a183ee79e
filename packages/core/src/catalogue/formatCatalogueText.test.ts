import { expect, test } from 'vitest';
import { buildCatalogue } from './buildCatalogue.ts';
import { formatCatalogueText } from './formatCatalogueText.ts';

const PROFILE = {
  name: 'Fern & Field',
  about: 'Small-batch oils',
  currency: 'USD',
  language: 'en',
  messengerProfile: { username: null },
};
const PRODUCT = { name: 'Lavender', priceMinor: 1250, stock: null, reserved: 0, category: null };

function formatText(products, source = {}) {
  return formatCatalogueText(
    buildCatalogue({
      profile: PROFILE,
      products: products.map((product) => ({ ...PRODUCT, ...product })),
      deliveryOptions: [],
      link: null,
      ...source,
    }),
  );
}

test('lists the shop, its categories, its delivery options and its link', () => {
  const text = formatText([{ name: 'Gift wrap', priceMinor: 300 }, { category: 'Oils' }], {
    deliveryOptions: [{ name: 'Pickup', priceMinor: 0 }],
    link: 'https://signal.me/#eu/test',
  });

  expect(text.split('\n\n')).toEqual([
    'Fern & Field\nSmall-batch oils',
    'Oils\n• Lavender – $12.50',
    'More products\n• Gift wrap – $3.00',
    'Delivery\n• Pickup – Free',
    'Order on Signal\nhttps://signal.me/#eu/test',
  ]);
});

test('omits a hidden product with its otherwise empty category', () => {
  expect(formatText([{}, { name: 'Secret', category: 'Secret', isHidden: true }])).not.toContain(
    'Secret',
  );
});

test('marks a product whose whole stock is reserved as out of stock', () => {
  expect(formatText([{ stock: 2, reserved: 2 }])).toContain('$12.50 (Out of stock)');
});

test('uses the words and number format of the reply language', () => {
  const profile = { ...PROFILE, currency: 'EUR', language: 'de' };

  expect(formatText([{}], { profile })).toContain('Produkte\n• Lavender – 12,50\u00a0€');
});
