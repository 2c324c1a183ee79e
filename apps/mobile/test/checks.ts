import { createConfirmedOrder, sendCustomerMessages } from './customer.ts';
import { openTab, pressButton } from './owner.ts';
import { startOpenShop } from './startTestShop.ts';

/** Starts a shop in which Marta has placed an order and answered its check with `reply`. */
export async function startShopWithAnswer(check, reply: string) {
  const shop = await startOpenShop();
  await shop.client.createCheck(check);
  const order = await createConfirmedOrder(shop);
  await sendCustomerMessages(shop, [reply]);
  return { ...shop, order };
}

export async function openChecks() {
  await openTab('Shop');
  await pressButton(/^Checks/);
}
