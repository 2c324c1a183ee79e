import { screen } from '@testing-library/react-native';
import { pressButton, scanQrCode } from '../owner.ts';
import { renderApp } from '../renderApp.tsx';
import { startTestShop } from '../startTestShop.ts';

test('acceptance check 1: pairing opens Home with zero totals and empty lists', async () => {
  const shop = await startTestShop();
  await renderApp(null);

  await pressButton('Scan pairing QR');
  await scanQrCode(JSON.stringify(await shop.createPairingPayload()));

  expect(await screen.findByText('€0.00')).toBeOnTheScreen();
  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('acceptance check 9: a certificate mismatch blocks requests and prompts to pair again', async () => {
  const shop = await startTestShop();
  const { transport } = await renderApp(shop);
  await screen.findByText('No orders yet');

  await shop.stop();
  await startTestShop({ port: shop.address.port });

  expect(await screen.findByRole('button', { name: 'Pair again' })).toBeOnTheScreen();
  expect(screen.queryByText('No orders yet')).not.toBeOnTheScreen();
  await expect(transport.sendRequest.mock.results.at(-1).value).rejects.toMatchObject({
    code: 'pin_mismatch',
  });
});
