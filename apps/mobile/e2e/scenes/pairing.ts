import type { Scene } from '../Scene.ts';

export const scenes: Scene[] = [
  {
    name: 'pairing',
    search: 'unpaired',
    showState: (app) => app.waitForText('Connect to your shop'),
  },
  {
    name: 'pairing-scanner',
    search: 'unpaired',
    async showState(app) {
      await app.pressButton('Scan pairing QR');
      await app.waitForText('Point the camera');
    },
  },
  {
    name: 'pairing-camera-denied',
    search: 'unpaired&camera-denied',
    async showState(app) {
      await app.pressButton('Scan pairing QR');
      await app.waitForText('Camera access is off');
    },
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
