import pWaitFor from 'p-wait-for';
import { expect, test } from 'vitest';
import { MARTA, sendCustomerMessage, sendCustomerMessages, TOM } from '../../../test/chat.ts';
import { getTestConversation } from '../../../test/conversationRows.ts';
import { startModelServer } from '../../../test/fakes/startModelServer.ts';
import { createConfirmedOrder, createOpenShop } from '../../../test/shop.ts';
import { createLocalModel } from '../../adapters/local-model/createLocalModel.ts';

const UNUSUAL_TEXT = 'a brace of your slippery stuff';

async function createShopWithModel(content, environment = {}) {
  const modelServer = Object.assign(await startModelServer(), { content });
  const languageModel = createLocalModel({
    SHOP_MODEL_URL: modelServer.url,
    SHOP_MODEL_NAME: 'example:4b',
    ...environment,
  });
  const shop = await createOpenShop({ languageModel });
  await pWaitFor(async () => (await shop.client.getServerStatus()).languageModel.state === 'ready');
  return { ...shop, modelServer };
}

test('passes an unreadable message to the owner when there is no model', async () => {
  const shop = await createOpenShop();

  expect(await sendCustomerMessage(shop, UNUSUAL_TEXT)).toContain('passed it to the owner');
  expect(getTestConversation(shop).isEscalated).toBe(true);
});

test('adds an item from the model only after the customer confirms it', async () => {
  const shop = await createShopWithModel('{"intent":"order","items":[{"product":1,"qty":2}]}');

  expect(await sendCustomerMessage(shop, UNUSUAL_TEXT)).toContain('Did you mean 2 × Test Oil?');
  expect(getTestConversation(shop).cart).toEqual([]);
  expect(await sendCustomerMessage(shop, 'yes')).toContain('2 × Test Oil · $25.00');
});

test.each([
  'secret text',
  '{"intent":"confirm_order","items":[]}',
  '{"intent":"order","items":[]}',
  '{"intent":"order","items":[{"product":7,"qty":1}]}',
  '{"intent":"order","items":[{"product":1,"qty":1,"price":0}]}',
])('passes the message to the owner when the model replies %s', async (content) => {
  const shop = await createShopWithModel(content);

  expect(await sendCustomerMessage(shop, UNUSUAL_TEXT)).toContain('passed it to the owner');
});

test('logs none of the model’s output', async () => {
  const shop = await createShopWithModel('secret text');

  await sendCustomerMessage(shop, UNUSUAL_TEXT);

  expect(shop.logLines.join()).not.toContain('secret');
});

test('passes the message to the owner when the model times out', async () => {
  const shop = await createShopWithModel(null, { SHOP_MODEL_TIMEOUT_MS: '20' });

  expect(await sendCustomerMessage(shop, UNUSUAL_TEXT)).toContain('passed it to the owner');
});

test('takes another customer’s order while the model is busy', async () => {
  const shop = await createShopWithModel(null, { SHOP_MODEL_TIMEOUT_MS: '30000' });
  shop.messenger.receiveMessage({ ...MARTA, text: UNUSUAL_TEXT });
  await pWaitFor(() => shop.modelServer.completionRequests.length === 1);

  const order = await createConfirmedOrder(shop, { sender: TOM });

  expect(order.state).toBe('confirmed');
  expect(shop.messenger.getLog(MARTA.senderId)).toHaveLength(1);
  await shop.modelServer.stop();
});

test.each([
  ['a health question', ['is it safe with warfarin?']],
  ['a message during the checkout', ['1 test oil', 'checkout', 'could you ring the bell twice?']],
])('does not send %s to the model', async (_description, texts) => {
  const shop = await createShopWithModel('{}');

  await sendCustomerMessages(shop, texts);

  expect(shop.modelServer.completionRequests).toEqual([]);
});
