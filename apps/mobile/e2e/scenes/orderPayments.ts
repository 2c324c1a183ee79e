import { startShopWithLateManualPayment, startTestModeShop } from '../paymentShops.ts';
import type { Scene } from '../Scene.ts';

const PAYMENTS_REQUEST = /^GET \/orders\/.*\/payments$/;

const isCardOrder = (order) => order.paymentMethod === 'card';
const isAwaitingPayment = (order) => order.state === 'awaiting_payment';

async function findOrder(shop, isMatch) {
  return (await shop.client.listOrders()).items.find(isMatch);
}

async function openOrder(app, shop, isMatch) {
  const order = await findOrder(shop, isMatch);
  await app.openTab('Orders');
  await app.fillField('Order number or customer', order.number);
  await app.pressButton(new RegExp(`#${order.number}`));
  await app.waitForText('Timeline');
}

/** Returns a `showState` that scrolls the first matching order to its Payment section. */
function showPaymentSection(isMatch, expectedText: string): Scene['showState'] {
  return async (app, shop) => {
    await openOrder(app, shop, isMatch);
    await app.waitForText(expectedText);
    await app.scrollToText(/^Payment$/);
  };
}

export const scenes: Scene[] = [
  {
    name: 'payments-order-crypto',
    async showState(app) {
      await app.pressButton(/Payment problem/);
      await app.pressButton(/^Paid too much/);
      await app.waitForText('Payment address');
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
    showState: showPaymentSection(isAwaitingPayment, 'Payment link'),
  },
  {
    name: 'payments-order-card-without-link',
    startShop: startTestModeShop,
    async preparePage(app, shop) {
      const order = await findOrder(shop, isAwaitingPayment);
      const body = { ...(await shop.client.getOrderPayments(order.id)), cardLinkUrl: null };
      await app.interceptRequests(PAYMENTS_REQUEST, { status: 200, body });
    },
    showState: showPaymentSection(isAwaitingPayment, 'No payment link yet'),
  },
  {
    name: 'payments-order-error',
    startShop: startTestModeShop,
    preparePage: (app) =>
      app.interceptRequests(PAYMENTS_REQUEST, { status: 500, body: { code: 'internal_error' } }),
    showState: showPaymentSection(isAwaitingPayment, 'We couldn’t load payments'),
  },
  {
    name: 'payments-order-refunded',
    showState: showPaymentSection((order) => order.refundedMinor > 0, '$5.00 refunded'),
  },
  {
    name: 'payments-record-manual',
    startShop: startShopWithLateManualPayment,
    async showState(app, shop) {
      await openOrder(app, shop, (order) => order.number === '1001');
      await app.pressButton('Record a manual payment');
      await app.waitForText('How much did you receive?');
    },
  },
  {
    name: 'payments-refund',
    async showState(app, shop) {
      await openOrder(app, shop, isCardOrder);
      await app.pressButton(/^Refund/);
      await app.waitForText('Refund card');
    },
  },
  {
    name: 'payments-refund-restock',
    async showState(app, shop) {
      await openOrder(app, shop, isCardOrder);
      await app.pressButton(/^Refund/);
      await app.pressControl('switch', 'Already returned in Stripe');
      await app.pressControl('switch', 'Put items back in stock');
      await app.scrollToText('Put items back in stock');
    },
  },
];
