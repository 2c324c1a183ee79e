import { expect, test } from 'vitest';
import { listSentTexts, MARTA, sendCustomerMessage, TOM } from '../../test/chat.ts';
import {
  createShopWithApproval,
  getLatestOrderState,
  LICENCE_CHECK,
  placeTestOrder,
} from '../../test/checks.ts';
import { recordIdentityChange } from '../customers/recordIdentityChange.ts';

const APPROVAL = { state: 'approved' };
const DECLINE = { state: 'declined', reason: 'The licence has expired.' };

test('confirms the order and tells the customer after an approval', async () => {
  const shop = await createShopWithApproval();

  await shop.client.decideApproval(shop.approval.id, APPROVAL);

  expect((await listSentTexts(shop)).slice(-2)).toEqual([
    'Your licence details are approved.',
    expect.stringContaining('Order #1001 is confirmed'),
  ]);
});

test('cancels the order after a decline', async () => {
  const shop = await createShopWithApproval();

  await shop.client.decideApproval(shop.approval.id, DECLINE);

  expect(await getLatestOrderState(shop)).toBe('cancelled');
});

test('sends the reason of a decline to the customer', async () => {
  const shop = await createShopWithApproval();

  await shop.client.decideApproval(shop.approval.id, DECLINE);

  expect((await listSentTexts(shop)).at(-1)).toContain(DECLINE.reason);
});

test('lets a declined customer try again', async () => {
  const shop = await createShopWithApproval();
  await shop.client.decideApproval(shop.approval.id, DECLINE);

  expect(await placeTestOrder(shop)).toContain(LICENCE_CHECK.message);
});

test.each([
  ['missing', undefined],
  ['blank', '  '],
  ['over 500 characters', 'x'.repeat(501)],
])('rejects a decline whose reason is %s', async (_description, reason) => {
  const { client, approval } = await createShopWithApproval();

  await expect(
    client.decideApproval(approval.id, { state: 'declined', reason }),
  ).rejects.toMatchObject({
    fieldErrors: { reason: expect.any(String) },
  });
});

test.each([
  [APPROVAL, 'confirmed'],
  [DECLINE, 'cancelled'],
])('applies %j to every order that waits for it', async (decision, state) => {
  const shop = await createShopWithApproval();
  await placeTestOrder(shop);

  await shop.client.decideApproval(shop.approval.id, decision);

  expect((await shop.client.listOrders()).items).toMatchObject([{ state }, { state }]);
});

test('sends nothing for a repeated decision', async () => {
  const shop = await createShopWithApproval();
  await shop.client.decideApproval(shop.approval.id, APPROVAL);
  const expectedTexts = await listSentTexts(shop);

  await shop.client.decideApproval(shop.approval.id, APPROVAL);

  expect(await listSentTexts(shop)).toEqual(expectedTexts);
});

test('rejects the opposite of an earlier decision', async () => {
  const { client, approval } = await createShopWithApproval();
  await client.decideApproval(approval.id, DECLINE);

  await expect(client.decideApproval(approval.id, APPROVAL)).rejects.toMatchObject({
    code: 'approval_closed',
  });
});

test('counts an approval on Home until it is decided', async () => {
  const { client, approval } = await createShopWithApproval();
  const fetchCount = async () =>
    (await client.getHomeSummary()).pendingActionCounts.customerApprovals;
  expect(await fetchCount()).toBe(1);

  await client.decideApproval(approval.id, APPROVAL);

  expect(await fetchCount()).toBe(0);
});

test('keeps a decided approval readable after its check is deleted', async () => {
  const { client, approval, check } = await createShopWithApproval();
  await client.decideApproval(approval.id, DECLINE);

  await client.deleteCheck(check.id);

  expect(
    (await client.listApprovals({ kind: 'customer_check', state: 'closed' })).items,
  ).toMatchObject([{ ...DECLINE, payload: approval.payload }]);
});

test('pages approvals newest first', async () => {
  const shop = await createShopWithApproval();
  await placeTestOrder(shop, { sender: TOM });
  await sendCustomerMessage(shop, 'Tom Okafor B67890', TOM);

  const firstPage = await shop.client.listApprovals({ limit: 1 });
  const secondPage = await shop.client.listApprovals({ limit: 1, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ customerName: 'Tom Okafor' }]);
  expect(secondPage).toMatchObject({ items: [{ customerName: 'Marta Díaz' }], nextCursor: null });
});

test('withholds the notice of an approval after a change of safety number', async () => {
  const shop = await createShopWithApproval();
  const earlierTexts = await listSentTexts(shop);
  recordIdentityChange(shop.context, MARTA.senderId);

  await shop.client.decideApproval(shop.approval.id, { state: 'approved' });

  expect(await listSentTexts(shop)).toEqual(earlierTexts);
});
