import { TOM } from '../../test/customer.ts';
import {
  createCardOrder,
  createFundedCryptoOrder,
  createPaidCardOrder,
  RECEIVING_KEY,
  startCardShop,
  startCryptoShop,
} from '../../test/payments.ts';
import { startTestShop } from '../../test/startTestShop.ts';
import { TEST_PHRASE } from '../../test/walletFixtures.ts';
import type { Scene } from '../Scene.ts';

async function openPayments(app, rowName?: RegExp) {
  await app.openTab('Shop');
  await app.pressButton(/^Payments/);
  await app.waitForText('Instructions');
  if (rowName) await app.pressButton(rowName);
}

async function openOrder(app, shop, isMatch) {
  const order = (await shop.client.listOrders()).items.find(isMatch);
  await app.openTab('Orders');
  await app.fillField('Order number or customer', order.number);
  await app.pressButton(new RegExp(`#${order.number}`));
  await app.waitForText('Timeline');
}

async function openException(app) {
  await app.pressButton(/Payment problem/);
  await app.pressButton(/USDC/);
  await app.waitForText('Refund it');
}

async function startTestModeShop() {
  const shop = await startCardShop('sk_test_demo');
  await createPaidCardOrder(shop);
  await createCardOrder(shop, { sender: TOM });
  return shop;
}

async function startEuroShopWithPartialPayment() {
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

export const scenes: Scene[] = [
  { name: 'payments', showState: (app) => openPayments(app) },
  {
    name: 'payments-incomplete',
    startShop: startTestShop,
    async showState(app) {
      await openPayments(app);
      await app.pressControl('switch', 'Manual payment');
      await app.pressButton('Save');
      await app.waitForText('Add instructions');
    },
  },
  {
    name: 'payments-networks',
    startShop: startEuroShopWithPartialPayment,
    async showState(app) {
      await openPayments(app);
      await app.scrollToText('US dollars for 1 EUR');
    },
  },
  {
    name: 'payments-card-connect',
    startShop: startTestShop,
    async showState(app) {
      await openPayments(app, /^Stripe account/);
      await app.waitForText('Open your Stripe dashboard');
    },
  },
  {
    name: 'payments-card-test-mode',
    startShop: startTestModeShop,
    async showState(app) {
      await openPayments(app, /^Stripe account/);
      await app.waitForText('Test connection');
    },
  },
  {
    name: 'payments-receiving-key',
    async showState(app) {
      await openPayments(app, /^Receiving key/);
      await app.waitForText('First address');
    },
  },
  {
    name: 'payments-receiving-key-preview',
    startShop: startTestShop,
    async showState(app) {
      await openPayments(app, /^Receiving key/);
      await app.fillField('Extended public key', RECEIVING_KEY);
      await app.pressButton('Check key');
      await app.waitForText('Is this your address?');
    },
  },
  {
    name: 'payments-receiving-key-from-wallet',
    startShop: startTestShop,
    async showState(app) {
      await openPayments(app);
      await app.pressControl('switch', 'Crypto');
      await app.pressButton('Use this wallet');
      await app.pressButton('Restore a wallet');
      await app.fillField('Recovery phrase', TEST_PHRASE);
      await app.pressButton('Restore wallet');
      await app.waitForText('Receive in this wallet?');
    },
  },
  {
    name: 'payments-funded-address',
    async showState(app) {
      await openPayments(app, /^Funded addresses/);
      await app.pressFirstRow(/\d USDC on Base/);
      await app.waitForText('Payment address');
    },
  },
  {
    name: 'payments-exceptions',
    async showState(app) {
      await app.pressButton(/Payment problem/);
      await app.waitForText('Paid too much');
    },
  },
  {
    name: 'payments-exception-partial',
    startShop: startEuroShopWithPartialPayment,
    showState: openException,
  },
  {
    name: 'payments-exception-refund',
    async showState(app) {
      await openException(app);
      await app.pressButton('Refund it');
      await app.waitForText('Record refund');
    },
  },
  {
    name: 'payments-order-crypto',
    async showState(app) {
      await openException(app);
      await app.scrollToText(/^Payment$/);
    },
  },
  {
    name: 'payments-order-test-mode',
    startShop: startTestModeShop,
    showState: (app, shop) => openOrder(app, shop, (order) => order.state === 'paid'),
  },
  {
    name: 'payments-order-card-link',
    startShop: startTestModeShop,
    async showState(app, shop) {
      await openOrder(app, shop, (order) => order.state === 'awaiting_payment');
      await app.waitForText('Payment link');
      await app.scrollToText(/^Payment$/);
    },
  },
  {
    name: 'payments-order-refunded',
    async showState(app, shop) {
      await openOrder(app, shop, (order) => order.refundedMinor > 0);
      await app.waitForText('$5.00 refunded');
      await app.scrollToText(/^Payment$/);
    },
  },
  {
    name: 'payments-refund',
    async showState(app, shop) {
      await openOrder(app, shop, (order) => order.paymentMethod === 'card');
      await app.pressButton(/^Refund/);
      await app.waitForText('Refund card');
    },
  },
  {
    name: 'payments-refund-restock',
    async showState(app, shop) {
      await openOrder(app, shop, (order) => order.paymentMethod === 'card');
      await app.pressButton(/^Refund/);
      await app.page.getByRole('switch', { name: 'Put items back in stock' }).click();
      await app.scrollToText('Put items back in stock');
    },
  },
  {
    name: 'payments-services-down',
    async preparePage(app, shop) {
      const status = await shop.client.getServerStatus();
      const payments = {
        card: { ...status.payments.card, state: 'key_rejected' },
        chains: [{ chain: 'base', state: 'unreachable' }],
      };
      await app.interceptRequests(/^GET \/status$/, { status: 200, body: { ...status, payments } });
    },
    async showState(app) {
      await app.pressButton('Review');
      await app.scrollToText('Replace key');
    },
  },
];
