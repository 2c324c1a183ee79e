import { expect, test } from 'vitest';
import { MARTA, TOM } from '../../test/chat.ts';
import { collectPages, startConversation } from '../../test/conversations.ts';
import { createOpenShop, createPaidOrder } from '../../test/shop.ts';
import { recordIdentityChange } from '../customers/recordIdentityChange.ts';

async function countConversationsToReview({ client }) {
  return (await client.getHomeSummary()).pendingActionCounts.conversationsToReview;
}

test.each([1, 2, 3, 50])('lists escalated conversations first with limit=%i', async (limit) => {
  const shop = await createOpenShop();
  const textByName = { Ann: 'human', Bob: 'human', Cy: 'hi', Dee: 'hi' };
  for (const [name, text] of Object.entries(textByName)) {
    shop.clock.advanceTime(1000);
    await startConversation(shop, text, { senderId: name, senderName: name });
  }

  const items = await collectPages((cursor) => shop.client.listConversations({ cursor, limit }));

  expect(items.map((item) => item.customerName)).toEqual(['Bob', 'Ann', 'Dee', 'Cy']);
});

test("previews the customer's message in an escalated conversation", async () => {
  const shop = await createOpenShop();
  await startConversation(shop, 'human');

  const { items } = await shop.client.listConversations();

  expect(items[0].preview).toEqual({ author: 'customer', text: 'human', attachments: [] });
});

test('moves a conversation to the top when an order notice is queued', async () => {
  const shop = await createOpenShop();
  const order = await createPaidOrder(shop);
  await startConversation(shop, 'hi', TOM);
  shop.clock.advanceTime(1000);

  await shop.client.fulfilOrder(order.id);

  expect((await shop.client.listConversations()).items[0].id).toBe(order.customerId);
});

test('counts a conversation with two reasons for review once', async () => {
  const shop = await createOpenShop();
  await startConversation(shop, 'human');
  await startConversation(shop, 'hi', TOM);

  recordIdentityChange(shop.context, MARTA.senderId);

  expect(await countConversationsToReview(shop)).toBe(1);
});

test('does not count the escalation of a blocked customer', async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'human');

  await shop.client.updateCustomer(customerId, { isBlocked: true });

  expect(await countConversationsToReview(shop)).toBe(0);
});

test('rejects a malformed cursor', async () => {
  const { client } = await createOpenShop();

  await expect(client.listConversations({ cursor: 'review:x' })).rejects.toMatchObject({
    code: 'validation_failed',
  });
});
