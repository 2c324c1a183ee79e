import type { Scene } from '../Scene.ts';
import { openFromShopTab, pressButtons } from '../sceneSteps.ts';

export const scenes: Scene[] = [
  {
    name: 'pairing',
    search: 'unpaired',
    showState: (app) => app.waitForText('Connect to your shop'),
  },
  {
    name: 'pairing-scanner',
    search: 'unpaired',
    showState: pressButtons(['Scan pairing QR'], 'Point the camera'),
  },
  {
    name: 'pairing-unreachable',
    search: 'unpaired',
    async preparePage(app) {
      app.page.on('dialog', (dialog) => dialog.accept(dialog.defaultValue()));
      await app.interceptRequests(/./, 'unreachable');
    },
    showState: pressButtons(['Scan pairing QR', 'Simulate a scan'], 'can’t reach your computer'),
  },
  {
    name: 'pairing-camera-denied',
    search: 'unpaired&camera-denied',
    showState: pressButtons(['Scan pairing QR'], 'Camera access is off'),
  },
  {
    name: 'pairing-invalid-code',
    search: 'unpaired',
    async showState(app) {
      await app.pressButton('Paste code');
      await app.fillField('Pairing code', 'hello');
      await app.pressButton('Connect');
      await app.waitForText('isn’t a pairing code');
    },
  },
  {
    name: 'pairing-again',
    showState: openFromShopTab(['Settings', /^Pair again/], 'Connect to your shop'),
  },
  {
    name: 'pairing-revoked',
    preparePage: (app) =>
      app.interceptRequests(/./, { status: 401, body: { code: 'unauthorized' } }),
    showState: (app) => app.waitForText('This device is no longer paired'),
  },
  {
    name: 'pairing-certificate-mismatch',
    preparePage: (app) => app.interceptRequests(/./, 'pin_mismatch'),
    showState: (app) => app.waitForText('We can’t verify this server'),
  },
];
