import { expect, test } from 'vitest';
import { advanceUptime } from '../../test/advanceUptime.ts';
import { MARTA, TOM } from '../../test/chat.ts';
import { listTranscript, startConversation } from '../../test/conversations.ts';
import { createTestServer } from '../../test/createTestServer.ts';
import { FakeClock } from '../../test/fakes/FakeClock.ts';
import { createOpenShop, requestOrderSummary } from '../../test/shop.ts';
import { incomingMessages, outgoingMessages } from '../db/schema/messaging.ts';
import { SendError } from '../messaging/Messenger.ts';
import { findLastPromptSentBefore } from '../messaging/outbox.ts';
import { DAY_MS } from '../runtime/Clock.ts';
import { deleteExpiredMessages } from './deleteExpiredMessages.ts';

function runRetentionAfterDays(shop, dayCount) {
  advanceUptime(shop, dayCount * DAY_MS);
  return deleteExpiredMessages(shop.context);
}

/** Stops a shop that has one chat, and starts it with a clock that is `dayCount` days later. */
async function restartWithLaterClock(dayCount) {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'menu');
  await shop.stop();
  const clock = new FakeClock();
  clock.advanceTime(dayCount * DAY_MS);
  return { ...(await createTestServer({ directory: shop.directory, clock })), clock, customerId };
}

async function startConversationWithClockOffset(shop, offsetMs) {
  shop.clock.advanceTime(offsetMs);
  const customerId = await startConversation(shop, 'menu', TOM);
  shop.clock.advanceTime(-offsetMs);
  return customerId;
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

test('keeps the messages when the server starts with its clock ten years ahead', async () => {
  const shop = await restartWithLaterClock(3_650);
  shop.messenger.receiveMessage({ ...TOM, text: 'hi', senderTimestamp: Date.now() });

  await deleteExpiredMessages(shop.context);

  expect(await listTranscript(shop, shop.customerId)).toHaveLength(2);
});

test('deletes the messages after 200 days of downtime once a sender confirms the date', async () => {
  const shop = await restartWithLaterClock(200);
  shop.messenger.receiveMessage({ ...TOM, text: 'hi', senderTimestamp: shop.clock.getTime() });

  await deleteExpiredMessages(shop.context);

  expect(await listTranscript(shop, shop.customerId)).toEqual([]);
});

test('keeps the messages that were stored while the clock was a year behind', async () => {
  const shop = await createOpenShop();
  await startConversation(shop, 'menu');
  const customerId = await startConversationWithClockOffset(shop, -365 * DAY_MS);

  await runRetentionAfterDays(shop, 1);

  expect(await listTranscript(shop, customerId)).toHaveLength(2);
});

test('deletes the messages that follow those stored while the clock was a year ahead', async () => {
  const shop = await createOpenShop();
  await startConversationWithClockOffset(shop, 365 * DAY_MS);
  const customerId = await startConversation(shop, 'menu');

  await runRetentionAfterDays(shop, 91);

  expect(await listTranscript(shop, customerId)).toEqual([]);
});
