import { createAppleLanguageModel } from './createAppleLanguageModel.ts';

const REQUEST = { instructions: 'List the products.', prompt: 'Oil 12.50', schema: {} };

function createModelReturning(parts) {
  return createAppleLanguageModel({ isAvailable: () => true, generateText: async () => parts });
}

test('returns the text part of the response', async () => {
  const model = createModelReturning([{ type: 'tool-call' }, { type: 'text', text: '{}' }]);

  expect(await model.generateJson(REQUEST)).toBe('{}');
});

test('rejects a response without a text part', async () => {
  await expect(createModelReturning([]).generateJson(REQUEST)).rejects.toThrow(
    'Language model returned no text part: partCount=0',
  );
});
