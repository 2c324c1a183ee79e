import { draftChecks } from './draftChecks.ts';

const PRODUCTS = [
  { id: 'soap', name: 'Oat soap', category: null },
  { id: 'gin', name: 'Sloe gin', category: 'Spirits' },
  { id: 'rum', name: 'Dark rum', category: 'Spirits' },
];
const REQUEST = { rules: 'Adults only.', products: PRODUCTS, language: 'en' };

function createModel(overrides) {
  const check = {
    type: 'age',
    message: 'Are you 18?',
    providerUrl: '',
    scope: 'products',
    productNumbers: [],
    categories: [],
    ...overrides,
  };
  return { generateJson: jest.fn(async () => JSON.stringify({ checks: [check] })) };
}

test('keeps only products that exist', async () => {
  const model = createModel({ productNumbers: [2, 2, 0, 99, 1.5], categories: ['Wines'] });

  expect(await draftChecks(model, REQUEST)).toMatchObject([{ productIds: ['gin'] }]);
});

test('expands a category to its products', async () => {
  const model = createModel({ categories: ['Spirits'] });

  expect(await draftChecks(model, REQUEST)).toMatchObject([{ productIds: ['gin', 'rum'] }]);
});

test('drops a provider link that the owner did not type', async () => {
  const model = createModel({ type: 'id_link', providerUrl: 'https://invented.example.com' });

  expect(await draftChecks(model, REQUEST)).toMatchObject([{ providerUrl: '' }]);
});

test('rejects output with an unknown type', async () => {
  await expect(draftChecks(createModel({ type: 'credit_score' }), REQUEST)).rejects.toThrow(
    'Invalid option',
  );
});

test('lists the named product first and stays small for a catalogue of 1,000', async () => {
  const model = createModel({ productNumbers: [1] });
  const otherProducts = Array.from({ length: 1000 }, (_, index) => ({
    id: `${index}`,
    name: `Tea ${index}`,
    category: null,
  }));

  const drafts = await draftChecks(model, {
    ...REQUEST,
    rules: 'Sloe gin is for adults.',
    products: [...otherProducts, ...PRODUCTS],
  });

  expect(drafts).toMatchObject([{ productIds: ['gin'] }]);
  expect(model.generateJson.mock.calls[0][0].prompt.length).toBeLessThan(2000);
});
