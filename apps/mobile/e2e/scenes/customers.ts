import { createPaidOrder } from '../../test/customer.ts';
import { startOpenShop, startTestShop } from '../../test/startTestShop.ts';
import { createQueryStateScenes } from '../createQueryStateScenes.ts';
import type { Scene } from '../Scene.ts';
import { startLongContentShop } from '../startLongContentShop.ts';

/** Starts a shop with a blocked customer and an erased one, each with a fulfilled order. */
async function startPrivacyShop() {
  const shop = await startOpenShop();
  const erasedOrder = await shop.client.fulfilOrder((await createPaidOrder(shop)).id);
  await shop.client.eraseCustomer(erasedOrder.customerId);
  const order = await shop.client.fulfilOrder((await createPaidOrder(shop)).id);
  await shop.client.updateCustomer(order.customerId, { isBlocked: true });
  return shop;
}

async function openCustomers(app, expectedText: string | RegExp = /\d orders? ·/) {
  await app.openTab('Shop');
  await app.pressButton(/^Customers/);
  await app.waitForText(expectedText);
}

async function openCustomer(app, rowPattern = /\d orders? ·/) {
  await openCustomers(app);
  await app.pressFirstRow(rowPattern);
  await app.waitForText(/#\d+ ·/);
}

export const scenes: Scene[] = [
  { name: 'customers', showState: (app) => openCustomers(app) },
  {
    name: 'customers-empty',
    startShop: startTestShop,
    showState: (app) => openCustomers(app, 'No customers yet'),
  },
  {
    name: 'customers-no-results',
    async showState(app) {
      await openCustomers(app);
      await app.fillField('Search customers', 'zzz');
      await app.waitForText('No matching customers');
    },
  },
  { name: 'customer-detail', showState: (app) => openCustomer(app) },
  {
    name: 'customer-long-content',
    startShop: startLongContentShop,
    showState: (app) => openCustomer(app),
  },
  {
    name: 'customer-checks',
    async showState(app) {
      await openCustomer(app, /Ivo Marin.*orders? ·/);
      await app.scrollToText('Passed checks');
    },
  },
  {
    name: 'customer-orders',
    async showState(app) {
      await openCustomer(app, /[5-9] orders ·/);
      await app.pressButton('See all');
      await app.waitForText(/’s orders/);
    },
  },
  { name: 'customer-blocked', startShop: startPrivacyShop, showState: (app) => openCustomer(app) },
  {
    name: 'customer-erase',
    startShop: startPrivacyShop,
    async showState(app) {
      await openCustomer(app);
      await app.pressButton('Erase personal data');
      await app.waitForText('This also ends the block');
    },
  },
  {
    name: 'customer-erased-order',
    startShop: startPrivacyShop,
    async showState(app) {
      await app.openTab('Orders');
      await app.pressFirstRow(/Anonymous/);
      await app.waitForText('Timeline');
    },
  },
  ...createQueryStateScenes({
    name: 'customers',
    buttonNames: [/^Customers/],
    request: /^GET \/customers$/,
  }),
  ...createQueryStateScenes({
    name: 'customer',
    buttonNames: [/^Customers/, /^Ivo Marin.*orders ·/],
    request: /^GET \/customers\/[\da-f-]+$/,
  }),
];
