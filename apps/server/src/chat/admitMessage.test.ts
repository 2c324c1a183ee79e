import { expect, test } from 'vitest';
import {
  listSentTexts,
  MARTA,
  sendCustomerMessage,
  sendCustomerMessages,
  TOM,
} from '../../test/chat.ts';
import { getTestConversation, updateTestConversation } from '../../test/conversationRows.ts';
import {
  createConfirmedOrder,
  createOpenShop,
  requestOrderSummary,
  updateTestProfile,
} from '../../test/shop.ts';
import { updateCustomer } from '../customers/customers.ts';
import { recordIdentityChange } from '../customers/recordIdentityChange.ts';
import { DAY_MS, MINUTE_MS } from '../runtime/Clock.ts';
import { MAX_MESSAGES_PER_MINUTE } from './admitMessage.ts';

const NEUTRAL_REPLY = 'Hello. If you have an invite code, please send it here.';

async function createInviteOnlyShop() {
  const shop = await createOpenShop();
  await updateTestProfile(shop, { access: 'invite', name: 'Fern & Field' });
  return { ...shop, invite: await shop.client.createInvite({ label: 'Marta' }) };
}

function updateTestCustomer(shop, changes) {
  updateCustomer(shop.context, getTestConversation(shop).customerId, changes);
}

function changeSafetyNumber(shop) {
  recordIdentityChange(shop.context, MARTA.senderId);
  shop.clock.advanceTime(MINUTE_MS);
}

function sendFlood(shop) {
  for (let index = 0; index < MAX_MESSAGES_PER_MINUTE + 30; index++)
    shop.messenger.receiveMessage({ ...MARTA, text: 'cart' });
}

test('gives an uninvited stranger one neutral reply and no product', async () => {
  const shop = await createInviteOnlyShop();

  await sendCustomerMessages(shop, ['hi', 'menu', 'test oil', '1 test oil', 'lab report', 'help']);

  expect(await listSentTexts(shop)).toEqual([NEUTRAL_REPLY]);
});

test('repeats the neutral reply after a day', async () => {
  const shop = await createInviteOnlyShop();
  await sendCustomerMessage(shop, 'hi');
  shop.clock.advanceTime(DAY_MS);

  expect(await sendCustomerMessage(shop, 'hi')).toBe(NEUTRAL_REPLY);
});

test('answers an invite code in a sentence with the welcome and the menu', async () => {
  const shop = await createInviteOnlyShop();

  expect(await sendCustomerMessage(shop, `Dana gave me the code ${shop.invite.code}`)).toMatch(
    /^Welcome to Fern & Field!\n\n1\. Test Oil/,
  );
});

test('takes an order that comes with an invite code', async () => {
  const shop = await createInviteOnlyShop();

  expect(await sendCustomerMessage(shop, `${shop.invite.code} 2 test oil`)).toContain(
    '2 × Test Oil',
  );
});

test('stops the checkout of a customer whose invite is revoked', async () => {
  const shop = await createInviteOnlyShop();
  await sendCustomerMessage(shop, shop.invite.code);
  await requestOrderSummary(shop);
  await shop.client.revokeInvite(shop.invite.id);

  expect(await sendCustomerMessage(shop, 'yes')).toContain('can’t take new orders');
});

test('ignores a blocked customer', async () => {
  const shop = await createOpenShop();
  updateTestCustomer(shop, { isBlocked: true });

  expect(await sendCustomerMessage(shop, 'human')).toBe('');
  expect(getTestConversation(shop).isEscalated).toBe(false);
});

test('escalates without a reply while the assistant is paused', async () => {
  const shop = await createOpenShop();
  updateTestConversation(shop, { isAssistantPaused: true });

  expect(await sendCustomerMessage(shop, '1 test oil')).toBe('');
  expect(getTestConversation(shop)).toMatchObject({ isEscalated: true, cart: [] });
});

test.each(['status', 'same as last time', 'pay', 'cancel', '1'])(
  'withholds an earlier order from %j after a change of safety number',
  async (text) => {
    const shop = await createOpenShop();
    await createConfirmedOrder(shop);
    changeSafetyNumber(shop);

    expect(await sendCustomerMessage(shop, text)).not.toMatch(/1001|Test Oil/);
  },
);

test('withholds the saved address after a change of safety number', async () => {
  const shop = await createOpenShop();
  await createConfirmedOrder(shop);
  changeSafetyNumber(shop);

  expect(await sendCustomerMessages(shop, ['1 test oil', 'checkout'])).toContain(
    'send your full name',
  );
});

test('withholds an open summary after a change of safety number', async () => {
  const shop = await createOpenShop();
  await requestOrderSummary(shop);
  changeSafetyNumber(shop);

  expect(await sendCustomerMessage(shop, 'yes')).not.toMatch(/Alder|confirmed\./);
  expect(await sendCustomerMessage(shop, 'checkout')).toContain('cart is empty');
});

test('takes a new order after a change of safety number', async () => {
  const shop = await createOpenShop();
  await sendCustomerMessage(shop, '5 test oil');
  changeSafetyNumber(shop);

  expect(await createConfirmedOrder(shop)).toMatchObject({ state: 'confirmed', totalMinor: 1750 });
});

test('restores the cart once the owner has confirmed the person', async () => {
  const shop = await createOpenShop();
  await sendCustomerMessage(shop, '2 test oil');
  changeSafetyNumber(shop);
  await sendCustomerMessage(shop, 'cart');
  updateTestCustomer(shop, { identityChangedAt: null });

  expect(await sendCustomerMessage(shop, 'cart')).toContain('2 × Test Oil');
});

test('answers a flood with one notice and then stays silent', async () => {
  const shop = await createOpenShop();

  sendFlood(shop);

  expect((await listSentTexts(shop)).slice(MAX_MESSAGES_PER_MINUTE)).toEqual([
    expect.stringContaining('wait a minute'),
  ]);
});

test('answers another customer before a flood has been handled', async () => {
  const shop = await createOpenShop();
  sendFlood(shop);

  expect(await sendCustomerMessage(shop, 'menu', TOM)).toContain('Test Oil');
  expect(getTestConversation(shop).rateWindowMessageCount).toBeLessThan(MAX_MESSAGES_PER_MINUTE);
});

test('answers a throttled customer again after a minute', async () => {
  const shop = await createOpenShop();
  updateTestConversation(shop, {
    rateWindowStartedAt: shop.clock.getTime(),
    rateWindowMessageCount: 500,
  });
  shop.clock.advanceTime(MINUTE_MS);

  expect(await sendCustomerMessage(shop, 'menu')).toContain('Test Oil');
});

test.each([
  ['characters', '1 test oil, '.repeat(5000)],
  ['tokens', '1 oil, '.repeat(101)],
])('refuses a message with too many %s', async (_description, text) => {
  const shop = await createOpenShop();

  expect(await sendCustomerMessage(shop, text)).toContain('too long');
});
