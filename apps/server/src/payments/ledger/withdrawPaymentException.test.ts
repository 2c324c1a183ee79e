import { expect, test } from 'vitest';
import { listSentTexts } from '../../../test/chat.ts';
import {
  createCardOrder,
  createCardShop,
  createCryptoOrder,
  createCryptoShop,
  getOrderState,
  listOpenExceptions,
  payCardLink,
  payWithTokens,
} from '../../../test/payments.ts';
import { createConfirmedOrder, createManualOrder, createOpenShop } from '../../../test/shop.ts';
import { HOUR_MS } from '../../runtime/Clock.ts';
import { expireUnpaidOrders } from '../expireUnpaidOrders.ts';

/** Records 175.00 for a manual order of 17.50. */
async function createShopWithMistypedPayment() {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);
  const { exceptions } = await shop.client.recordManualPayment(order.id, { amountMinor: 17_500 });
  return { shop, order, exception: exceptions[0] };
}

async function createShopWithCardException() {
  const shop = await createCardShop();
  await payCardLink(shop, (await createCardOrder(shop)).linkId, { amount_total: 1700 });
  return shop;
}

async function createShopWithCryptoException() {
  const shop = await createCryptoShop();
  await payWithTokens(shop, await createCryptoOrder(shop), '17.00');
  return shop;
}

test('sends the customer a correction and no refund notice', async () => {
  const { shop, order, exception } = await createShopWithMistypedPayment();

  await shop.client.withdrawPaymentException(exception.id);
  await shop.client.markOrderPaid(order.id);

  expect((await listSentTexts(shop)).slice(-3)).toEqual([
    expect.stringContaining('We’ve received $175.00 for order #1001'),
    'Correction: we recorded $175.00 for order #1001 by mistake. Please ignore our message about that amount.',
    expect.stringContaining('is paid'),
  ]);
});

test('omits a withdrawn payment from its order', async () => {
  const { shop, exception } = await createShopWithMistypedPayment();

  const details = await shop.client.withdrawPaymentException(exception.id);

  expect(details).toMatchObject({ payments: [], refunds: [], receivedMinor: 0 });
});

test('reduces an accepted payment to the total when its excess is withdrawn', async () => {
  const { shop, exception } = await createShopWithMistypedPayment();
  await shop.client.acceptPaymentException(exception.id);
  const [excess] = await listOpenExceptions(shop);

  const details = await shop.client.withdrawPaymentException(excess.id);

  expect(details).toMatchObject({ payments: [{ amountMinor: 1750 }], receivedMinor: 1750 });
});

test('restarts the expiry period of an unpaid order', async () => {
  const shop = await createOpenShop();
  const order = await createConfirmedOrder(shop);
  shop.clock.advanceTime(20 * HOUR_MS);
  expireUnpaidOrders(shop.context);
  const { exceptions } = await shop.client.recordManualPayment(order.id, { amountMinor: 175 });
  await listSentTexts(shop);
  shop.clock.advanceTime(10 * HOUR_MS);

  await shop.client.withdrawPaymentException(exceptions[0].id);
  await listSentTexts(shop);
  expireUnpaidOrders(shop.context);

  expect(await getOrderState(shop, order)).toBe('confirmed');
});

test('rejects an exception that is not open', async () => {
  const { shop, exception } = await createShopWithMistypedPayment();
  await shop.client.acceptPaymentException(exception.id);

  await expect(shop.client.withdrawPaymentException(exception.id)).rejects.toMatchObject({
    code: 'invalid_transition',
  });
});

test.each([
  ['card', createShopWithCardException],
  ['crypto', createShopWithCryptoException],
])('rejects a %s payment', async (_method, createShop) => {
  const shop = await createShop();
  const [exception] = await listOpenExceptions(shop);

  await expect(shop.client.withdrawPaymentException(exception.id)).rejects.toMatchObject({
    code: 'invalid_transition',
  });
  expect(await listOpenExceptions(shop)).toEqual([exception]);
});
