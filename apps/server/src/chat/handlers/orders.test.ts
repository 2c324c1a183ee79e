import { expect, test } from 'vitest';
import { sendCustomerMessage, sendCustomerMessages, TOM } from '../../../test/chat.ts';
import { getTestConversation } from '../../../test/conversationRows.ts';
import {
  createCardShop,
  createCryptoOrder,
  createCryptoShop,
  updateTestPaymentSettings,
} from '../../../test/payments.ts';
import {
  createConfirmedOrder,
  createManualOrder,
  createOpenShop,
  createPaidOrder,
  getLatestOrder,
  updateTestProduct,
  updateTestProfile,
} from '../../../test/shop.ts';
import { orders } from '../../db/schema/orders.ts';

test('includes the order number and total in the manual instructions', async () => {
  const shop = await createOpenShop();
  await createConfirmedOrder(shop);

  expect(await sendCustomerMessage(shop, '1')).toContain(
    'Please pay $17.50 for order #1001.\n\nPay to account 123.',
  );
});

test('cancels an unpaid order after the customer confirms', async () => {
  const shop = await createOpenShop();
  await createManualOrder(shop);

  await sendCustomerMessages(shop, ['cancel', 'yes']);

  expect(await getLatestOrder(shop)).toMatchObject({
    state: 'cancelled',
    cancelReason: 'customer',
  });
});

test('keeps an order that was paid after the cancel question', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);
  await sendCustomerMessage(shop, 'cancel');
  await shop.client.markOrderPaid(order.id);

  expect(await sendCustomerMessage(shop, 'yes')).toContain('is paid');
});

test('answers status while the shop is closed', async () => {
  const shop = await createOpenShop();
  await createManualOrder(shop);
  await updateTestProfile(shop, { isOpen: false });

  expect(await sendCustomerMessage(shop, 'status')).toContain(
    'Order #1001 ($17.50) is awaiting payment',
  );
});

test('does not show another customer’s orders', async () => {
  const shop = await createOpenShop();
  await createManualOrder(shop);

  expect(await sendCustomerMessage(shop, 'status', TOM)).toContain('no orders yet');
});

test('reports a fully refunded order as refunded', async () => {
  const shop = await createOpenShop();
  await createPaidOrder(shop);
  shop.context.database.update(orders).set({ isFullyRefunded: true }).run();

  expect(await sendCustomerMessage(shop, 'status')).toBe('Order #1001 ($17.50) is refunded.');
});

test('answers checkout with the unpaid order when the cart is empty', async () => {
  const shop = await createOpenShop();
  await createManualOrder(shop);

  expect(await sendCustomerMessage(shop, 'checkout')).toContain('is awaiting payment');
});

test.each([
  'i dont want it anymore',
  'ya no lo quiero',
  'je n’en veux plus',
  'ich will es nicht mehr',
  'non lo voglio più',
  'não quero mais',
])('offers to cancel the unpaid order after %j', async (text) => {
  const shop = await createOpenShop();
  await createManualOrder(shop);

  expect(await sendCustomerMessage(shop, text)).toContain('Cancel order #1001');
});

test('changes from crypto to a method that the customer names', async () => {
  const shop = await createCryptoShop();
  await createCryptoOrder(shop);

  await sendCustomerMessage(shop, 'hmm no, bank transfer');

  expect((await getLatestOrder(shop)).paymentMethod).toBe('manual');
});

test('escalates an order that no payment method can take', async () => {
  const shop = await createCardShop();
  await updateTestPaymentSettings(shop, { manualEnabled: false });
  await updateTestProduct(shop, { priceMinor: 10 });
  await shop.client.updateDeliveryOption(shop.deliveryOption.id, { version: 1, priceMinor: 0 });

  await createConfirmedOrder(shop);

  expect(getTestConversation(shop).isEscalated).toBe(true);
});
