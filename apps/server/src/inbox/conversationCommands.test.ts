import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { listSentTexts, MARTA, sendCustomerMessage } from '../../test/chat.ts';
import { listTranscript, startConversation } from '../../test/conversations.ts';
import { createOpenShop, createPaidOrder, requestOrderSummary } from '../../test/shop.ts';
import { recordIdentityChange } from '../customers/recordIdentityChange.ts';
import { SendError } from '../messaging/Messenger.ts';

const POLL_OPTIONS = { timeout: 15_000 };

test('ends the escalation when the owner replies', async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'human');

  const conversation = await shop.client.sendReply(customerId, { text: 'Hello' });

  expect(conversation.isEscalated).toBe(false);
});

test('sends one message for a repeated requestId', async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'human');
  const reply = { requestId: randomUUID(), text: 'Hello' };

  await shop.client.sendReply(customerId, reply);
  await shop.client.sendReply(customerId, reply);

  expect((await listSentTexts(shop)).filter((text) => text === 'Hello')).toHaveLength(1);
});

test('rejects a blank reply', async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'human');

  await expect(shop.client.sendReply(customerId, { text: ' \n' })).rejects.toMatchObject({
    fieldErrors: { text: 'Write a message.' },
  });
});

test("does not place an order for a yes that follows the owner's question", async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'hi');
  await requestOrderSummary(shop);
  await shop.client.sendReply(customerId, { text: 'Is it a gift?' });
  await listSentTexts(shop);

  await sendCustomerMessage(shop, 'yes');

  expect((await shop.client.listOrders()).items).toEqual([]);
});

test('escalates a message without replying while the assistant is paused', async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'hi');
  await shop.client.updateConversation(customerId, { isAssistantPaused: true });

  const replyText = await sendCustomerMessage(shop, 'menu');

  expect(replyText).toBe('');
  expect((await shop.client.getConversation(customerId)).isEscalated).toBe(true);
});

test('keeps the cart across a pause', async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, '2 test oil');

  await shop.client.updateConversation(customerId, { isAssistantPaused: true });
  await shop.client.updateConversation(customerId, { isAssistantPaused: false });

  expect(await sendCustomerMessage(shop, 'cart')).toContain('$25.00');
});

test('sends an undelivered reply when the owner retries it', async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'hi');
  shop.messenger.sendErrorByRecipientId.set(MARTA.senderId, new SendError('unregistered'));
  await shop.client.sendReply(customerId, { text: 'Hello' });
  await expect
    .poll(() => shop.client.getConversation(customerId), POLL_OPTIONS)
    .toMatchObject({ hasUndeliveredMessage: true });
  shop.messenger.sendErrorByRecipientId.clear();

  await shop.client.retryMessage(String((await listTranscript(shop, customerId)).at(-1).id));

  expect((await listSentTexts(shop)).at(-1)).toBe('Hello');
});

test('sends a withheld notice once the owner confirms the identity', async () => {
  const shop = await createOpenShop();
  const order = await createPaidOrder(shop);
  recordIdentityChange(shop.context, MARTA.senderId);
  await shop.client.fulfilOrder(order.id);
  expect((await listTranscript(shop, order.customerId)).at(-1).failureCode).toBe(
    'identity_changed',
  );

  await shop.client.confirmIdentity(order.customerId);

  expect((await listSentTexts(shop)).at(-1)).toContain('on its way');
});
