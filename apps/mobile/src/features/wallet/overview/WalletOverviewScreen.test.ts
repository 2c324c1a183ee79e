import { screen } from '@testing-library/react-native';
import { transferTestFunds } from '../../../../test/chain.ts';
import { fillField, pressButton, waitForTextToDisappear } from '../../../../test/owner.ts';
import { startRpcProxy } from '../../../../test/startRpcProxy.ts';
import { createAnvilClient, openFundedWallet } from '../../../../test/wallet.ts';
import { TEST_ADDRESS } from '../../../../test/walletFixtures.ts';

async function saveProvider(url) {
  await pressButton('Wallet settings');
  await pressButton(/Network provider/);
  await fillField('RPC address', url);
  await pressButton('Save provider');
}

test('lists received USDC and ETH with their sender', async () => {
  await openFundedWallet({ funds: { USDC: '46', ETH: '0.01' } });

  expect(await screen.findByText('+0.01 ETH')).toBeOnTheScreen();
  expect(await screen.findByText('+46.00 USDC')).toBeOnTheScreen();
  expect(screen.getAllByText(/^From 0xf39F…2266/)).toHaveLength(2);
});

test('lists a USDC transfer when the endpoint returns no logs', async () => {
  const { shop, rpcProxy } = await openFundedWallet({ funds: {} });
  rpcProxy.getAction = (method) => (method === 'eth_getLogs' ? { result: [] } : 'forward');

  await transferTestFunds(shop, TEST_ADDRESS, '46', 'USDC');

  expect(await screen.findByText('+46.00 USDC')).toBeOnTheScreen();
});

test('lists ETH that arrived without a transaction to the wallet', async () => {
  const { shop, rpcProxy } = await openFundedWallet({ funds: {} });
  await screen.findByText('No activity yet');

  // anvil changes the balance inside the latest block, which the wallet must not read halfway.
  rpcProxy.getAction = () => 'refuse';
  await screen.findByText('Stale');
  await createAnvilClient(shop).setBalance({ address: TEST_ADDRESS, value: 2n * 10n ** 18n });
  await createAnvilClient(shop).mine({ blocks: 1 });
  rpcProxy.getAction = () => 'forward';

  expect(await screen.findByText('+2.00 ETH')).toBeOnTheScreen();
});

test('omits received dust from the activity', async () => {
  await openFundedWallet({ funds: { USDC: '0.001' } });

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

test('searches beyond ten transfers only after "Load older"', async () => {
  const { shop, rpcProxy } = await openFundedWallet({ funds: {} });
  rpcProxy.getAction = () => 'refuse';
  await screen.findByText('Base network not reachable');
  for (let amount = 1; amount <= 11; amount++) {
    await transferTestFunds(shop, TEST_ADDRESS, String(amount), 'USDC');
  }
  rpcProxy.getAction = () => 'forward';
  await screen.findByText('Load older', {}, { timeout: 60_000 });
  expect(screen.queryByText('+1.00 USDC')).not.toBeOnTheScreen();

  await pressButton('Load older');

  expect(await screen.findByText('+1.00 USDC')).toBeOnTheScreen();
});

test('marks the cached balance as stale after a restart until the network returns', async () => {
  const { rpcProxy, restartApp } = await openFundedWallet();
  await screen.findAllByText('100.00');

  rpcProxy.getAction = () => 'refuse';
  await restartApp();

  expect(await screen.findByText('Stale')).toBeOnTheScreen();
  expect(screen.getAllByText('100.00')).toHaveLength(2);
  rpcProxy.getAction = () => 'forward';
  await waitForTextToDisappear('Stale');
});

test('shares the address', async () => {
  const { services } = await openFundedWallet({ funds: {} });

  await pressButton('Receive');
  await pressButton('Share');

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(TEST_ADDRESS);
});

test('reads balances from a custom provider', async () => {
  const { shop, rpcProxy } = await openFundedWallet({ funds: {} });
  rpcProxy.getAction = () => 'refuse';
  await transferTestFunds(shop, TEST_ADDRESS, '7', 'USDC');

  await saveProvider(shop.baseRpcUrls[0]);
  await screen.findByText('Your own');
  await pressButton('Back');

  expect(await screen.findAllByText('7.00')).toHaveLength(2);
});

test('rejects a custom provider for another chain', async () => {
  const { shop } = await openFundedWallet({ funds: {} });
  const otherChainProxy = await startRpcProxy(shop.baseRpcUrls[0]);
  otherChainProxy.getAction = () => ({ result: '0x1' });

  await saveProvider(otherChainProxy.url);

  expect(await screen.findByText(/isn’t on Base/)).toBeOnTheScreen();
});
