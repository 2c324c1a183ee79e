import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer.ts';
import {
  countSentTexts,
  createCardOrder,
  createCardShop,
  createDashboardRefund,
  createPaidCardOrder,
  listOpenExceptions,
  payCardLink,
} from '../../../test/payments.ts';
import { DAY_MS } from '../../runtime/Clock.ts';

async function createShopWithCardException() {
  const shop = await createCardShop();
  await payCardLink(shop, (await createCardOrder(shop)).linkId, { amount_total: 900 });
  const [exception] = await listOpenExceptions(shop);
  return { ...shop, exception };
}

test('refunds once through Stripe for simultaneous repeats', async () => {
  const shop = await createCardShop();
  const order = await createPaidCardOrder(shop);
  const input = { id: randomUUID(), amountMinor: 500 };

  await Promise.all([
    shop.client.refundOrder(order.id, input),
    shop.client.refundOrder(order.id, input),
  ]);

  expect(shop.stripe.state.refunds).toMatchObject([{ amount: 500 }]);
  expect(await countSentTexts(shop, 'refunded $5.00 for order #1001 to your card')).toBe(1);
});

test('keeps a refund pending and reserved during an outage', async () => {
  const shop = await createCardShop();
  const order = await createPaidCardOrder(shop);
  shop.stripeApi.failureMode = 'outage';

  await shop.client.refundOrder(order.id, { amountMinor: 500 });

  expect(await shop.client.getOrderPayments(order.id)).toMatchObject({
    refunds: [{ state: 'pending' }],
    refundableMinor: 1250,
  });
  expect(await countSentTexts(shop, 'refunded')).toBe(0);
});

test('completes a refund once after a lost response and a restart two days later', async () => {
  const shop = await createCardShop();
  const order = await createPaidCardOrder(shop);
  shop.stripeApi.failureMode = 'lost_response';
  await shop.client.refundOrder(order.id, { amountMinor: 500 });
  await shop.stop();

  shop.stripeApi.failureMode = null;
  shop.stripeApi.pruneIdempotencyKeys();
  shop.clock.advanceTime(2 * DAY_MS);
  const { directory, cardProcessor, clock } = shop;
  const { client } = await createTestServer({ directory, cardProcessor, clock });

  await expect.poll(async () => (await client.getOrder(order.id)).refundedMinor).toBe(500);
  expect(shop.stripe.state.refunds).toHaveLength(1);
});

test('records a refund that Stripe refuses because the dashboard has made it', async () => {
  const shop = await createCardShop();
  const order = await createPaidCardOrder(shop);
  const input = { id: randomUUID(), amountMinor: 1750 };
  createDashboardRefund(shop, 1750);
  await expect(shop.client.refundOrder(order.id, input)).rejects.toMatchObject({
    code: 'refund_rejected',
  });

  await shop.client.refundOrder(order.id, { ...input, isRecordOnly: true });

  expect((await shop.client.getOrderPayments(order.id)).refunds).toMatchObject([
    { state: 'succeeded', isCardRefund: false },
  ]);
});

test('records a partial dashboard refund without sending a second one', async () => {
  const shop = await createCardShop();
  const order = await createPaidCardOrder(shop);
  createDashboardRefund(shop, 500);

  await shop.client.refundOrder(order.id, { amountMinor: 500, isRecordOnly: true });

  expect((await shop.client.getOrder(order.id)).refundedMinor).toBe(500);
  expect(shop.stripe.state.refunds).toHaveLength(1);
});

test('refunds the money of an exception without changing its order', async () => {
  const shop = await createShopWithCardException();

  await shop.client.refundPaymentException(shop.exception.id);

  expect(shop.stripe.state.refunds).toMatchObject([{ amount: 900 }]);
  expect(await listOpenExceptions(shop)).toEqual([]);
  expect((await shop.client.getOrder(shop.exception.orderId)).refundedMinor).toBe(0);
});

test('reopens an exception whose refund Stripe refuses', async () => {
  const shop = await createShopWithCardException();
  createDashboardRefund(shop, 900);

  await expect(shop.client.refundPaymentException(shop.exception.id)).rejects.toMatchObject({
    code: 'refund_rejected',
  });

  expect(await listOpenExceptions(shop)).toHaveLength(1);
});
