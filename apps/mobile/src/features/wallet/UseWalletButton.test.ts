import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startTestShop } from '../../../test/startTestShop.ts';
import { createServicesWithWallet, createWallet } from '../../../test/wallet.ts';
import { TEST_ADDRESS, TEST_RECEIVING_KEY } from '../../../test/walletFixtures.ts';

async function pressUseWallet() {
  await openTab('Shop');
  await pressButton(/^Payments/);
  await pressButton(/^Receiving key/);
  await pressButton('Use this wallet');
}

test('gives the server only the extended public key of account 1', async () => {
  const shop = await startTestShop();
  const { transport } = await renderApp(shop, { services: await createServicesWithWallet() });

  await pressUseWallet();
  await pressSheetButton('Use this key');
  await screen.findByText('Receiving key saved');

  const { receivingKey } = await shop.client.getPaymentSettings();
  expect(receivingKey.extendedPublicKey).toBe(TEST_RECEIVING_KEY);
  expect(JSON.stringify(transport.sendRequest.mock.calls)).not.toMatch(
    new RegExp(`abandon|"xprv|${TEST_ADDRESS}`, 'i'),
  );
});

test('sets up a wallet first when the device has none', async () => {
  await renderApp(await startTestShop());

  await pressUseWallet();
  await pressButton('Set up wallet');
  await createWallet();
  await pressButton('Back');
  await pressButton('Use this wallet');

  expect(await screen.findByRole('button', { name: 'Use this key' })).toBeOnTheScreen();
});
