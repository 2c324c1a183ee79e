import { expect, test, vi } from 'vitest';
import { listSentTexts, MARTA, sendCustomerMessage } from '../../test/chat.ts';
import { createManualOrder, createOpenShop } from '../../test/shop.ts';
import { SendError } from '../messaging/Messenger.ts';
import { releaseWithheldMessages } from '../messaging/undeliveredMessages.ts';

const PAID_NOTICE = expect.stringContaining('is paid');

/** The attempt to send the paid notice reveals the changed safety number. */
async function createShopWithWithheldNotice() {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);
  vi.spyOn(shop.messenger, 'sendMessage').mockImplementationOnce(async () => {
    shop.messenger.changeIdentity(MARTA.senderId);
    throw new SendError('unavailable');
  });
  await shop.client.markOrderPaid(order.id);
  await listSentTexts(shop);
  return { ...shop, order };
}

test('withholds a notice that was queued before the change', async () => {
  const shop = await createShopWithWithheldNotice();

  expect((await shop.client.listUndeliveredMessages()).items).toMatchObject([
    { text: PAID_NOTICE, failureCode: 'identity_changed', recipientName: MARTA.senderName },
  ]);
});

test('does not send a withheld notice on retry', async () => {
  const shop = await createShopWithWithheldNotice();

  await shop.client.retryUndeliveredMessages();

  expect(await listSentTexts(shop)).not.toContainEqual(PAID_NOTICE);
});

test('withholds later notices about an earlier order', async () => {
  const shop = await createShopWithWithheldNotice();

  await shop.client.fulfilOrder(shop.order.id);

  expect(await listSentTexts(shop)).not.toContainEqual(expect.stringContaining('on its way'));
});

test('answers the customer while a notice is withheld', async () => {
  const shop = await createShopWithWithheldNotice();

  expect(await sendCustomerMessage(shop, 'menu')).toContain('Test Oil');
});

test('sends a withheld notice once it is released', async () => {
  const shop = await createShopWithWithheldNotice();

  releaseWithheldMessages(shop.context, MARTA.senderId);

  expect((await listSentTexts(shop)).at(-1)).toEqual(PAID_NOTICE);
});
