import { draftChecks } from './draftChecks.ts';

const PRODUCTS = [
  { id: 'soap', name: 'Oat soap', category: null },
  { id: 'gin', name: 'Sloe gin', category: 'Spirits' },
  { id: 'rum', name: 'Dark rum', category: 'Spirits' },
];
const REQUEST = { rules: 'Adults only.', products: PRODUCTS, language: 'en' };

function createFakeModel(overrides) {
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
  const model = createFakeModel({ productNumbers: [2, 2, 0, 99, 1.5], categories: ['Wines'] });

  expect(await draftChecks(model, REQUEST)).toMatchObject([{ productIds: ['gin'] }]);
});

test('expands a category to its products', async () => {
  const model = createFakeModel({ categories: ['Spirits'] });

  expect(await draftChecks(model, REQUEST)).toMatchObject([{ productIds: ['gin', 'rum'] }]);
});

test('drops a provider link that the owner did not type', async () => {
  const model = createFakeModel({ type: 'id_link', providerUrl: 'https://invented.example.com' });

  expect(await draftChecks(model, REQUEST)).toMatchObject([{ providerUrl: '' }]);
});

test('rejects output with an unknown type', async () => {
  await expect(draftChecks(createFakeModel({ type: 'credit_score' }), REQUEST)).rejects.toThrow(
    'Invalid option',
  );
});

describe('with a catalogue of 1,000 products', () => {
  const otherProducts = Array.from({ length: 997 }, (_, index) => ({
    id: `${index}`,
    name: `Tea ${index}`,
    category: null,
  }));
  const request = {
    ...REQUEST,
    rules: 'Sloe gin is for adults.',
    products: [...otherProducts, ...PRODUCTS],
  };

  test('lists the product that the rules name first', async () => {
    const model = createFakeModel({ productNumbers: [1] });

    expect(await draftChecks(model, request)).toMatchObject([{ productIds: ['gin'] }]);
  });

  test('keeps the prompt under 2,000 characters', async () => {
    const model = createFakeModel();

    await draftChecks(model, request);

    expect(model.generateJson.mock.calls[0][0].prompt.length).toBeLessThan(2000);
  });
});
