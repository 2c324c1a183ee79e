import { statSync } from 'node:fs';
import { pick } from 'es-toolkit/object';
import { expect, test, vi } from 'vitest';
import { listSentTexts, MARTA, TOM } from '../../test/chat.ts';
import { createShopWithApproval } from '../../test/checks.ts';
import { listTranscript, startConversation } from '../../test/conversations.ts';
import {
  createManualOrder,
  createOpenShop,
  createPaidOrder,
  getLatestOrder,
} from '../../test/shop.ts';
import { runRequestedCompaction } from '../db/compaction.ts';
import { getDatabasePath } from '../db/openDatabase.ts';
import { eraseCustomer } from './eraseCustomer.ts';

async function createFulfilledOrder(shop) {
  const { id, version } = await createPaidOrder(shop);
  await shop.client.updateOrder(id, { version, privateNote: 'Allergic to almonds' });
  await shop.client.fulfilOrder(id, { trackingText: 'UPS 1Z999' });
  await shop.client.refundOrder(id, { amountMinor: 100, reason: 'Left with a neighbour' });
  await listSentTexts(shop);
  return shop.client.getOrder(id);
}

async function createCancelledOrder(shop) {
  return shop.client.cancelOrder((await createManualOrder(shop)).id);
}

test('leaves no personal data in any database page', async () => {
  const shop = await createOpenShop();
  const order = await createFulfilledOrder(shop);
  const personalTexts = [
    MARTA.senderId,
    'Marta',
    'marta',
    'Alder Street',
    'almonds',
    '1Z999',
    'neighbour',
  ];
  const listStoredTexts = () => {
    const decryptedPages = shop.context.database.$client.serialize();
    return personalTexts.filter((text) => decryptedPages.includes(text));
  };
  expect(listStoredTexts()).toEqual(personalTexts);

  await shop.client.eraseCustomer(order.customerId);
  runRequestedCompaction(shop.context);

  expect(listStoredTexts()).toEqual([]);
});

test('leaves no check submission in any database page', async () => {
  const shop = await createShopWithApproval();
  const order = await shop.client.cancelOrder((await getLatestOrder(shop)).id);

  await shop.client.eraseCustomer(order.customerId);
  runRequestedCompaction(shop.context);

  expect(shop.context.database.$client.serialize().includes('A12345')).toBe(false);
});

test('empties the write-ahead log', async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'hi');

  eraseCustomer(shop.context, customerId);

  expect(statSync(`${getDatabasePath(shop.dataDirectory)}-wal`).size).toBe(0);
});

test('does not rewrite the database file while the shop runs', async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'hi');
  const executeSql = vi.spyOn(shop.context.database.$client, 'exec');

  eraseCustomer(shop.context, customerId);

  expect(executeSql).not.toHaveBeenCalled();
});

test("keeps an order's lines and totals", async () => {
  const shop = await createOpenShop();
  const order = await createFulfilledOrder(shop);

  await shop.client.eraseCustomer(order.customerId);

  expect(await shop.client.getOrder(order.id)).toMatchObject({
    ...pick(order, ['lines', 'totalMinor', 'refundedMinor', 'paidAt']),
    customerName: 'Anonymous',
  });
});

test("keeps another customer's data", async () => {
  const shop = await createOpenShop();
  const otherOrder = await createManualOrder(shop, { sender: TOM });
  const otherMessages = await listTranscript(shop, otherOrder.customerId);

  await shop.client.eraseCustomer(await startConversation(shop, 'hi'));

  expect(await shop.client.getOrder(otherOrder.id)).toEqual(otherOrder);
  expect(await listTranscript(shop, otherOrder.customerId)).toEqual(otherMessages);
});

test.each([
  ['unpaid', createManualOrder],
  ['unfulfilled', createPaidOrder],
])('rejects erasure while an order is %s', async (_state, createOrder) => {
  const shop = await createOpenShop();
  const order = await createOrder(shop);

  await expect(shop.client.eraseCustomer(order.customerId)).rejects.toMatchObject({
    code: 'customer_has_unsettled_order',
  });
});

test('rejects erasure while a payment exception is open', async () => {
  const shop = await createOpenShop();
  const order = await createCancelledOrder(shop);
  await shop.client.recordManualPayment(order.id, { amountMinor: order.totalMinor });

  await expect(shop.client.eraseCustomer(order.customerId)).rejects.toMatchObject({
    code: 'customer_has_unsettled_order',
  });
});

test('raises a payment that arrives after erasure', async () => {
  const shop = await createOpenShop();
  const order = await createCancelledOrder(shop);
  await shop.client.eraseCustomer(order.customerId);

  await shop.client.recordManualPayment(order.id, { amountMinor: order.totalMinor });

  expect((await shop.client.getOrderPayments(order.id)).exceptions).toMatchObject([
    { kind: 'late', state: 'open' },
  ]);
});

test('allows erasure once an unfulfilled order is fully refunded', async () => {
  const shop = await createOpenShop();
  const order = await createPaidOrder(shop);
  await shop.client.refundOrder(order.id, { amountMinor: order.totalMinor });

  expect((await shop.client.eraseCustomer(order.customerId)).isErased).toBe(true);
});

test('records a refund after erasure without queuing a notice', async () => {
  const shop = await createOpenShop();
  const order = await createFulfilledOrder(shop);
  await shop.client.eraseCustomer(order.customerId);

  await shop.client.refundOrder(order.id, { amountMinor: 200 });

  expect((await shop.client.getOrder(order.id)).refundedMinor).toBe(300);
  expect(await listTranscript(shop, order.customerId)).toEqual([]);
});

test('rejects a reply to an erased customer', async () => {
  const shop = await createOpenShop();
  const { id } = await shop.client.eraseCustomer(await startConversation(shop, 'hi'));

  await expect(shop.client.sendReply(id, { text: 'Hello' })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('creates a new customer when an erased person writes again', async () => {
  const shop = await createOpenShop();
  const { id } = await shop.client.eraseCustomer(await startConversation(shop, 'hi'));

  expect(await startConversation(shop, 'hi')).not.toBe(id);
});
