import { expect, test } from 'vitest';
import { FAKE_TEST_KEY } from '../../dev/stripe/FakeStripeApi.ts';
import { sendCustomerMessage, TOM } from '../../test/chat.ts';
import { exportOrders } from '../../test/exportOrders.ts';
import { createCardShop, createPaidCardOrder } from '../../test/payments.ts';
import {
  createManualOrder,
  createOpenShop,
  createPaidOrder,
  updateTestProfile,
} from '../../test/shop.ts';
import { orders } from '../db/schema/orders.ts';

test('exports an order with its refunds', async () => {
  const shop = await createOpenShop();
  const order = await createPaidOrder(shop, { request: '2 test oil' });
  await shop.client.refundOrder(order.id, { amountMinor: 450, reason: 'Leaked' });

  expect(await exportOrders(shop)).toMatchObject([
    {
      Order: '1001',
      Customer: 'Marta Díaz',
      Items: '2 × Test Oil',
      Subtotal: '25.00',
      Delivery: '5.00',
      Total: '30.00',
      Paid: '30.00',
      Refunded: '4.50',
      Net: '25.50',
      Refunds: expect.stringMatching(/^4\.50 on [\d :-]{16} \(Leaked\)$/),
    },
  ]);
});

test('exports an unpaid order with a net of zero', async () => {
  const shop = await createOpenShop();
  await createManualOrder(shop);

  expect(await exportOrders(shop)).toMatchObject([
    { Status: 'Awaiting payment', Total: '17.50', Net: '0.00' },
  ]);
});

test('exports a test-mode card payment with a net of zero', async () => {
  const shop = await createCardShop(FAKE_TEST_KEY);
  await createPaidCardOrder(shop);

  expect(await exportOrders(shop)).toMatchObject([
    { 'Test payment': 'yes', Paid: '0.00', Net: '0.00' },
  ]);
});

test("selects by the payment day in the shop's time zone", async () => {
  const shop = await createOpenShop();
  await updateTestProfile(shop, { timeZone: 'America/Los_Angeles' });
  shop.clock.setTime('2026-03-07T20:00Z');
  const order = await createManualOrder(shop);
  shop.clock.setTime('2026-03-09T06:30Z');
  await shop.client.markOrderPaid(order.id);

  expect(await exportOrders(shop, '2026-03-07', '2026-03-07')).toEqual([]);
  expect(await exportOrders(shop, '2026-03-08', '2026-03-08')).toMatchObject([
    { 'Paid at': '2026-03-08 23:30' },
  ]);
  expect(await exportOrders(shop, '2026-03-09', '2026-03-09')).toEqual([]);
});

test('escapes a customer name that is a formula', async () => {
  const shop = await createOpenShop();
  await createPaidOrder(shop, { sender: TOM });
  await sendCustomerMessage(shop, 'hi', { ...TOM, senderName: '=SUM(A1:A9)' });

  expect(await exportOrders(shop)).toMatchObject([{ Customer: "'=SUM(A1:A9)" }]);
});

test('exports each order once across batches', async () => {
  const shop = await createOpenShop();
  await createPaidOrder(shop);
  const { database } = shop.context;
  const row = database.select().from(orders).get();
  const numbers = Array.from({ length: 450 }, (_, index) => row.number + index);
  database
    .insert(orders)
    .values(numbers.slice(1).map((number) => ({ ...row, number, id: `copy-${number}` })))
    .run();

  const records = await exportOrders(shop);

  expect(records.map((record) => Number(record.Order))).toEqual(numbers);
});

test.each([
  ['2026-02-30', '2026-03-01'],
  ['2026-03-02', '2026-03-01'],
])('rejects the range from=%s, to=%s', async (from, to) => {
  const shop = await createOpenShop();

  await expect(exportOrders(shop, from, to)).rejects.toMatchObject({ code: 'validation_failed' });
});
