import { TransportError } from '@shop/client';
import { cleanup, screen } from '@testing-library/react-native';
import { openTab, pressButton, scanQrCode } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startTestShop } from '../../../test/startTestShop.ts';
import {
  createServicesWithWallet,
  readShownWords,
  UNAUTHORIZED_RESPONSE,
  waitForShopTabsToUnmount,
} from '../../../test/wallet.ts';

function rejectCertificate() {
  return Promise.reject(new TransportError('pin_mismatch', 'Certificate mismatch'));
}

test('opens on the wallet after a restart when "Wallet only" was chosen', async () => {
  const services = await renderApp(null);
  await pressButton('Wallet only');
  await screen.findByText('Your own wallet');

  await cleanup();
  await renderApp(null, { services });

  expect(await screen.findByText('Your own wallet')).toBeOnTheScreen();
});

test('opens Home after pairing from the wallet', async () => {
  const shop = await startTestShop();
  await renderApp(null);
  await pressButton('Wallet only');

  await pressButton(/Pair with your shop/);
  await pressButton('Scan pairing QR');
  await scanQrCode(JSON.stringify(await shop.createPairingPayload()));

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('keeps the wallet after unpairing', async () => {
  await renderApp(await startTestShop(), { services: await createServicesWithWallet() });
  await openTab('Shop');
  await pressButton('Settings');
  await pressButton('Unpair this device');
  await pressButton('Unpair');

  await pressButton('Wallet only');

  expect(await screen.findByText('0x9858…da94')).toBeOnTheScreen();
});

test('opens the wallet during a certificate mismatch', async () => {
  const { transport } = await renderApp(await startTestShop());
  transport.sendRequest.mockImplementation(rejectCertificate);

  await pressButton('Open wallet');

  expect(await screen.findByText('Your own wallet')).toBeOnTheScreen();
});

test.each([
  ['a 401 response', async () => UNAUTHORIZED_RESPONSE, 'This device is no longer paired'],
  ['a certificate mismatch', rejectCertificate, 'We can’t verify this server'],
])('keeps a shown phrase above the screen for %s', async (_description, sendRequest, expected) => {
  const { transport } = await renderApp(await startTestShop());
  await pressButton('Wallet');
  await pressButton('Create a wallet');
  const words = await readShownWords();

  transport.sendRequest.mockImplementation(sendRequest);
  await waitForShopTabsToUnmount();

  expect(await readShownWords()).toEqual(words);
  await pressButton('Back');
  await pressButton('Back');
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
