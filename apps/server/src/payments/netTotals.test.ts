import { formatDecimal } from '@shop/core/money/formatMoney';
import { expect, test } from 'vitest';
import { FAKE_TEST_KEY } from '../../dev/stripe/FakeStripeApi.ts';
import { exportOrders } from '../../test/exportOrders.ts';
import {
  createCardOrder,
  createCardShop,
  createCryptoOrder,
  createCryptoShop,
  listOpenExceptions,
  payCardLink,
  payWithTokens,
} from '../../test/payments.ts';

/** Every order in this file costs 17.50. */
async function createShopWithTransfer(amount) {
  const shop = await createCryptoShop();
  const order = await createCryptoOrder(shop);
  await payWithTokens(shop, order, amount);
  return { ...shop, order };
}

async function createShopWithCardPayment(sessionOverrides, secretKey?) {
  const shop = await createCardShop(secretKey);
  const order = await createCardOrder(shop);
  await payCardLink(shop, order.linkId, sessionOverrides);
  return { ...shop, order };
}

async function acceptLatestException(shop) {
  await shop.client.acceptPaymentException((await listOpenExceptions(shop)).at(-1).id);
}

async function refundLatestException(shop) {
  await shop.client.refundPaymentException((await listOpenExceptions(shop)).at(-1).id);
}

/** Expects one net amount on Home, in the customer's total and in the export. */
async function expectNetTotals(shop, expectedMinor) {
  const { client, order } = shop;
  expect((await client.getHomeSummary()).totals.last7Days.totalMinor).toBe(expectedMinor);
  expect((await client.getCustomer(order.customerId)).totalSpentMinor).toBe(expectedMinor);
  expect(await exportOrders(shop)).toMatchObject([{ Net: formatDecimal(expectedMinor, 'USD') }]);
}

test('counts an accepted shortfall at the received amount', async () => {
  const shop = await createShopWithTransfer('17');

  await acceptLatestException(shop);

  await expectNetTotals(shop, 1700);
});

test.each([
  [500, 1200],
  [1700, 0],
])('subtracts a refund of %i from an accepted shortfall', async (amountMinor, expectedMinor) => {
  const shop = await createShopWithTransfer('17');
  await acceptLatestException(shop);

  await shop.client.refundOrder(shop.order.id, { amountMinor });

  await expectNetTotals(shop, expectedMinor);
});

test('counts the remainder that follows an accepted shortfall', async () => {
  const shop = await createShopWithTransfer('17');
  await acceptLatestException(shop);
  await payWithTokens(shop, shop.order, '0.50');

  await acceptLatestException(shop);

  await expectNetTotals(shop, 1750);
});

test('does not count an excess before the owner decides', async () => {
  await expectNetTotals(await createShopWithTransfer('20'), 1750);
});

test('counts a kept excess', async () => {
  const shop = await createShopWithTransfer('20');

  await acceptLatestException(shop);

  await expectNetTotals(shop, 2000);
});

test('does not subtract a refunded excess from the order', async () => {
  const shop = await createShopWithTransfer('20');

  await refundLatestException(shop);

  await expectNetTotals(shop, 1750);
});

test('subtracts the later refund of a kept excess', async () => {
  const shop = await createShopWithTransfer('20');
  await acceptLatestException(shop);

  await shop.client.refundOrder(shop.order.id, { amountMinor: 250 });

  await expectNetTotals(shop, 1750);
});

test('counts an accepted payment in another currency as the order total', async () => {
  const shop = await createShopWithCardPayment({ currency: 'eur', amount_total: 1500 });

  await acceptLatestException(shop);

  await expectNetTotals(shop, 1750);
});

test('does not add a kept test payment to real money', async () => {
  const shop = await createShopWithCardPayment({ amount_total: 900 }, FAKE_TEST_KEY);
  await shop.client.recordManualPayment(shop.order.id, { amountMinor: 1750 });
  await acceptLatestException(shop);

  await acceptLatestException(shop);

  await expectNetTotals(shop, 1750);
});
