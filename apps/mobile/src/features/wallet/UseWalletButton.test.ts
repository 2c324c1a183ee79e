import { screen } from '@testing-library/react-native';
import { mnemonicToAccount } from 'viem/accounts';
import { WITH_CHAIN } from '../../../test/chain.ts';
import { createConfirmedOrder, sendCustomerMessages } from '../../../test/customer.ts';
import { openTab, pressButton, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop, startTestShop } from '../../../test/startTestShop.ts';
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

test('invoices an address of a wallet that is created from Payments', async () => {
  const shop = await startOpenShop(WITH_CHAIN);
  await renderApp(shop);

  await pressUseWallet();
  const words = await createWallet();
  await pressSheetButton('Use this key');
  await screen.findByRole('switch', { name: 'Crypto', checked: true });
  await pressButton('Save');
  await screen.findByText('Payment settings saved');

  await createConfirmedOrder(shop);
  expect(await sendCustomerMessages(shop, ['2', '1'])).toContain(
    mnemonicToAccount(words.join(' '), { accountIndex: 1 }).address,
  );
});

test('can be pressed again after the owner leaves the wallet setup', async () => {
  await renderApp(await startTestShop());
  await pressUseWallet();
  await screen.findByText('Your own wallet');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Use this wallet', busy: false })).toBeEnabled();
});
