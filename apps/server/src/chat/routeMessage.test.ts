import { expect, test } from 'vitest';
import {
  listSentTexts,
  MARTA,
  sendCustomerMessage,
  sendCustomerMessages,
} from '../../test/chat.ts';
import { getTestConversation } from '../../test/conversationRows.ts';
import { createTranslatedShop } from '../../test/createTranslatedShop.ts';
import {
  createManualOrder,
  createOpenShop,
  createPaidOrder,
  getLatestOrder,
  requestOrderSummary,
  updateTestProfile,
} from '../../test/shop.ts';
import { enqueueMessage } from '../messaging/outbox.ts';

test.each([
  [
    'en',
    'Hello|two soaps and a candle please|checkout|Tom Price, 12 Mill Lane, Bath BA1 1AA, UK|yes|1',
    'Please pay €42.50',
  ],
  [
    'es',
    'Hola|quiero dos jabones y una vela|finalizar|Ana Ruiz, Calle Mayor 5, 28013 Madrid, España|sí|1',
    'paga 42,50\u00a0€',
  ],
  [
    'fr',
    'Bonjour|deux savons et une bougie svp|commander|Léa Martin, 12 rue de la Paix, 75002 Paris, France|oui|1',
    'régler 42,50\u00a0€',
  ],
  [
    'de',
    'Hallo|zwei Seifen und eine Kerze bitte|Kasse|Anna Weber, Hauptstraße 5, 10115 Berlin, Deutschland|ja|1',
    'zahlen Sie 42,50\u00a0€',
  ],
  [
    'it',
    'Ciao|vorrei due saponi e una candela|ordina|Giulia Rossi, Via Roma 10, 20121 Milano, Italia|sì|1',
    'è 42,50\u00a0€',
  ],
  [
    'pt-BR',
    'Oi|quero dois sabonetes e uma vela|finalizar|João Silva, Rua Augusta, 123, São Paulo, 01305-000, Brasil|sim|1',
    'pague €\u00a042,50',
  ],
])('takes a full order in %s without the model', async (language, script, expectedInstruction) => {
  const shop = await createTranslatedShop(language, { currency: 'EUR' });

  expect(await sendCustomerMessages(shop, script.split('|'))).toContain(expectedInstruction);
  expect(await getLatestOrder(shop)).toMatchObject({
    state: 'awaiting_payment',
    lines: [{ qty: 2 }, { qty: 1 }],
  });
});

test.each(['2 test oil', 'status', 'what a lovely stall', '👋'])(
  'starts the first reply to %j with the welcome',
  async (text) => {
    const shop = await createOpenShop();

    expect(await sendCustomerMessage(shop, text)).toMatch(/^Welcome!\n\n(?!Welcome)/);
  },
);

test('offers the language that a newcomer writes in', async () => {
  const shop = await createOpenShop();

  expect(await sendCustomerMessage(shop, 'Bonjour')).toContain('Pour continuer en français');
});

test('repeats the summary in the new language', async () => {
  const shop = await createOpenShop();
  await requestOrderSummary(shop);

  expect(await sendCustomerMessage(shop, 'auf Deutsch bitte')).toContain('Ihre Bestellung');
});

test('sends order notices in the customer’s language', async () => {
  const shop = await createOpenShop();
  await sendCustomerMessages(shop, ['language', '2']);

  await createPaidOrder(shop);

  expect((await listSentTexts(shop)).at(-1)).toContain('Pago recibido');
});

test('passes a report of payment to the owner', async () => {
  const shop = await createOpenShop();
  await createManualOrder(shop);

  await sendCustomerMessage(shop, 'I’ve just paid');

  expect(getTestConversation(shop).isEscalated).toBe(true);
});

test('leaves an order unpaid after a report of payment', async () => {
  const shop = await createOpenShop();
  await createManualOrder(shop);

  await sendCustomerMessage(shop, 'I’ve just paid');

  expect((await getLatestOrder(shop)).state).toBe('awaiting_payment');
});

test('passes a health question to the owner', async () => {
  const shop = await createOpenShop();

  expect(await sendCustomerMessage(shop, 'Does test oil help with eczema?')).toContain(
    'can’t give health advice',
  );
  expect(getTestConversation(shop).isEscalated).toBe(true);
});

test.each([
  ['how much is shipping?', 'Post · $5.00\n\nWe post on Mondays.'],
  ['can I return it?', 'Within 30 days.'],
])('answers %j with the owner’s policy', async (text, expected) => {
  const shop = await createOpenShop();
  await updateTestProfile(shop, {
    deliveryPolicy: 'We post on Mondays.',
    returnsPolicy: 'Within 30 days.',
  });

  expect(await sendCustomerMessage(shop, text)).toContain(expected);
});

test.each([
  'can I take the test oil for gout?',
  'test oil for gout?',
  'can I have the test oil with warfarin?',
])('passes %j to the owner although it has no health keyword', async (text) => {
  const shop = await createOpenShop();

  await sendCustomerMessage(shop, text);

  expect(getTestConversation(shop)).toMatchObject({ isEscalated: true, cart: [] });
});

test('answers a voice note and notes it for the owner', async () => {
  const shop = await createOpenShop();

  shop.messenger.receiveMessage({ ...MARTA, text: '', attachmentKind: 'voice' });

  expect((await listSentTexts(shop)).join()).toContain('I can only read text');
  expect(getTestConversation(shop).isEscalated).toBe(true);
});

test('reads the caption of a photo', async () => {
  const shop = await createOpenShop();

  shop.messenger.receiveMessage({ ...MARTA, text: '2 test oil', attachmentKind: 'image' });

  expect((await listSentTexts(shop)).at(-1)).toContain('2 × Test Oil');
});

test('places no order for a yes that may answer the owner', async () => {
  const shop = await createOpenShop();
  await requestOrderSummary(shop);
  enqueueMessage(shop.context, MARTA.senderId, { text: 'Is it a gift?', author: 'owner' });

  expect(await sendCustomerMessage(shop, 'yes')).toContain('Reply yes to confirm');
  expect(await sendCustomerMessage(shop, 'yes')).toContain('Order #1001 is confirmed');
});

test('does not interrupt a conversation with the owner', async () => {
  const shop = await createOpenShop();
  await sendCustomerMessage(shop, 'human');
  enqueueMessage(shop.context, MARTA.senderId, { text: 'How can I help?', author: 'owner' });

  expect(await sendCustomerMessage(shop, 'Could you wrap it in blue paper?')).toBe('');
});
