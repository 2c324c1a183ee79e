import { expect, test } from 'vitest';
import {
  createCardShop,
  createDashboardRefund,
  createPaidCardOrder,
  listOpenExceptions,
} from '../../../test/payments.ts';
import { HOUR_MS } from '../../runtime/Clock.ts';

/** Queues a refund during an outage. Stripe then refuses it, because the dashboard has made it. */
async function createShopWithRefusedRefund() {
  const shop = await createCardShop();
  const order = await createPaidCardOrder(shop);
  shop.stripeApi.failureMode = 'outage';
  await shop.client.refundOrder(order.id, {
    amountMinor: 1750,
    restockItems: [{ productId: shop.product.id, qty: 1 }],
  });
  createDashboardRefund(shop, 1750);
  shop.stripeApi.failureMode = null;
  shop.clock.advanceTime(HOUR_MS);
  await expect.poll(() => listOpenExceptions(shop)).toMatchObject([{ kind: 'refund_refused' }]);
  const [exception] = await listOpenExceptions(shop);
  return { ...shop, order, exception };
}

test('raises a queued refund that Stripe refuses in pendingActionCounts', async () => {
  const { client } = await createShopWithRefusedRefund();

  expect((await client.getHomeSummary()).pendingActionCounts.paymentExceptions).toBe(1);
});

test('applies the refund of a refund_refused exception to the totals and the stock', async () => {
  const { client, order, product, exception } = await createShopWithRefusedRefund();

  await client.refundPaymentException(exception.id, { isRecordOnly: true });

  expect((await client.getOrder(order.id)).refundedMinor).toBe(1750);
  expect((await client.getProduct(product.id)).stock).toBe(10);
});

test('does not count the money of a refused refund again when the owner keeps it', async () => {
  const { client, order, exception } = await createShopWithRefusedRefund();

  await client.acceptPaymentException(exception.id);

  expect((await client.getCustomer(order.customerId)).totalSpentMinor).toBe(1750);
});

test('keeps one exception open when Stripe refuses again', async () => {
  const shop = await createShopWithRefusedRefund();

  await expect(shop.client.refundPaymentException(shop.exception.id)).rejects.toMatchObject({
    code: 'refund_rejected',
  });

  expect(await listOpenExceptions(shop)).toMatchObject([{ id: shop.exception.id }]);
});

test('closes the exception when the same amount is refunded from the order', async () => {
  const shop = await createShopWithRefusedRefund();

  await shop.client.refundOrder(shop.order.id, { amountMinor: 1750, isRecordOnly: true });

  expect(await listOpenExceptions(shop)).toEqual([]);
});
