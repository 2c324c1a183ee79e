import { screen } from '@testing-library/react-native';
import { parseEther } from 'viem';
import { mnemonicToAccount } from 'viem/accounts';
import { pressButton } from '../../../../test/owner.ts';
import {
  createAnvilClient,
  openFundedWallet,
  readAccount,
  reviewTransfer,
} from '../../../../test/wallet.ts';
import { RECIPIENT_ADDRESS, TEST_PHRASE } from '../../../../test/walletFixtures.ts';
import { USDC_CONTRACT } from '../chain/assets.ts';

const INVALID_OPCODE = '0xfe';

function setBroadcastAction(rpcProxy, action) {
  rpcProxy.getAction = (method) => (method === 'eth_sendRawTransaction' ? action : 'forward');
}

async function sendPendingTransfer(rpcProxy) {
  setBroadcastAction(rpcProxy, 'refuse');
  await reviewTransfer('25', 'USDC');
  await pressButton('Send USDC');
  await screen.findByText('Pending');
}

test('leaves the review before the broadcast is answered', async () => {
  const { rpcProxy } = await openFundedWallet({ config: { requestTimeoutMs: 600_000 } });
  setBroadcastAction(rpcProxy, 'drop_response');

  await reviewTransfer('25', 'USDC');
  await pressButton('Send USDC');

  expect(await screen.findByText('−25.00 USDC')).toBeOnTheScreen();
});

test('sends once when a broadcast that the node accepted times out and is repeated', async () => {
  const { shop, rpcProxy } = await openFundedWallet({ config: { requestTimeoutMs: 5_000 } });
  const actionByMethod = {
    eth_sendRawTransaction: 'drop_response',
    eth_getTransactionReceipt: { result: null },
  };
  rpcProxy.getAction = (method) => actionByMethod[method] ?? 'forward';

  await reviewTransfer('25', 'USDC');
  await pressButton('Send USDC');
  await screen.findAllByText(/Base hasn’t accepted it yet/);
  rpcProxy.getAction = () => 'forward';

  await screen.findByText('Sent');
  expect((await readAccount(shop, RECIPIENT_ADDRESS)).balances.USDC).toBe(25_000_000n);
});

test('broadcasts a pending transfer again after a restart', async () => {
  const { shop, rpcProxy, restartApp } = await openFundedWallet();
  await sendPendingTransfer(rpcProxy);

  await restartApp();
  await screen.findByText('Pending');
  setBroadcastAction(rpcProxy, 'forward');

  await screen.findByText('Sent');
  expect((await readAccount(shop, RECIPIENT_ADDRESS)).balances.USDC).toBe(25_000_000n);
});

test('blocks a second transfer while one is pending', async () => {
  const { rpcProxy } = await openFundedWallet();
  await sendPendingTransfer(rpcProxy);

  await reviewTransfer('25', 'USDC');

  expect(await screen.findByText(/last transfer is still pending/)).toBeOnTheScreen();
});

test('cancels a pending transfer', async () => {
  const { shop, rpcProxy } = await openFundedWallet();
  await sendPendingTransfer(rpcProxy);

  await pressButton(/Sending/);
  await pressButton('Cancel transfer');
  await pressButton('Cancel this transfer');
  await screen.findByText('Cancelling');
  setBroadcastAction(rpcProxy, 'forward');

  await screen.findByText('Cancelled');
  expect((await readAccount(shop, RECIPIENT_ADDRESS)).balances.USDC).toBe(0n);
});

test('shows a reverted transfer as failed', async () => {
  const { shop, rpcProxy } = await openFundedWallet();
  await sendPendingTransfer(rpcProxy);

  await createAnvilClient(shop).setCode({
    address: USDC_CONTRACT.address,
    bytecode: INVALID_OPCODE,
  });
  setBroadcastAction(rpcProxy, 'forward');

  expect(await screen.findByText('Failed')).toBeOnTheScreen();
});

test('shows a pending transfer as cancelled when another device uses its nonce', async () => {
  const { shop, rpcProxy } = await openFundedWallet();
  await sendPendingTransfer(rpcProxy);

  await createAnvilClient(shop).sendTransaction({
    account: mnemonicToAccount(TEST_PHRASE),
    to: RECIPIENT_ADDRESS,
    value: parseEther('0.5'),
  });

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByText('−0.50 ETH')).toBeOnTheScreen();
});
