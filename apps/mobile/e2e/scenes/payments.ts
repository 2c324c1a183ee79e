import { RECEIVING_KEY, startCryptoShop } from '../../test/payments.ts';
import { startOpenShop, startTestShop } from '../../test/startTestShop.ts';
import { TEST_PHRASE } from '../../test/walletFixtures.ts';
import { createQueryStateScenes } from '../createQueryStateScenes.ts';
import { startEuroShopWithPartialPayment, startTestModeShop } from '../paymentShops.ts';
import type { Scene } from '../Scene.ts';
import { openFromShopTab, overrideServerStatus } from '../sceneSteps.ts';

const openPayments = openFromShopTab([/^Payments/], 'Instructions');

async function editInstructions(app, shop) {
  await openPayments(app, shop);
  await app.fillField('Instructions', 'Pay in cash when you collect.');
}

export const scenes: Scene[] = [
  { name: 'payments', showState: openPayments },
  ...createQueryStateScenes({
    name: 'payments',
    buttonNames: [/^Payments/],
    request: /^GET \/payments$/,
  }),
  {
    name: 'payments-offline',
    async showState(app, shop) {
      await openPayments(app, shop);
      await app.interceptRequests(/./, 'timeout');
      await app.waitForText('Shop server not reachable');
    },
  },
  {
    name: 'payments-saving',
    async showState(app, shop) {
      await editInstructions(app, shop);
      await app.interceptRequests(/^POST/, 'pending');
      await app.pressButton('Save');
    },
  },
  {
    name: 'payments-conflict',
    isTransient: true,
    // A function of its own gives the scene a shop that it may change.
    startShop: () => startOpenShop(),
    async showState(app, shop) {
      await editInstructions(app, shop);
      const { version } = await shop.client.getPaymentSettings();
      await shop.client.updatePaymentSettings({ version, manualText: `Pay at stall ${version}` });
      await app.pressButton('Save');
      await app.waitForText('Save again to keep yours');
    },
  },
  {
    name: 'payments-incomplete',
    startShop: startTestShop,
    async showState(app, shop) {
      await openPayments(app, shop);
      await app.pressControl('switch', 'Manual payment');
      await app.pressButton('Save');
      await app.waitForText('Add instructions');
    },
  },
  {
    name: 'payments-networks',
    startShop: startEuroShopWithPartialPayment,
    async showState(app, shop) {
      await openPayments(app, shop);
      await app.scrollToText('US dollars for 1 EUR');
    },
  },
  {
    name: 'payments-card-connect',
    startShop: startTestShop,
    showState: openFromShopTab([/^Payments/, /^Stripe account/], 'Open your Stripe dashboard'),
  },
  {
    name: 'payments-card-test-mode',
    startShop: startTestModeShop,
    showState: openFromShopTab([/^Payments/, /^Stripe account/], 'Test connection'),
  },
  {
    name: 'payments-card-webhook',
    startShop: startTestModeShop,
    showState: openFromShopTab([/^Payments/, /^Stripe account/, /^Webhook/], 'Save secret'),
  },
  {
    name: 'payments-receiving-key',
    showState: openFromShopTab([/^Payments/, /^Receiving key/], 'First address'),
  },
  {
    name: 'payments-receiving-key-preview',
    startShop: startTestShop,
    async showState(app, shop) {
      await openPayments(app, shop);
      await app.pressButton(/^Receiving key/);
      await app.fillField('Extended public key', RECEIVING_KEY);
      await app.pressButton('Check key');
      await app.waitForText('Is this your address?');
    },
  },
  {
    name: 'payments-receiving-key-from-wallet',
    startShop: startTestShop,
    async showState(app, shop) {
      await openPayments(app, shop);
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
    async showState(app, shop) {
      await openPayments(app, shop);
      await app.pressButton(/^Funded addresses/);
      await app.pressFirstRow(/\d USDC on Base/);
      await app.waitForText('Payment address');
    },
  },
  {
    name: 'payments-funded-addresses-empty',
    startShop: startCryptoShop,
    showState: openFromShopTab([/^Payments/, /^Funded addresses/], 'Nothing to collect'),
  },
  {
    name: 'payments-services-down',
    preparePage: overrideServerStatus({
      payments: {
        card: { state: 'key_rejected' },
        chains: [{ chain: 'base', state: 'unreachable' }],
      },
    }),
    async showState(app) {
      await app.openTab('Shop');
      await app.pressButton(/^Shop server/);
      await app.scrollToText('Replace key');
    },
  },
];
