import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, scanQrCode } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop, startTestShop } from '../../../test/startTestShop.ts';

async function pasteCode(text) {
  await pressButton('Paste code');
  await fillField('Pairing code', text);
  await pressButton('Connect');
}

test('pairs with the payload on the clipboard', async () => {
  const shop = await startTestShop();
  const { clipboard } = await renderApp(null);
  clipboard.readText.mockResolvedValue(JSON.stringify(await shop.createPairingPayload()));

  await pressButton('Paste code');
  await pressButton('Paste from clipboard');

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('applies the device’s currency and time zone to a new shop', async () => {
  const shop = await startTestShop();
  await renderApp(null);

  await pasteCode(JSON.stringify(await shop.createPairingPayload()));

  await screen.findByText('€0.00');
  expect(await shop.client.getProfile()).toMatchObject({
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
  });
});

test('replaces the paired shop from Settings', async () => {
  const [shop, otherShop] = await Promise.all([startTestShop(), startOpenShop()]);
  await renderApp(shop);
  await openTab('Shop');
  await pressButton('Settings');
  await pressButton(/^Pair again/);

  await pasteCode(JSON.stringify(await otherShop.createPairingPayload()));

  expect(await screen.findByText('Test Shop')).toBeOnTheScreen();
});

test('reports a code that the server rejects', async () => {
  const shop = await startTestShop();
  await renderApp(null);

  await pasteCode(JSON.stringify({ ...shop.address, code: 'expired' }));

  expect(await screen.findByText(/has expired or was already used/)).toBeOnTheScreen();
});

test('reports a QR that is not a pairing payload', async () => {
  await renderApp(null);

  await pressButton('Scan pairing QR');
  await scanQrCode('hello');

  expect(await screen.findByText(/isn’t a pairing code/)).toBeOnTheScreen();
});

test('links to Settings when the camera permission is denied', async () => {
  const { camera, system } = await renderApp(null);
  camera.requestPermission.mockResolvedValue('denied');

  await pressButton('Scan pairing QR');
  await pressButton('Open Settings');

  expect(system.openAppSettings).toHaveBeenCalledTimes(1);
});

test('links to Settings when the local network permission is denied', async () => {
  const shop = await startTestShop();
  const { system } = await renderApp(null);
  system.requestLocalNetworkAccess.mockResolvedValue(false);
  await pressButton('Scan pairing QR');

  await scanQrCode(JSON.stringify(await shop.createPairingPayload()));
  await pressButton('Settings');

  expect(system.openAppSettings).toHaveBeenCalledTimes(1);
});
