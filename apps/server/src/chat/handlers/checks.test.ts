import { expect, test } from 'vitest';
import {
  listSentTexts,
  MARTA,
  sendCustomerMessage,
  sendCustomerMessages,
  TOM,
} from '../../../test/chat.ts';
import {
  AGE_CHECK,
  AGREEMENT_CHECK,
  createShopWithApproval,
  createShopWithChecks,
  getLatestOrderState,
  ID_CHECK,
  LICENCE_CHECK,
  placeTestOrder,
} from '../../../test/checks.ts';
import { getLatestOrder, requestOrderSummary, updateTestProfile } from '../../../test/shop.ts';
import { findOrderQuestion } from '../../checks/checkQuestions.ts';
import { HOUR_MS } from '../../runtime/Clock.ts';

const QUALIFIED_YES = "yes but I'm 17";
const ADDRESS_TEXT = 'Marta Díaz, 48 Alder Street, Portland OR 97205, United States';

async function createShopAtQuestion(...checks) {
  const shop = await createShopWithChecks(...checks);
  await placeTestOrder(shop);
  return shop;
}

/** Delivers messages that Signal received an hour ago, while the computer slept. */
function deliverDelayedMessages(shop, texts) {
  shop.clock.advanceTime(2 * HOUR_MS);
  for (const text of texts)
    shop.messenger.receiveMessage({ ...MARTA, text, deliveryDelayMs: HOUR_MS });
  return listSentTexts(shop);
}

test('takes an order with all four check types from chat through approval to payment', async () => {
  const shop = await createShopWithChecks(ID_CHECK, LICENCE_CHECK, AGREEMENT_CHECK, AGE_CHECK);

  expect(await placeTestOrder(shop)).toContain(AGE_CHECK.message);
  expect(await sendCustomerMessage(shop, 'Yes!')).toContain(AGREEMENT_CHECK.message);
  expect(await sendCustomerMessage(shop, 'I agree')).toContain(LICENCE_CHECK.message);
  expect(await sendCustomerMessage(shop, 'Dana Reyes 1234567893')).toContain(ID_CHECK.providerUrl);
  expect(await sendCustomerMessage(shop, 'https://verify.example.com/r/1')).toContain(
    'will review',
  );
  for (const approval of (await shop.client.listApprovals()).items) {
    expect(await getLatestOrderState(shop)).toBe('awaiting_checks');
    await shop.client.decideApproval(approval.id, { state: 'approved' });
  }
  expect(await sendCustomerMessage(shop, '1')).toContain('Pay to account 123.');

  const order = await shop.client.markOrderPaid((await getLatestOrder(shop)).id);
  expect(order.state).toBe('paid');
});

test('asks a check with the order number and what to reply', async () => {
  const shop = await createShopWithChecks(AGE_CHECK);

  expect(await placeTestOrder(shop)).toBe(
    'Before we confirm order #1001:\nAre you 18 or older?\n\nReply yes or no.',
  );
});

test.each([QUALIFIED_YES, 'ok', '25', 'I am 25 years old', '👍'])(
  'asks an age check again after "%s"',
  async (text) => {
    const shop = await createShopAtQuestion(AGE_CHECK);

    expect(await sendCustomerMessage(shop, text)).toContain('Reply yes or no.');
    expect(await getLatestOrderState(shop)).toBe('awaiting_checks');
  },
);

test.each([
  ['the address prompt', ['1 test oil', 'checkout', QUALIFIED_YES, ADDRESS_TEXT, 'yes']],
  ['the summary', ['1 test oil', 'checkout', ADDRESS_TEXT, QUALIFIED_YES, 'yes']],
])('still asks an age check after a qualified yes at %s', async (_description, texts) => {
  const shop = await createShopWithChecks(AGE_CHECK);

  expect(await sendCustomerMessages(shop, texts)).toContain(AGE_CHECK.message);
  expect(await getLatestOrder(shop)).toMatchObject({
    state: 'awaiting_checks',
    lines: [{ qty: 1 }],
  });
});

test('does not pass an age check with a second yes that was sent while the computer slept', async () => {
  const shop = await createShopWithChecks(AGE_CHECK);
  await requestOrderSummary(shop);

  await deliverDelayedMessages(shop, ['yes', 'yes']);

  expect((await shop.client.listOrders()).items).toMatchObject([{ state: 'awaiting_checks' }]);
});

test('does not pass the next check with a repeated yes to the previous one', async () => {
  const shop = await createShopAtQuestion(AGE_CHECK, AGREEMENT_CHECK);

  await deliverDelayedMessages(shop, ['yes', 'yes']);

  expect(await getLatestOrderState(shop)).toBe('awaiting_checks');
});

test.each([AGE_CHECK, LICENCE_CHECK, ID_CHECK])(
  'cancels the order after no to $type',
  async (check) => {
    const shop = await createShopAtQuestion(check);

    await sendCustomerMessage(shop, 'no');

    expect(await getLatestOrder(shop)).toMatchObject({
      state: 'cancelled',
      cancelReason: 'check_failed',
    });
  },
);

test('does not ask a customer again who has passed', async () => {
  const shop = await createShopAtQuestion(AGE_CHECK);
  await sendCustomerMessage(shop, 'yes');

  expect(await placeTestOrder(shop)).toContain('Order #1002 is confirmed');
});

test('does not count one customer’s pass for another', async () => {
  const shop = await createShopAtQuestion(AGE_CHECK);
  await sendCustomerMessage(shop, 'yes');

  expect(await placeTestOrder(shop, { sender: TOM })).toContain(AGE_CHECK.message);
});

test.each(['pay', 'status'])('repeats the open question after %s', async (command) => {
  const shop = await createShopAtQuestion(AGE_CHECK);

  await sendCustomerMessages(shop, ['menu', command, 'yes']);

  expect(await getLatestOrderState(shop)).toBe('confirmed');
});

test('says that the owner is reviewing after pay', async () => {
  const shop = await createShopWithApproval();

  expect(await sendCustomerMessage(shop, 'pay')).toContain('The owner will review your details');
});

test.each([
  ['es', 'Sí', '¡SI!', 'Responde sí o no.'],
  ['fr', 'oui', 'J’accepte', 'Répondez oui ou non.'],
  ['de', 'ja', 'Ja.', 'Antworten Sie mit ja oder nein.'],
  ['it', 'sì', 'si', 'Rispondi sì o no.'],
  ['pt-BR', 'sim', 'Sim, concordo', 'Responda sim ou não.'],
])('asks and passes a check in %s', async (language, confirmation, answer, expectedInstruction) => {
  const shop = await createShopWithChecks(AGREEMENT_CHECK);
  await requestOrderSummary(shop);
  await updateTestProfile(shop, { language });

  expect(await sendCustomerMessage(shop, confirmation)).toContain(expectedInstruction);
  await sendCustomerMessage(shop, answer);
  expect(await getLatestOrderState(shop)).toBe('confirmed');
});

test.each([[['Dana Reyes', 'A12345']], [['A12345', 'dana reyes']]])(
  'collects licence details from the messages %j',
  async (replies) => {
    const { approval } = await createShopWithApproval(LICENCE_CHECK, replies);

    expect(approval.payload).toMatchObject({
      name: expect.stringMatching(/^dana reyes$/i),
      number: 'A12345',
    });
  },
);

test.each(['2 Test Oil', 'What is an NPI?', 'what about order 1001'])(
  'does not take "%s" for licence details',
  async (text) => {
    const shop = await createShopAtQuestion(LICENCE_CHECK);

    await sendCustomerMessage(shop, text);

    const order = await getLatestOrder(shop);
    expect(findOrderQuestion(shop.context, order.id).licenceDraft).toBeNull();
  },
);

test.each([
  ['Here it is: https://verify.example.com/r/1?key=a.', 'https://verify.example.com/r/1?key=a'],
  ['http://verify.example.com/r/1', 'http://verify.example.com/r/1'],
  ['Done', null],
  ['all done, thanks', null],
])('submits "%s" as the ID link %s', async (text, expectedLink) => {
  const { approval } = await createShopWithApproval(ID_CHECK, [text]);

  expect(approval.payload).toMatchObject({ type: 'id_link', link: expectedLink });
});

test('does not submit an ID check that is not done yet', async () => {
  const shop = await createShopAtQuestion(ID_CHECK);

  await sendCustomerMessage(shop, 'not done yet');

  expect((await shop.client.listApprovals()).items).toEqual([]);
});

test('takes a name that shares a word with a product', async () => {
  const shop = await createShopAtQuestion(LICENCE_CHECK);
  await shop.client.createProduct({ name: 'Rose water', priceMinor: 1500 });

  expect(await sendCustomerMessage(shop, 'Rose Miller')).toBe('What is the licence number?');
});

test('does not take "one moment" for the missing name', async () => {
  const { approval } = await createShopWithApproval(LICENCE_CHECK, [
    'A12345',
    'one moment',
    'Dana Reyes',
  ]);

  expect(approval.payload).toMatchObject({ name: 'Dana Reyes', number: 'A12345' });
});

test.each(['why do you need that', 'how much is shipping', 'when will i get it', 'hello??', 'lol'])(
  'asks the open check again after %j',
  async (text) => {
    const shop = await createShopAtQuestion(AGE_CHECK);

    expect(await sendCustomerMessage(shop, text)).toMatch(/18 or older\?\n\nReply yes or no\.$/);
  },
);
