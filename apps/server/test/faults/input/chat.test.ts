import { LANGUAGES } from '@shop/core/messages/languages';
import { expect, test } from 'vitest';
import { SeededRandom } from '../../../dev/demo/SeededRandom.ts';
import { LEXICONS } from '../../../src/chat/lexicon/lexicons.ts';
import { AGE_CHECK, LICENCE_CHECK } from '../../checks.ts';
import { createTestDocument } from '../../documents.ts';
import { updateTestProfile } from '../../shop.ts';
import { ADDRESS_TEXT, createCustomer, exchangeMessages } from '../harness/customers.ts';
import { queryDatabase } from '../harness/databaseFiles.ts';
import { INPUT_COUNT, SEED } from '../harness/settings.ts';
import { startShopProcess } from '../harness/startShopProcess.ts';
import { BAD_TEXTS, generateText } from './badValues.ts';

const listOrderTexts = (request: string) => [request, 'checkout', '1', ADDRESS_TEXT, 'yes'];
const ORDER_TEXTS = listOrderTexts('1 test oil');

/** Each kind of prompt, with the messages that lead a new customer to it. */
const CHAT_STATES = [
  [null, []],
  ['category_menu', ['menu']],
  ['product_menu', ['menu', '1']],
  ['product_choice', ['soap']],
  ['product_detail', ['test oil']],
  ['language_choice', ['language']],
  ['cart_change', ['2 soap']],
  ['document_choice', ['certificate']],
  ['cart', ORDER_TEXTS.slice(0, 1)],
  ['delivery_choice', ORDER_TEXTS.slice(0, 2)],
  ['address', ORDER_TEXTS.slice(0, 3)],
  ['order_summary', ORDER_TEXTS.slice(0, 4)],
  ['summary_change', [...ORDER_TEXTS.slice(0, 4), 'no']],
  ['no_question', [...ORDER_TEXTS.slice(0, 3), 'cancel']],
  ['check', listOrderTexts('1 olive soap')],
  ['check', listOrderTexts('1 lemon soap')],
  ['payment_method', ORDER_TEXTS],
  ['crypto_pair', [...ORDER_TEXTS, '3']],
  ['cancel_confirmation', [...ORDER_TEXTS, 'cancel']],
  ['saved_address', [...ORDER_TEXTS, ...ORDER_TEXTS.slice(0, 3)]],
  ['order_choice', [...ORDER_TEXTS, ...ORDER_TEXTS, 'pay']],
];

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return value.split(/[,|\n]/);
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listStrings)
    : [];
}

async function startShopWithEveryPrompt() {
  const shop = await startShopProcess();
  const { client } = shop.server;
  await client.createDeliveryOption({ name: 'Express', priceMinor: 900 });
  for (const [name, checkInput] of [
    ['Olive Soap', AGE_CHECK],
    ['Lemon Soap', LICENCE_CHECK],
  ]) {
    const product = await client.createProduct({ name, priceMinor: 400, category: 'Bath' });
    await client.createCheck({ ...checkInput, productIds: [product.id] });
  }
  const newProducts = Array.from({ length: 30 }, (_value, index) => ({
    name: `Candle ${index}`,
    priceMinor: 900,
    category: 'Home',
  }));
  await client.commitImport({ currency: 'USD', newProducts, updates: [] });
  for (const label of ['Certificate A', 'Certificate B']) {
    await createTestDocument(shop.server, { label });
  }
  return shop;
}

test(
  'handles generated messages at every prompt and in every language',
  { timeout: INPUT_COUNT * 10_000 },
  async () => {
    const shop = await startShopWithEveryPrompt();
    const random = new SeededRandom(SEED);

    // A round sends three messages, of which the first meets the prompt for certain.
    for (let roundIndex = 0; roundIndex < INPUT_COUNT / 3; roundIndex++) {
      const language = LANGUAGES[roundIndex % LANGUAGES.length];
      await updateTestProfile(shop.server, { language });
      const words = listStrings(LEXICONS[language]);
      const shopWords = ['test oil', 'soap', 'candle', '1', '2', 'yes', 'no', ADDRESS_TEXT];
      const generateMessage = () =>
        generateText(random, [...shopWords, ...shopWords.map(() => random.pickItem(words))]);
      await Promise.all(
        CHAT_STATES.map(([, texts]) => {
          const customer = { ...createCustomer(), senderName: random.pickItem(BAD_TEXTS) };
          // Signal has no empty message.
          const generatedTexts = Array.from({ length: 3 }, generateMessage).filter(Boolean);
          return exchangeMessages(shop, customer, [...texts, ...generatedTexts]);
        }),
      );
    }

    const promptRows = queryDatabase(
      shop.server,
      "select distinct prompt ->> 'kind' as kind from outgoing_messages",
    );
    expect(new Set(promptRows.map(({ kind }) => kind))).toEqual(
      new Set(CHAT_STATES.map(([kind]) => kind)),
    );
    expect(shop.server.listLoggedErrors()).toEqual([]);
  },
);
