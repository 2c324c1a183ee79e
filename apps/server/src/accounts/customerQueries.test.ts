import { expect, test } from 'vitest';
import { sendCustomerMessage, TOM } from '../../test/chat.ts';
import { collectPages, startConversation } from '../../test/conversations.ts';
import { createManualOrder, createOpenShop, createPaidOrder } from '../../test/shop.ts';

test.each([
  { query: 'DIAZ marta', expectedNames: ['Marta Díaz'] },
  { query: '%', expectedNames: [] },
  { query: '', expectedNames: ['Tom Okafor', 'Marta Díaz'] },
])('pages the customers that match $query', async ({ query, expectedNames }) => {
  const shop = await createOpenShop();
  await startConversation(shop, 'hi');
  shop.clock.advanceTime(1000);
  await startConversation(shop, 'hi', TOM);

  const items = await collectPages((cursor) =>
    shop.client.listCustomers({ query, cursor, limit: 1 }),
  );

  expect(items.map((item) => item.displayName)).toEqual(expectedNames);
});

test('totals paid orders net of refunds', async () => {
  const shop = await createOpenShop();
  const order = await createPaidOrder(shop);
  await shop.client.refundOrder(order.id, { amountMinor: 500 });
  await createManualOrder(shop);

  const customer = await shop.client.getCustomer(order.customerId);

  expect(customer).toMatchObject({ orderCount: 2, totalSpentMinor: 1250 });
});

test('ignores a customer until they are unblocked', async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'hi');

  await shop.client.updateCustomer(customerId, { isBlocked: true });
  expect(await sendCustomerMessage(shop, 'menu')).toBe('');

  await shop.client.updateCustomer(customerId, { isBlocked: false });
  expect(await sendCustomerMessage(shop, 'menu')).toContain('Test Oil');
});
