import { expect, test } from 'vitest';
import {
  createCardOrder,
  createCardShop,
  createPaidCardOrder,
  listOpenExceptions,
} from '../../../test/payments.ts';
import { pollCardAccounts } from '../card/pollCardAccounts.ts';

async function createShopWithDuplicateCardPayment() {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);
  const sessions = [shop.stripe.openSession(order.linkId), shop.stripe.openSession(order.linkId)];
  for (const session of sessions) shop.stripe.paySession(session.id);
  await pollCardAccounts(shop.context);
  const [exception] = await listOpenExceptions(shop);
  return { ...shop, order, exception };
}

test('refunds each of two kept card payments through Stripe', async () => {
  const { client, stripe, order, exception } = await createShopWithDuplicateCardPayment();
  await client.acceptPaymentException(exception.id);

  await client.refundOrder(order.id, { amountMinor: 1750 });
  await client.refundOrder(order.id, { amountMinor: 1750 });

  expect(new Set(stripe.state.refunds.map((refund) => refund.payment_intent)).size).toBe(2);
});

test('limits one refund to one card payment', async () => {
  const { client, exception } = await createShopWithDuplicateCardPayment();

  const { refundableMinor } = await client.acceptPaymentException(exception.id);

  expect(refundableMinor).toBe(1750);
});

test('leaves a kept manual payment to the owner once the card payment is refunded', async () => {
  const shop = await createCardShop();
  const order = await createPaidCardOrder(shop);
  const { exceptions } = await shop.client.recordManualPayment(order.id, { amountMinor: 1000 });
  await shop.client.acceptPaymentException(exceptions[0].id);

  await shop.client.refundOrder(order.id, { amountMinor: 1750 });

  expect(await shop.client.getOrderPayments(order.id)).toMatchObject({
    refundableMinor: 1000,
    refundMethod: 'manual',
  });
});
