import { expect, test } from 'vitest';
import { FAKE_TEST_KEY } from '../../dev/stripe/FakeStripeApi.ts';
import { TOM } from '../../test/chat.ts';
import { collectPages, startConversation } from '../../test/conversations.ts';
import { createCardShop, createPaidCardOrder } from '../../test/payments.ts';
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

test('excludes a test-mode card payment from totalSpentMinor', async () => {
  const shop = await createCardShop(FAKE_TEST_KEY);
  const order = await createPaidCardOrder(shop);

  expect((await shop.client.getCustomer(order.customerId)).totalSpentMinor).toBe(0);
});

test('returns the Signal UUID as messengerHandle', async () => {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'hi', TOM);

  expect((await shop.client.getCustomer(customerId)).messengerHandle).toBe(TOM.senderId);
});
