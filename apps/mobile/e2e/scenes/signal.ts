import { sendCustomerMessages, TOM } from '../../test/customer.ts';
import { startRateLimitedShop, startUnregisteredShop } from '../../test/signalShops.ts';
import { startOpenShop } from '../../test/startTestShop.ts';
import type { Scene } from '../Scene.ts';

function overrideMessengerStatus(changes: object) {
  return async (app, shop) => {
    const status = await shop.client.getServerStatus();
    const body = { ...status, messenger: { ...status.messenger, ...changes } };
    await app.interceptRequests(/^GET \/status$/, { status: 200, body });
  };
}

function openFromShopTab(buttonNames, expectedText) {
  return async (app) => {
    await app.openTab('Shop');
    for (const name of buttonNames) await app.pressButton(name);
    await app.waitForText(expectedText);
  };
}

async function openNumberStep(app) {
  await app.pressButton(/Connect Signal/);
  await app.waitForText('Before you connect');
}

async function openCaptchaStep(app) {
  await openNumberStep(app);
  await app.fillField('Phone number', '+1 555 010 0199');
  await app.pressButton('Send code');
  await app.waitForText('Solve a captcha');
}

async function openCodeStep(app) {
  await openCaptchaStep(app);
  await app.fillField('Captcha link', 'signalcaptcha://solved');
  await app.pressButton('Send to Signal');
  await app.waitForText('Enter the code');
}

async function openPinStep(app) {
  await openCodeStep(app);
  await app.fillField('Verification code', '123456');
  await app.pressButton('Connect');
  await app.fillField('Signal PIN', '0000');
  await app.pressButton('Connect');
  await app.waitForText('That PIN is wrong');
}

async function startShopWithLinkCode() {
  const shop = await startOpenShop();
  return { ...shop, ...(await shop.client.createAlertLinkCode()) };
}

async function startShopWithAlerts() {
  const shop = await startShopWithLinkCode();
  await sendCustomerMessages(shop, [shop.linkCode], TOM);
  return shop;
}

const ALERT_BUTTON_NAMES = ['Settings', /Order alerts/];

export const scenes: Scene[] = [
  { name: 'signal-number', startShop: startUnregisteredShop, showState: openNumberStep },
  { name: 'signal-captcha', startShop: startUnregisteredShop, showState: openCaptchaStep },
  { name: 'signal-code', startShop: startUnregisteredShop, showState: openCodeStep },
  { name: 'signal-pin', startShop: startUnregisteredShop, showState: openPinStep },
  {
    name: 'signal-not-installed',
    startShop: startUnregisteredShop,
    preparePage: overrideMessengerStatus({ state: 'not_installed', version: null }),
    async showState(app) {
      await app.pressButton(/Connect Signal/);
      await app.waitForText('First, install signal-cli');
    },
  },
  { name: 'signal-status', showState: openFromShopTab([/Shop server/], 'Customers can chat') },
  {
    name: 'signal-status-signed-out',
    preparePage: overrideMessengerStatus({ state: 'signed_out' }),
    showState: openFromShopTab([/Shop server/], 'Connect again'),
  },
  {
    name: 'signal-status-limited',
    startShop: startRateLimitedShop,
    showState: openFromShopTab([/Shop server/], 'Review messages'),
  },
  {
    name: 'signal-undelivered',
    startShop: startRateLimitedShop,
    showState: openFromShopTab([/Shop server/, 'Review messages'], 'Try all again'),
  },
  { name: 'alerts-off', showState: openFromShopTab(ALERT_BUTTON_NAMES, 'Set up alerts') },
  {
    name: 'alerts-code',
    startShop: startShopWithLinkCode,
    showState: openFromShopTab(ALERT_BUTTON_NAMES, 'Send your shop this code'),
  },
  {
    name: 'alerts-on',
    startShop: startShopWithAlerts,
    showState: openFromShopTab(ALERT_BUTTON_NAMES, 'Order alerts are on'),
  },
];
