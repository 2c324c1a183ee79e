import { sendCustomerMessages, TOM } from '../../test/customer.ts';
import { startOpenShop } from '../../test/startTestShop.ts';
import type { Scene } from '../Scene.ts';
import { openFromShopTab } from '../sceneSteps.ts';

async function startShopWithLinkCode() {
  const shop = await startOpenShop();
  const { linkCode } = await shop.client.createAlertLinkCode();
  return { ...shop, linkCode };
}

async function startShopWithAlerts() {
  const shop = await startShopWithLinkCode();
  await sendCustomerMessages(shop, [shop.linkCode], TOM);
  return shop;
}

function openAlerts(expectedText) {
  return openFromShopTab(['Settings', /Order alerts/], expectedText);
}

export const scenes: Scene[] = [
  { name: 'alerts-off', showState: openAlerts('Set up alerts') },
  {
    name: 'alerts-code',
    startShop: startShopWithLinkCode,
    showState: openAlerts('Send your shop this code'),
  },
  {
    name: 'alerts-on',
    startShop: startShopWithAlerts,
    showState: openAlerts('Order alerts are on'),
  },
];
