import { startTestShop } from '../../test/startTestShop.ts';
import type { Scene } from '../Scene.ts';

async function openShopItem(app, buttonName, expectedText) {
  await app.openTab('Shop');
  await app.pressButton(buttonName);
  await app.waitForText(expectedText);
}

async function openDeliveryEditor(app) {
  await openShopItem(app, /^Delivery/, 'Tracked delivery');
  await app.pressButton(/Tracked delivery/);
  await app.waitForText('Customer picks up');
}

export const scenes: Scene[] = [
  {
    name: 'shop',
    async showState(app) {
      await app.openTab('Shop');
      await app.waitForText('3 options');
    },
  },
  { name: 'delivery', showState: (app) => openShopItem(app, /^Delivery/, 'Tracked delivery') },
  {
    name: 'delivery-empty',
    startShop: startTestShop,
    showState: (app) => openShopItem(app, /^Delivery/, 'before it can open'),
  },
  { name: 'delivery-editor', showState: openDeliveryEditor },
  {
    name: 'delivery-editor-discard',
    async showState(app) {
      await openDeliveryEditor(app);
      await app.fillField('Name', 'Tracked post');
      await app.pressButton('Cancel');
      await app.waitForText('Discard your changes?');
    },
  },
  { name: 'settings', showState: (app) => openShopItem(app, 'Settings', 'Pair again') },
  {
    name: 'settings-unpair',
    async showState(app) {
      await openShopItem(app, 'Settings', 'Pair again');
      await app.pressButton('Unpair this device');
      await app.waitForText('Stay paired');
    },
  },
];
