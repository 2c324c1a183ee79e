import { TransportError } from '@shop/client';
import { fireEvent, screen } from '@testing-library/react-native';
import { parseEther } from 'viem';
import { mnemonicToAccount } from 'viem/accounts';
import { fillField, pressButton, scanQrCode } from '../../../../test/owner.ts';
import {
  createAnvilClient,
  openFundedWallet,
  readAccount,
  reviewTransfer,
  UNAUTHORIZED_RESPONSE,
  waitForShopTabsToUnmount,
} from '../../../../test/wallet.ts';
import { RECIPIENT_ADDRESS, TEST_ADDRESS, TEST_PHRASE } from '../../../../test/walletFixtures.ts';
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

async function readRecipientBalances(shop) {
  return (await readAccount(shop, RECIPIENT_ADDRESS)).balances;
}

test.each([
  ['25.5', 'USDC', { USDC: 25_500_000n, ETH: 0n }],
  ['0,25', 'ETH', { USDC: 0n, ETH: parseEther('0.25') }],
  ['max', 'USDC', { USDC: 100_000_000n, ETH: 0n }],
])('sends %s %s', async (amount, asset, expected) => {
  const { shop } = await openFundedWallet();

  await reviewTransfer(amount, asset);
  await pressButton(`Send ${asset}`);

  await screen.findByText('Sent');
  expect(await readRecipientBalances(shop)).toEqual(expected);
});

test('sends the ETH balance minus the reviewed fee for Max', async () => {
  const { shop } = await openFundedWallet();

  await reviewTransfer('max', 'ETH');
  const [feeText] = await screen.findAllByText(/^0\.000\d+ ETH$/);
  const reviewedFeeWei = parseEther(feeText.props.children.replace(' ETH', ''));
  await pressButton('Send ETH');

  await screen.findByText('Sent');
  const reservedWei = parseEther('1') - (await readRecipientBalances(shop)).ETH;
  // The review rounds the fee up to a whole gwei.
  expect(Math.ceil(Number(reservedWei) / 1e9)).toBe(Number(reviewedFeeWei) / 1e9);
});

test('pays a scanned EIP-681 request', async () => {
  const { shop } = await openFundedWallet();

  await pressButton('Send');
  await pressButton('Scan');
  await scanQrCode(
    `ethereum:${USDC_CONTRACT.address}@8453/transfer?address=${RECIPIENT_ADDRESS}&uint256=1.25e7`,
  );
  await pressButton('Review');
  await pressButton('Send USDC');

  await screen.findByText('Sent');
  expect((await readRecipientBalances(shop)).USDC).toBe(12_500_000n);
});

test('asks for the amount as soon as an address is pasted', async () => {
  const { services } = await openFundedWallet({ funds: {} });
  services.clipboard.readText.mockResolvedValue(RECIPIENT_ADDRESS);
  await pressButton('Send');

  await pressButton('Paste');

  expect(await screen.findByLabelText('Amount in USDC')).toBeOnTheScreen();
});

test('blocks an amount above the balance', async () => {
  await openFundedWallet();
  await reviewTransfer('1', 'USDC');
  await pressButton('Back');

  await fillField('Amount in USDC', '100.01');

  expect(await screen.findByText('That’s more USDC than you have.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
});

test('blocks an ETH amount that leaves nothing for the fee', async () => {
  await openFundedWallet();

  await reviewTransfer('1', 'ETH');

  expect(await screen.findByText(/this amount plus the network fee/)).toBeOnTheScreen();
});

test('blocks a USDC transfer without ETH for the fee', async () => {
  await openFundedWallet({ funds: { USDC: '100' } });

  await reviewTransfer('25', 'USDC');

  expect(await screen.findByText(/more ETH on Base to pay the network fee/)).toBeOnTheScreen();
});

test('sends nothing when authentication is cancelled', async () => {
  const { shop, services } = await openFundedWallet();
  services.phraseKeychain.isAuthenticationAccepted = false;

  await reviewTransfer('25', 'USDC');
  await pressButton('Send USDC');

  await screen.findByRole('button', { name: 'Send USDC', busy: false });
  expect((await readAccount(shop, TEST_ADDRESS)).nonce).toBe(0);
});

test('sends once on a double tap', async () => {
  const { shop } = await openFundedWallet();
  await reviewTransfer('25', 'USDC');
  const button = await screen.findByRole('button', { name: 'Send USDC' });

  await fireEvent.press(button);
  await fireEvent.press(button);

  await screen.findByText('Sent');
  expect((await readRecipientBalances(shop)).USDC).toBe(25_000_000n);
});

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
  expect((await readRecipientBalances(shop)).USDC).toBe(25_000_000n);
});

test('broadcasts a pending transfer again after a restart', async () => {
  const { shop, rpcProxy, restartApp } = await openFundedWallet();
  await sendPendingTransfer(rpcProxy);

  await restartApp();
  await screen.findByText('Pending');
  setBroadcastAction(rpcProxy, 'forward');

  await screen.findByText('Sent');
  expect((await readRecipientBalances(shop)).USDC).toBe(25_000_000n);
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
  expect((await readRecipientBalances(shop)).USDC).toBe(0n);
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

test('sends while the shop server is unreachable', async () => {
  const { shop, services } = await openFundedWallet();
  services.transport.sendRequest.mockRejectedValue(new TransportError('unreachable', 'Refused'));

  await reviewTransfer('25', 'USDC');
  await pressButton('Send USDC');

  await screen.findByText('Sent');
  expect((await readRecipientBalances(shop)).USDC).toBe(25_000_000n);
});

test('sends a reviewed transfer after a 401 response has unpaired the device', async () => {
  const { shop, services } = await openFundedWallet();
  await reviewTransfer('25', 'USDC');
  await screen.findByText('You’re sending');

  services.transport.sendRequest.mockResolvedValue(UNAUTHORIZED_RESPONSE);
  await waitForShopTabsToUnmount();
  await pressButton('Send USDC');

  await screen.findByText('Sent');
  expect((await readRecipientBalances(shop)).USDC).toBe(25_000_000n);
});
