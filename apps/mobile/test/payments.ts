import { transferTestFunds, WITH_CHAIN } from './chain.ts';
import { createConfirmedOrder, sendCustomerMessages } from './customer.ts';
import { startOpenShop, type TestShop } from './startTestShop.ts';

/** Account 1 of the public test phrase: `abandon` eleven times, then `about`. */
export const RECEIVING_KEY =
  'xpub6DCoCpSuQZB2k9PnGSMK9tinTK8kx3hcv7F4BWwhs5N2wnwGiLg17r9J7j2JcYP9gkip3sC87J1F99YxeBHGuFMg6ejA8qQEKSuzzaKvqBR';

type OrderOptions = Parameters<typeof createConfirmedOrder>[1];

/** Starts an open shop whose second payment method is card, on the dev server's fake Stripe. */
export async function startCardShop(secretKey = 'sk_live_demo') {
  const shop = await startOpenShop();
  const { version } = await shop.client.connectCard({ secretKey });
  await shop.client.updatePaymentSettings({ version, cardEnabled: true });
  return shop;
}

/** Starts an open shop whose second payment method is USDC on the local Base chain. */
export async function startCryptoShop() {
  const shop = await startOpenShop(WITH_CHAIN);
  const { version } = await shop.client.setReceivingKey({ extendedPublicKey: RECEIVING_KEY });
  await shop.client.updatePaymentSettings({ version, cryptoEnabled: true });
  return shop;
}

export async function createCardOrder(shop: TestShop, options?: OrderOptions) {
  const order = await createConfirmedOrder(shop, options);
  const [linkUrl] = /http\S+/.exec(await sendCustomerMessages(shop, ['2'], options?.sender));
  return { ...order, linkUrl };
}

export async function createPaidCardOrder(shop: TestShop) {
  const order = await createCardOrder(shop);
  await fetch(order.linkUrl, { method: 'POST' });
  return order;
}

/** Orders for 17.50 and sends `amount` USDC. The server confirms it a few seconds later. */
export async function createFundedCryptoOrder(shop: TestShop, amount: string) {
  const order = await createConfirmedOrder(shop);
  const address = (await sendCustomerMessages(shop, ['2', '1'])).split('\n').at(-1);
  await transferTestFunds(shop, address, amount, 'USDC');
  return order;
}
