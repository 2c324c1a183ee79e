import { startRateLimitedShop, startUnregisteredShop } from '../../test/signalShops.ts';
import type { Scene } from '../Scene.ts';
import { overrideServerStatus, pressButtons } from '../sceneSteps.ts';

// The fake messenger requires a PIN for a number that ends in 99.
const LOCKED_PHONE_NUMBER = '+1 555 010 0199';

async function openNumberStep(app) {
  await app.pressButton(/Connect Signal/);
  await app.waitForText('Before you connect');
}

async function openCaptchaStep(app) {
  await openNumberStep(app);
  await app.fillField('Phone number', LOCKED_PHONE_NUMBER);
  await app.pressButton('Send code');
  await app.waitForText('Solve a captcha');
}

async function submitExpiredCaptcha(app) {
  await openCaptchaStep(app);
  await app.interceptRequests(/register$/, { status: 200, body: { outcome: 'captcha_invalid' } });
  await app.fillField('Captcha link', 'signalcaptcha://expired');
  await app.pressButton('Send to Signal');
  await app.waitForText('Signal didn’t accept that link');
}

async function openCodeStep(app) {
  await openCaptchaStep(app);
  await app.fillField('Captcha link', 'signalcaptcha://solved');
  await app.pressButton('Send to Signal');
  await app.waitForText('Enter the code');
}

async function submitInvalidPin(app) {
  await openCodeStep(app);
  await app.fillField('Verification code', '123456');
  await app.pressButton('Connect');
  await app.fillField('Signal PIN', '0000');
  await app.pressButton('Connect');
  await app.waitForText('That PIN is wrong');
}

export const scenes: Scene[] = [
  { name: 'signal-number', startShop: startUnregisteredShop, showState: openNumberStep },
  { name: 'signal-captcha', startShop: startUnregisteredShop, showState: openCaptchaStep },
  {
    name: 'signal-captcha-expired',
    startShop: startUnregisteredShop,
    showState: submitExpiredCaptcha,
  },
  { name: 'signal-code', startShop: startUnregisteredShop, showState: openCodeStep },
  { name: 'signal-pin', startShop: startUnregisteredShop, showState: submitInvalidPin },
  {
    name: 'signal-connected',
    startShop: startUnregisteredShop,
    preparePage: overrideServerStatus({ messenger: { state: 'connected' } }),
    showState: pressButtons([/Connect Signal/], 'Signal is connected'),
  },
  {
    name: 'signal-not-installed',
    startShop: startUnregisteredShop,
    preparePage: overrideServerStatus({ messenger: { state: 'not_installed', version: null } }),
    showState: pressButtons([/Connect Signal/], 'First, install signal-cli'),
  },
  {
    name: 'signal-limit-captcha',
    startShop: startRateLimitedShop,
    async showState(app) {
      await app.waitForText('Signal is holding back');
      await app.pressButton('Review');
      await app.waitForText('Solve a captcha');
    },
  },
];
