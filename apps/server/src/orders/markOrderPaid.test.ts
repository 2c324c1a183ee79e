import { expect, test } from 'vitest';
import { listSentTexts } from '../../test/chat.ts';
import { createCardOrder, createCardShop } from '../../test/payments.ts';
import {
  createConfirmedOrder,
  createManualOrder,
  createOpenShop,
  createPaidOrder,
  updateTestProduct,
} from '../../test/shop.ts';

test('moves a manual order from awaiting_payment to paid', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);

  const paidOrder = await shop.client.markOrderPaid(order.id);

  expect(paidOrder).toMatchObject({ state: 'paid', paidAt: expect.any(String) });
});

test('sends the customer a paid notice', async () => {
  const shop = await createOpenShop();

  await createPaidOrder(shop);

  expect((await listSentTexts(shop)).at(-1)).toContain('Order #1001 ($17.50) is paid');
});

test('decrements stock and ends the reservation', async () => {
  const shop = await createOpenShop();

  await createPaidOrder(shop, { request: '3 test oil' });

  expect(await shop.client.getProduct(shop.product.id)).toMatchObject({ stock: 7, reserved: 0 });
});

test('applies a repeated request once', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);

  await Promise.allSettled([
    shop.client.markOrderPaid(order.id),
    shop.client.markOrderPaid(order.id),
  ]);

  expect((await shop.client.getProduct(shop.product.id)).stock).toBe(9);
  expect((await listSentTexts(shop)).filter((text) => text.includes('is paid'))).toHaveLength(1);
});

test('stops stock at 0 and records the shortage when stock was lowered', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop, { request: '3 test oil' });
  await updateTestProduct(shop, { stock: 1 });

  const paidOrder = await shop.client.markOrderPaid(order.id);

  expect(paidOrder.lines[0].shortageQty).toBe(2);
  expect((await shop.client.getProduct(shop.product.id)).stock).toBe(0);
});

test('accepts the payment after the product was deleted', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);
  await shop.client.deleteProduct(shop.product.id);

  expect((await shop.client.markOrderPaid(order.id)).state).toBe('paid');
});

test('rejects markOrderPaid before a payment method is chosen', async () => {
  const shop = await createOpenShop();
  const order = await createConfirmedOrder(shop);

  await expect(shop.client.markOrderPaid(order.id)).rejects.toMatchObject({
    status: 409,
    code: 'invalid_transition',
  });
});

test('rejects markOrderPaid when paymentMethod is card', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);

  await expect(shop.client.markOrderPaid(order.id)).rejects.toThrow(
    `Order is not awaiting a manual payment: orderId=${order.id}, state=awaiting_payment, paymentMethod=card`,
  );
});

test('rejects markOrderPaid while a payment exception is open', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);
  await shop.client.recordManualPayment(order.id, { amountMinor: 1000 });

  await expect(shop.client.markOrderPaid(order.id)).rejects.toThrow(
    `Order has an open payment exception: orderId=${order.id}`,
  );
});
