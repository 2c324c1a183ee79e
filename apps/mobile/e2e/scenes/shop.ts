import { startTestShop } from '../../test/startTestShop.ts';
import { createQueryStateScenes } from '../createQueryStateScenes.ts';
import type { Scene } from '../Scene.ts';
import { openFromShopTab } from '../sceneSteps.ts';

const openDeliveryEditor = openFromShopTab([/^Delivery/, /Tracked delivery/], 'Customer picks up');

export const scenes: Scene[] = [
  { name: 'shop', showState: openFromShopTab([], '3 options') },
  { name: 'shop-first-run', startShop: startTestShop, showState: openFromShopTab([], 'None yet') },
  {
    name: 'shop-unreachable',
    preparePage: (app) => app.interceptRequests(/./, 'unreachable'),
    showState: openFromShopTab([], 'Shop server not reachable'),
  },
  { name: 'delivery', showState: openFromShopTab([/^Delivery/], 'Tracked delivery') },
  {
    name: 'delivery-empty',
    startShop: startTestShop,
    showState: openFromShopTab([/^Delivery/], 'before it can open'),
  },
  { name: 'delivery-editor', showState: openDeliveryEditor },
  {
    name: 'delivery-editor-discard',
    async showState(app, shop) {
      await openDeliveryEditor(app, shop);
      await app.fillField('Name', 'Tracked post');
      await app.pressButton('Cancel');
      await app.waitForText('Discard your changes?');
    },
  },
  ...createQueryStateScenes({
    name: 'delivery',
    buttonNames: [/^Delivery/],
    request: /GET \/delivery$/,
  }),
  { name: 'settings', showState: openFromShopTab(['Settings'], 'Pair again') },
  {
    name: 'settings-unpair',
    showState: openFromShopTab(['Settings', 'Unpair this device'], 'Stay paired'),
  },
];
