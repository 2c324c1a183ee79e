import { expect, test } from 'vitest';
import { MARTA } from '../../test/chat.ts';
import { listTranscript, startConversation } from '../../test/conversations.ts';
import { createOpenShop, requestOrderSummary } from '../../test/shop.ts';
import { incomingMessages, outgoingMessages } from '../db/schema/messaging.ts';
import { SendError } from '../messaging/Messenger.ts';
import { findLastPromptSentBefore } from '../messaging/outbox.ts';
import { DAY_MS } from '../runtime/Clock.ts';
import { deleteExpiredMessages } from './deleteExpiredMessages.ts';

function runRetentionAfterDays(shop, dayCount) {
  shop.clock.advanceTime(dayCount * DAY_MS);
  return deleteExpiredMessages(shop.context);
}

test.each([
  { dayCount: 89, expectedCount: 2 },
  { dayCount: 91, expectedCount: 0 },
])(
  'keeps $expectedCount messages after $dayCount days by default',
  async ({ dayCount, expectedCount }) => {
    const shop = await createOpenShop();
    const customerId = await startConversation(shop, 'menu');

    await runRetentionAfterDays(shop, dayCount);

    expect(await listTranscript(shop, customerId)).toHaveLength(expectedCount);
  },
);

test('applies transcriptRetentionDays', async () => {
  const shop = await createOpenShop();
  await startConversation(shop, 'menu');
  await shop.client.updateInboxSettings({ transcriptRetentionDays: 30 });

  await runRetentionAfterDays(shop, 31);

  expect((await shop.client.listConversations()).items).toEqual([]);
});

test('keeps an unsent message', async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'menu');
  shop.messenger.sendErrorByRecipientId.set(MARTA.senderId, new SendError('unavailable'));
  await shop.client.sendReply(customerId, { text: 'Hello' });

  await runRetentionAfterDays(shop, 91);

  expect(await listTranscript(shop, customerId)).toMatchObject([{ text: 'Hello' }]);
});

test('keeps the open prompt answerable', async () => {
  const shop = await createOpenShop();
  await startConversation(shop, 'menu');

  await runRetentionAfterDays(shop, 91);

  expect(
    findLastPromptSentBefore(shop.context, MARTA.senderId, shop.clock.getTime()),
  ).toMatchObject({ kind: 'product_menu' });
});

test('removes the text of the open prompt', async () => {
  const shop = await createOpenShop();
  await requestOrderSummary(shop);

  await runRetentionAfterDays(shop, 91);

  expect(shop.context.database.select().from(outgoingMessages).all()).toMatchObject([{ text: '' }]);
});

test('deletes more messages than one batch holds', async () => {
  const shop = await createOpenShop();
  const rows = Array.from({ length: 450 }, (_, index) => ({
    ...MARTA,
    senderTimestamp: index,
    text: 'hi',
    receivedAt: index,
    handledAt: index,
  }));
  shop.context.database.insert(incomingMessages).values(rows).run();

  await runRetentionAfterDays(shop, 0);

  expect(shop.context.database.select().from(incomingMessages).all()).toEqual([]);
});
