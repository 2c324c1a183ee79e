import { expect, test } from 'vitest';
import { sendCustomerMessage } from '../../test/chat.ts';
import { startConversation } from '../../test/conversations.ts';
import { createOpenShop } from '../../test/shop.ts';

async function createShopWithBlockedCustomer() {
  const shop = await createOpenShop();
  const customerId = await startConversation(shop, 'hi');
  await shop.client.updateCustomer(customerId, { isBlocked: true });
  return { ...shop, customerId };
}

test('sends a blocked customer no reply', async () => {
  const shop = await createShopWithBlockedCustomer();

  expect(await sendCustomerMessage(shop, 'menu')).toBe('');
});

test('answers a customer again once they are unblocked', async () => {
  const shop = await createShopWithBlockedCustomer();

  await shop.client.updateCustomer(shop.customerId, { isBlocked: false });

  expect(await sendCustomerMessage(shop, 'menu')).toContain('Test Oil');
});
