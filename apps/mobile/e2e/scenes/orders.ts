import { randomUUID } from 'node:crypto';
import { createManualOrder, MARTA } from '../../test/customer.ts';
import { startOpenShop, startTestShop } from '../../test/startTestShop.ts';
import { createQueryStateScenes } from '../createQueryStateScenes.ts';
import type { Scene } from '../Scene.ts';
import { startLongContentShop } from '../startLongContentShop.ts';

async function startShopWithUntrackedStock() {
  const shop = await startOpenShop();
  await shop.client.updateProduct(shop.product.id, { stock: null, version: shop.product.version });
  return shop;
}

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
  ...createQueryStateScenes({
    name: 'orders',
    tabName: 'Orders',
    buttonNames: [],
    request: /GET \/orders$/,
  }),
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
    name: 'order-awaiting-checks',
    async showState(app) {
      await openOrder(app, /Awaiting checks/);
      await app.waitForText('needs your approval');
    },
  },
  {
    name: 'order-marked-paid',
    isTransient: true,
    startShop: startShopWithUntrackedStock,
    preparePage: (_app, shop) =>
      createManualOrder(shop, { sender: { ...MARTA, senderId: randomUUID() } }),
    async showState(app) {
      await openManualOrder(app);
      await app.pressButton('Mark paid');
      await app.waitForText('Did you receive');
      await app.pressButtonAndWaitForToast('Mark paid', 'Marked as paid');
    },
  },
  {
    name: 'order-offline',
    async showState(app) {
      await openOrder(app, /Paid/);
      await app.interceptRequests(/./, 'timeout');
      await app.waitForText('Shop server not reachable');
    },
  },
  ...createQueryStateScenes({
    name: 'order',
    tabName: 'Home',
    buttonNames: [/#\d+/],
    request: /GET \/orders\//,
  }),
  {
    name: 'order-long-content',
    startShop: startLongContentShop,
    showState: (app) => openOrder(app, /Paid/),
  },
  {
    name: 'order-cancelled',
    async showState(app) {
      await openOrder(app, /Cancelled/);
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
      // This row loads last and moves the button below it.
      await app.waitForText('Record a different amount');
      await app.pressButton('Cancel order');
      await app.waitForText('Keep order');
    },
  },
];
