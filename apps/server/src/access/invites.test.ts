import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MARTA, TOM } from '../../test/chat.ts';
import { createConfirmedOrder, createOpenShop, updateTestProfile } from '../../test/shop.ts';
import { upsertCustomer } from '../customers/customers.ts';
import { DAY_MS } from '../runtime/Clock.ts';
import { claimNeutralReply, getCustomerAccess } from './customerAccess.ts';
import { redeemInviteCode } from './invites.ts';

const getCustomerId = ({ context }, sender = MARTA) =>
  upsertCustomer(context, sender.senderId, sender.senderName).id;
const getAccess = (shop, sender = MARTA) =>
  getCustomerAccess(shop.context, getCustomerId(shop, sender));
const redeemCode = (shop, text, sender = MARTA) =>
  redeemInviteCode(shop.context, getCustomerId(shop, sender), text);

async function createInviteOnlyShop() {
  const shop = await createOpenShop();
  await updateTestProfile(shop, { access: 'invite' });
  return { ...shop, invite: await shop.client.createInvite({ label: 'Marta' }) };
}

test('treats a stranger as uninvited', async () => {
  expect(getAccess(await createInviteOnlyShop())).toBe('uninvited');
});

test('admits the sender of a code in lower case without its hyphen', async () => {
  const shop = await createInviteOnlyShop();

  redeemCode(shop, `Hi, my invitation is ${shop.invite.code.toLowerCase().replace('-', '')}!`);

  expect(getAccess(shop)).toBe('admitted');
});

test('returns the message without the code', async () => {
  const shop = await createInviteOnlyShop();

  expect(redeemCode(shop, `${shop.invite.code} 2 test oil`)).toEqual({
    remainingText: '2 test oil',
  });
});

test('admits only the first sender of a code', async () => {
  const shop = await createInviteOnlyShop();
  redeemCode(shop, shop.invite.code);

  redeemCode(shop, shop.invite.code, TOM);

  expect(getAccess(shop, TOM)).toBe('uninvited');
});

test('refuses a code that was revoked before use', async () => {
  const shop = await createInviteOnlyShop();
  await shop.client.revokeInvite(shop.invite.id);

  expect(redeemCode(shop, shop.invite.code)).toBeNull();
});

test('keeps access revoked when the used code is sent again', async () => {
  const shop = await createInviteOnlyShop();
  redeemCode(shop, shop.invite.code);
  await shop.client.revokeInvite(shop.invite.id);

  redeemCode(shop, shop.invite.code);

  expect(getAccess(shop)).toBe('revoked');
});

test('admits a revoked customer with a new invite', async () => {
  const shop = await createInviteOnlyShop();
  redeemCode(shop, shop.invite.code);
  await shop.client.revokeInvite(shop.invite.id);

  redeemCode(shop, (await shop.client.createInvite({ label: 'Marta again' })).code);

  expect(getAccess(shop)).toBe('admitted');
});

test('keeps access for a customer who ordered before the mode changed', async () => {
  const shop = await createOpenShop();
  await createConfirmedOrder(shop);

  await updateTestProfile(shop, { access: 'invite' });

  expect(getAccess(shop)).toBe('admitted');
});

test('allows one neutral reply a day', async () => {
  const shop = await createInviteOnlyShop();
  const claimReply = () => claimNeutralReply(shop.context, getCustomerId(shop));

  const sameDayResults = [claimReply(), claimReply()];
  shop.clock.advanceTime(DAY_MS);

  expect([...sameDayResults, claimReply()]).toEqual([true, false, true]);
});

test('lists invites on the profile', async () => {
  const shop = await createInviteOnlyShop();
  redeemCode(shop, shop.invite.code);

  expect((await shop.client.getProfile()).invites).toMatchObject([
    { code: shop.invite.code, label: 'Marta', used: true },
  ]);
});

test('returns the same invite for a repeated id', async () => {
  const { client } = await createOpenShop();
  const input = { id: randomUUID(), label: 'Tom' };

  expect(await client.createInvite(input)).toEqual(await client.createInvite(input));
});
