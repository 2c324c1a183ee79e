import { expect, test, vi } from 'vitest';
import { listSentTexts, MARTA, sendCustomerMessage, TOM } from '../../test/chat.ts';
import { createTestServer } from '../../test/createTestServer.ts';
import { createManualOrder, createOpenShop } from '../../test/shop.ts';
import { HOUR_MS } from '../runtime/Clock.ts';
import { findNextUnhandledMessage, storeIncomingMessage } from './incomingQueue.ts';
import { SendError } from './Messenger.ts';
import { enqueueMessage } from './outbox.ts';

async function createShopWithRateLimitedNotice() {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);
  shop.messenger.sendErrorByRecipientId.set(MARTA.senderId, new SendError('rate_limited', HOUR_MS));
  await shop.client.markOrderPaid(order.id);
  await expect
    .poll(() => shop.client.getServerStatus())
    .toMatchObject({ undeliveredMessageCount: 1 });
  return { ...shop, order };
}

test('shows a rate-limited notice as undelivered on the timeline', async () => {
  const shop = await createShopWithRateLimitedNotice();

  const { timeline } = await shop.client.getOrder(shop.order.id);

  expect(timeline.at(-1)).toMatchObject({ type: 'pay', noticeStatus: 'undelivered' });
});

test('sends queued messages in order once the rate limit ends', async () => {
  const shop = await createShopWithRateLimitedNotice();
  await shop.client.fulfilOrder(shop.order.id);

  shop.messenger.sendErrorByRecipientId.clear();
  shop.clock.advanceTime(HOUR_MS);

  expect((await listSentTexts(shop)).slice(-2)).toEqual([
    expect.stringContaining('is paid'),
    expect.stringContaining('on its way'),
  ]);
});

test('answers other customers while one customer’s sends fail', async () => {
  const shop = await createShopWithRateLimitedNotice();

  expect(await sendCustomerMessage(shop, 'hi', TOM)).toContain('Test Oil');
});

test('sends a queued notice after a restart', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);
  shop.messenger.status = { ...shop.messenger.status, state: 'disconnected' };
  await shop.client.markOrderPaid(order.id);
  await shop.stop();

  const restartedServer = await createTestServer({ directory: shop.directory });

  expect(await listSentTexts(restartedServer)).toEqual([expect.stringContaining('is paid')]);
});

test('handles a message that is delivered twice once', async () => {
  const shop = await createOpenShop();
  const message = { ...MARTA, text: '1 test oil', senderTimestamp: 1 };

  shop.messenger.receiveMessage(message);
  shop.messenger.receiveMessage(message);

  expect(await listSentTexts(shop)).toEqual([expect.stringContaining('1 × Test Oil')]);
});

test('commits an incoming message before the listener returns', async () => {
  const { context, messenger } = await createTestServer();

  messenger.receiveMessage({ ...MARTA, text: 'yes' });

  expect(context.database.$client.inTransaction).toBe(false);
  expect(findNextUnhandledMessage(context, MARTA.senderId)).toMatchObject({ text: 'yes' });
});

test('handles a stored message once after a restart', async () => {
  const shop = await createOpenShop();
  storeIncomingMessage(shop.context, {
    ...MARTA,
    text: '1 test oil',
    senderTimestamp: 1,
    attachmentKind: null,
    deliveryDelayMs: 0,
  });
  await shop.stop();

  const restartedServer = await createTestServer({ directory: shop.directory });

  expect(await listSentTexts(restartedServer)).toEqual([expect.stringContaining('1 × Test Oil')]);
});

test('starts a send only after the recipient’s previous send has settled', async () => {
  const server = await createTestServer();
  let resolveFirstSend;
  vi.spyOn(server.messenger, 'sendMessage').mockReturnValueOnce(
    new Promise((resolve) => (resolveFirstSend = resolve)),
  );

  enqueueMessage(server.context, MARTA.senderId, { text: 'first' });
  enqueueMessage(server.context, MARTA.senderId, { text: 'second' });
  await sendCustomerMessage(server, 'help', TOM);
  const earlyMessages = [...server.messenger.getLog(MARTA.senderId)];
  resolveFirstSend();

  expect(earlyMessages).toEqual([]);
});
