import { TransportError } from '@shop/client';
import { fireEvent, screen } from '@testing-library/react-native';
import { parseEther } from 'viem';
import { fillField, pressButton, scanQrCode } from '../../../../test/owner.ts';
import {
  createAnvilClient,
  openFundedWallet,
  readAccount,
  reviewTransfer,
  UNAUTHORIZED_RESPONSE,
  waitForShopTabsToUnmount,
} from '../../../../test/wallet.ts';
import { RECIPIENT_ADDRESS, TEST_ADDRESS } from '../../../../test/walletFixtures.ts';
import { USDC_CONTRACT } from '../chain/assets.ts';

// PUSH1 0, PUSH1 0, REVERT
const REVERTING_BYTECODE = '0x60006000fd';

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
  expect((await readRecipientBalances(shop)).ETH).toBe(parseEther('1') - reviewedFeeWei);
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

test('returns to the address field when the recipient rejects the transfer', async () => {
  const { shop } = await openFundedWallet();
  await createAnvilClient(shop).setCode({
    address: RECIPIENT_ADDRESS,
    bytecode: REVERTING_BYTECODE,
  });
  await reviewTransfer('0.1', 'ETH');

  await pressButton('Change the address');

  expect(await screen.findByLabelText(/Recipient’s address/)).toBeOnTheScreen();
});

test('disables Send while Base is unreachable', async () => {
  const { rpcProxy } = await openFundedWallet({ funds: {} });

  rpcProxy.getAction = () => 'refuse';

  expect(await screen.findByRole('button', { name: 'Send', disabled: true })).toBeOnTheScreen();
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
