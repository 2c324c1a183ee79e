import { expect, test } from 'vitest';
import {
  createCryptoOrder,
  createCryptoShop,
  getLastSentText,
  getOrderState,
  listOpenExceptions,
  payWithTokens,
} from '../../../test/payments.ts';
import { createPaidOrder, updateTestProduct } from '../../../test/shop.ts';
import { recordPayment } from './recordPayment.ts';

async function createShopWithException(amount, { isCancelled = false } = {}) {
  const shop = await createCryptoShop();
  const order = await createCryptoOrder(shop);
  if (isCancelled) await shop.client.cancelOrder(order.id);
  await payWithTokens(shop, order, amount);
  const [exception] = await listOpenExceptions(shop);
  return { shop, order, exception };
}

test('pays the order when the owner accepts a shortfall', async () => {
  const { shop, order, exception } = await createShopWithException('17.00');

  await shop.client.acceptPaymentException(exception.id);

  expect(await getOrderState(shop, order)).toBe('paid');
  expect(await getLastSentText(shop)).toContain('is paid');
});

test('treats a refund of an accepted partial payment as full', async () => {
  const { shop, order, exception } = await createShopWithException('17.00');
  await shop.client.acceptPaymentException(exception.id);

  await shop.client.refundOrder(order.id, { amountMinor: 1700 });

  expect(await shop.client.getHomeSummary()).toMatchObject({
    totals: { last7Days: { totalMinor: 0 } },
    pendingActionCounts: { ordersToFulfil: 0 },
  });
});

test('pays a cancelled order at its snapshot price', async () => {
  const { shop, order, exception } = await createShopWithException('17.50', { isCancelled: true });
  await updateTestProduct(shop, { priceMinor: 9900 });

  await shop.client.acceptPaymentException(exception.id);

  expect(await shop.client.getOrder(order.id)).toMatchObject({ state: 'paid', totalMinor: 1750 });
  expect(await shop.client.getProduct(shop.product.id)).toMatchObject({ stock: 9, reserved: 0 });
});

test('raises the excess of an accepted late payment', async () => {
  const { shop, exception } = await createShopWithException('20', { isCancelled: true });

  await shop.client.acceptPaymentException(exception.id);

  expect(await listOpenExceptions(shop)).toMatchObject([{ kind: 'excess', amountMinor: 250 }]);
});

test('makes a kept excess refundable', async () => {
  const { shop, exception } = await createShopWithException('20');

  const { refundableMinor } = await shop.client.acceptPaymentException(exception.id);

  expect(refundableMinor).toBe(2000);
});

test('rejects a decision on an exception that a later transfer has superseded', async () => {
  const { shop, order, exception } = await createShopWithException('10');
  await payWithTokens(shop, order, '5');

  await expect(shop.client.refundPaymentException(exception.id)).rejects.toThrow(
    'state=superseded',
  );
});

test('keeps the exception open when orderVersion is stale', async () => {
  const { shop, exception } = await createShopWithException('10');

  await expect(
    shop.client.acceptPaymentException(exception.id, { orderVersion: 1 }),
  ).rejects.toMatchObject({ code: 'version_conflict' });

  expect(await listOpenExceptions(shop)).toHaveLength(1);
});

test('does not count a refunded partial payment towards the order', async () => {
  const { shop, order, exception } = await createShopWithException('10');
  await shop.client.refundPaymentException(exception.id);

  await payWithTokens(shop, order, '7.50');

  expect(await getLastSentText(shop)).toContain('10.00 USDC is still due');
});

test.each([
  ['a live payment', {}, true],
  ['a test-mode payment', { isTestMode: true }, false],
  ['a payment in another currency', { currency: 'EUR' }, false],
])('reports canAddToTotals for %s on a paid live order', async (_title, changes, expected) => {
  const shop = await createCryptoShop();
  const { id: orderId, currency } = await createPaidOrder(shop);

  recordPayment(shop.context, {
    reference: 'second',
    method: 'card',
    orderId,
    amountMinor: 100,
    currency,
    ...changes,
  });

  expect(await listOpenExceptions(shop)).toMatchObject([{ canAddToTotals: expected }]);
});
