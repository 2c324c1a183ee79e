import { expect, test, vi } from 'vitest';
import { listSentTexts, MARTA, sendCustomerMessage } from '../../test/chat.ts';
import { createTestServer } from '../../test/createTestServer.ts';
import { createCryptoShop } from '../../test/payments.ts';
import { createConfirmedOrder, getLatestOrder } from '../../test/shop.ts';
import { findNextUnhandledMessage } from '../messaging/incomingQueue.ts';
import { SendError } from '../messaging/Messenger.ts';
import { HOUR_MS, MINUTE_MS } from '../runtime/Clock.ts';

function receiveAndHandleMessage(shop, message: object) {
  shop.messenger.receiveMessage({ ...MARTA, ...message });
  return expect.poll(() => findNextUnhandledMessage(shop.context, MARTA.senderId)).toBeUndefined();
}

/** Restarts a shop an hour after it queued the network list, which it never recorded as sent. */
async function restartWithUnconfirmedPrompt() {
  const shop = await createCryptoShop();
  await createConfirmedOrder(shop);
  shop.messenger.status.state = 'disconnected';
  await receiveAndHandleMessage(shop, { text: '2' });
  await shop.stop();
  shop.clock.advanceTime(HOUR_MS);
  const server = await createTestServer({ directory: shop.directory, clock: shop.clock });
  await listSentTexts(server);
  return server;
}

test('does not apply a reply to the prompt before a send that a crash has interrupted', async () => {
  const server = await restartWithUnconfirmedPrompt();

  await receiveAndHandleMessage(server, { text: '1', deliveryDelayMs: 30 * MINUTE_MS });

  expect((await getLatestOrder(server)).paymentMethod).toBeNull();
});

test('applies a reply to a prompt that was sent again after a crash', async () => {
  const server = await restartWithUnconfirmedPrompt();

  await sendCustomerMessage(server, '1');

  expect((await getLatestOrder(server)).paymentMethod).toBe('crypto');
});

test('does not apply a reply to the prompt before a send that has timed out', async () => {
  const shop = await createCryptoShop();
  await createConfirmedOrder(shop);
  shop.messenger.sendErrorByRecipientId.set(MARTA.senderId, new SendError('unavailable'));
  await receiveAndHandleMessage(shop, { text: '2' });
  await expect
    .poll(() => shop.client.getServerStatus())
    .toMatchObject({ undeliveredMessageCount: 1 });

  await receiveAndHandleMessage(shop, { text: '1' });

  expect((await getLatestOrder(shop)).paymentMethod).toBeNull();
});

test('does not apply a reply to the prompt before a send that was confirmed late', async () => {
  const shop = await createCryptoShop();
  await createConfirmedOrder(shop);
  vi.spyOn(shop.messenger, 'sendMessage').mockImplementationOnce(async () => {
    shop.clock.advanceTime(HOUR_MS);
    shop.messenger.receiveMessage({ ...MARTA, text: '1', deliveryDelayMs: 30 * MINUTE_MS });
  });

  await sendCustomerMessage(shop, '2');

  expect((await getLatestOrder(shop)).paymentMethod).toBeNull();
});
