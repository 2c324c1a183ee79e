import { expect, test } from 'vitest';
import { MARTA, sendCustomerMessages, TOM } from '../../test/chat.ts';
import { collectPages, listTranscript, startConversation } from '../../test/conversations.ts';
import { createOpenShop } from '../../test/shop.ts';

test.each([1, 4])('pages the transcript in chat order with limit=%i', async (limit) => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'hi');
  await startConversation(shop, 'hi', TOM);
  for (const text of ['menu', '1 test oil', 'cart']) {
    shop.clock.advanceTime(1000);
    await sendCustomerMessages(shop, [text]);
  }

  const messages = await collectPages((cursor) =>
    shop.client.listMessages(customerId, { cursor, limit }),
  );

  expect(messages.map((message) => message.text).toReversed()).toEqual(
    shop.messenger.getLog(MARTA.senderId).map((message) => message.text),
  );
});

test("distinguishes the owner's replies from automatic ones", async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'human');

  await shop.client.sendReply(customerId, { text: 'How can I help?' });

  const messages = await listTranscript(shop, customerId);
  expect(messages.map((message) => message.author)).toEqual(['customer', 'shop', 'owner']);
});

test('lists a voice note as an attachment', async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'hi');

  shop.messenger.receiveMessage({ ...MARTA, text: '', attachmentKind: 'voice' });

  expect(await listTranscript(shop, customerId)).toContainEqual(
    expect.objectContaining({ attachments: [{ kind: 'voice', fileName: null }] }),
  );
});
