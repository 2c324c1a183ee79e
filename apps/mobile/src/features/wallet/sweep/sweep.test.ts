import { TransportError } from '@shop/client';
import { createPinnedTransport } from '@shop/client/node';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/owner.ts';
import { createFundedCryptoOrder, startCryptoShop } from '../../../../test/payments.ts';
import { openFundedWallet, readAccount } from '../../../../test/wallet.ts';
import { FIRST_INVOICE_ADDRESS, TEST_ADDRESS } from '../../../../test/walletFixtures.ts';

const { sendRequest } = createPinnedTransport();

async function openWalletWithTakings() {
  const { shop, services } = await openFundedWallet({
    funds: { ETH: '1' },
    startShop: startCryptoShop,
  });
  await createFundedCryptoOrder(shop, '17.50');
  return { shop, transport: services.transport };
}

test('sweeps two invoice addresses that hold no ETH in one transaction', async () => {
  const { shop } = await openWalletWithTakings();
  await createFundedCryptoOrder(shop, '17.50');
  await screen.findByText('35.00 USDC in takings');

  await pressButton('Collect');
  await pressButton('Collect takings');

  await screen.findByText('Collected');
  expect(await readAccount(shop, TEST_ADDRESS)).toMatchObject({
    nonce: 1,
    balances: { USDC: 35_000_000n },
  });
});

test('leaves the server with no funded address and no payment exception', async () => {
  const { shop } = await openWalletWithTakings();

  await pressButton('Collect');
  await pressButton('Collect takings');

  await waitFor(async () => expect((await shop.client.listFundedAddresses()).items).toEqual([]));
  expect((await shop.client.listOpenPaymentExceptions()).items).toEqual([]);
});

test('sends nothing when the sweep cannot be registered', async () => {
  const { shop, transport } = await openWalletWithTakings();
  await pressButton('Collect');
  await screen.findByText('You’re collecting');

  transport.sendRequest.mockRejectedValue(new TransportError('unreachable', 'Refused'));
  await pressButton('Collect takings');

  await screen.findByText(/shop server isn’t reachable/);
  expect((await readAccount(shop, FIRST_INVOICE_ADDRESS)).balances.USDC).toBe(17_500_000n);
});

test('rejects an address that does not derive from its reported index', async () => {
  const { transport } = await openWalletWithTakings();
  transport.sendRequest.mockImplementation(async (request) => {
    const response = await sendRequest(request);
    return {
      ...response,
      body: response.body.replace('"derivationIndex":0', '"derivationIndex":7'),
    };
  });

  await pressButton('Collect');
  await pressButton('Collect takings');

  expect(await screen.findByText(/doesn’t belong to this wallet/)).toBeOnTheScreen();
});
