import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { LANGUAGES } from '@shop/core/messages/languages';
import { once } from 'es-toolkit/function';
import { createCatalogueIndex } from './parsing/CatalogueIndex.ts';
import { parseMessage } from './parsing/parseMessage.ts';

const SAMPLE_NAMES = ['Lavender oil 10 ml', 'Lavender oil 30 ml', 'Olive soap', 'Honey soap'];
/** The first text needs only the reply language's tables, and the second one needs all of them. */
const SAMPLE_TEXTS = [
  '2 lavender oil 10 ml, 1 olive soap',
  'Hi Sam! Could I get a lavendar 30ml, two olive soaps and 1 honey for Friday please?',
];

/** Builds the word tables and compiles the parser, so that the first customer does not wait for that. */
export const warmUpParser = once(async (): Promise<void> => {
  await yieldToEventLoop();
  const catalogue = createCatalogueIndex(
    SAMPLE_NAMES.map((name) => ({ id: name, name, category: null })),
  );
  for (const text of SAMPLE_TEXTS) {
    for (const replyLanguage of LANGUAGES) {
      await yieldToEventLoop();
      parseMessage(text, { catalogue, replyLanguage, currentProduct: null, productList: null });
    }
  }
});
