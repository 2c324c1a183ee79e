import { startTestShop } from '../../test/startTestShop.ts';
import type { Scene } from '../Scene.ts';
import { startLongContentShop } from '../startLongContentShop.ts';

async function openOrders(app, expectedText: string | RegExp = /#\d+/) {
  await app.openTab('Orders');
  await app.waitForText(expectedText);
}

async function openOrder(app, rowPattern) {
  await openOrders(app);
  await app.pressFirstRow(rowPattern);
  await app.waitForText('Timeline');
}

async function openManualOrder(app) {
  await app.pressButton(/Payments? due/);
  await app.waitForText(/#\d+/);
  await app.pressFirstRow(/Awaiting payment/);
  await app.waitForText('Timeline');
}

export const scenes: Scene[] = [
  { name: 'orders', showState: (app) => openOrders(app) },
  {
    name: 'orders-empty',
    startShop: startTestShop,
    showState: (app) => openOrders(app, 'When a customer confirms'),
  },
  {
    name: 'orders-loading',
    preparePage: (app) => app.interceptRequests(/orders/, 'pending'),
    showState: (app) => openOrders(app, /To fulfil \d/),
  },
  {
    name: 'orders-error',
    preparePage: (app) =>
      app.interceptRequests(/orders/, { status: 500, body: { code: 'internal_error' } }),
    showState: (app) => openOrders(app, 'We couldn’t load this'),
  },
  {
    name: 'orders-no-results',
    async showState(app) {
      await openOrders(app);
      await app.fillField('Order number or customer', 'zebra');
      await app.waitForText('No matching orders');
    },
  },
  {
    name: 'orders-offline',
    async showState(app) {
      await openOrders(app);
      await app.interceptRequests(/./, 'timeout');
      await app.waitForText('Shop server not reachable');
    },
  },
  {
    name: 'orders-filtered',
    async showState(app) {
      await app.pressButton(/Payments? due/);
      await app.waitForText(/Payments due \d/);
    },
  },
  { name: 'order-paid', showState: (app) => openOrder(app, /Paid/) },
  { name: 'order-awaiting-payment', showState: openManualOrder },
  {
    name: 'order-long-content',
    startShop: startLongContentShop,
    showState: (app) => openOrder(app, /Paid/),
  },
  {
    name: 'order-cancelled',
    async showState(app) {
      await openOrders(app);
      await app.pressControl('radio', 'Cancelled');
      await app.pressFirstRow(/Cancelled/);
      await app.waitForText('went back on sale');
    },
  },
  {
    name: 'order-timeline',
    async showState(app) {
      await openManualOrder(app);
      await app.scrollToText('Timeline');
    },
  },
  {
    name: 'order-mark-paid',
    async showState(app) {
      await openManualOrder(app);
      await app.pressButton('Mark paid');
      await app.waitForText('Did you receive');
    },
  },
  {
    name: 'order-fulfil',
    async showState(app) {
      await openOrder(app, /Paid/);
      await app.pressButton('Mark fulfilled');
      await app.waitForText('(optional)');
    },
  },
  {
    name: 'order-cancel',
    async showState(app) {
      await openManualOrder(app);
      await app.pressButton('Cancel order');
      await app.waitForText('Keep order');
    },
  },
];
