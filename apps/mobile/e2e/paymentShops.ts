import { createManualOrder, TOM } from '../test/customer.ts';
import {
  createCardOrder,
  createFundedCryptoOrder,
  createPaidCardOrder,
  startCardShop,
  startCryptoShop,
} from '../test/payments.ts';
import { startOpenShop } from '../test/startTestShop.ts';

/** Order 1001 is paid by card, and order 1002 has an open link. */
export async function startTestModeShop() {
  const shop = await startCardShop('sk_test_demo');
  await createPaidCardOrder(shop);
  await createCardOrder(shop, { sender: TOM });
  return shop;
}

export async function startEuroShopWithPartialPayment() {
  const shop = await startCryptoShop();
  const { client } = shop;
  await client.updateProfile({ version: (await client.getProfile()).version, currency: 'EUR' });
  const { version, cryptoPairs } = await client.getPaymentSettings();
  await client.updatePaymentSettings({
    version,
    usdRate: '1.08',
    cryptoPairs: [...cryptoPairs, { chain: 'polygon', token: 'USDC' }],
  });
  await createFundedCryptoOrder(shop, '18.00');
  return shop;
}

/** Orders 1001 and 1002 are cancelled, and a manual payment has arrived for 1002. */
export async function startShopWithLateManualPayment() {
  const shop = await startOpenShop();
  const { client } = shop;
  await client.cancelOrder((await createManualOrder(shop)).id);
  const order = await client.cancelOrder((await createManualOrder(shop, { sender: TOM })).id);
  await client.recordManualPayment(order.id, { amountMinor: order.totalMinor });
  return shop;
}
