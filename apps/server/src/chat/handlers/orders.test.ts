import { expect, test } from 'vitest';
import { sendCustomerMessage, sendCustomerMessages, TOM } from '../../../test/chat.ts';
import {
  createConfirmedOrder,
  createManualOrder,
  createOpenShop,
  getLatestOrder,
  updateTestProfile,
} from '../../../test/shop.ts';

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
