import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { createTestClient, http, walletActions } from 'viem';
import { createBaseClient } from '../src/features/wallet/chain/baseClient.ts';
import { readLatestAccountState } from '../src/features/wallet/chain/readAccountState.ts';
import { createWalletRecord, saveWalletRecord } from '../src/features/wallet/state/WalletRecord.ts';
// Transforming the lazily loaded screens would otherwise count against the first test's timeout.
import '../src/features/wallet/WalletNavigator.tsx';
import { transferTestFunds, WITH_CHAIN } from './chain.ts';
import { createTestPlatformServices } from './createTestPlatformServices.tsx';
import { fillField, openTab, pressButton } from './owner.ts';
import { renderApp } from './renderApp.tsx';
import { startRpcProxy } from './startRpcProxy.ts';
import { startTestShop, type TestShop } from './startTestShop.ts';
import {
  RECIPIENT_ADDRESS,
  TEST_ADDRESS,
  TEST_PHRASE,
  TEST_RECEIVING_KEY,
} from './walletFixtures.ts';

export const UNAUTHORIZED_RESPONSE = { status: 401, body: '{"code":"unauthorized","message":""}' };

/** Waits until the app has removed the shop's screens from beneath the open wallet. */
export function waitForShopTabsToUnmount() {
  return waitFor(() =>
    expect(screen.queryAllByText('Orders', { includeHiddenElements: true }).length).toBe(0),
  );
}

/** A device that already holds the test wallet. */
export async function createServicesWithWallet() {
  const services = createTestPlatformServices();
  await services.phraseKeychain.savePhrase(TEST_PHRASE);
  await saveWalletRecord(
    services.settingsStore,
    createWalletRecord(TEST_ADDRESS, TEST_RECEIVING_KEY),
  );
  return services;
}

export function createAnvilClient(shop: TestShop) {
  return createTestClient({ mode: 'anvil', transport: http(shop.baseRpcUrls[0]) }).extend(
    walletActions,
  );
}

export function readAccount(shop: TestShop, address) {
  return readLatestAccountState(createBaseClient(shop.baseRpcUrls, 20_000), address);
}

/** Opens the test wallet in the paired app. Its JSON-RPC requests pass through `rpcProxy`. */
export async function openFundedWallet({
  funds = { USDC: '100', ETH: '1' } as object,
  startShop = () => startTestShop(WITH_CHAIN),
  config = {},
} = {}) {
  const shop = await startShop();
  for (const [asset, amount] of Object.entries(funds)) {
    await transferTestFunds(shop, TEST_ADDRESS, amount, asset);
  }
  const rpcProxy = await startRpcProxy(shop.baseRpcUrls[0]);
  const services = await createServicesWithWallet();
  const options = { services, config: { ...config, baseRpcUrls: [rpcProxy.url] } };
  await renderApp(shop, options);
  await pressButton('Wallet');
  await screen.findByText('USDC on Base');

  async function restartApp() {
    await cleanup();
    await renderApp(null, options);
    await pressButton('Wallet');
  }
  return { shop, services, rpcProxy, restartApp };
}

/** Goes from the overview to the review of a transfer to `RECIPIENT_ADDRESS`. */
export async function reviewTransfer(amount: string, asset: 'USDC' | 'ETH') {
  await pressButton('Send');
  await fillField(/Recipient’s address/, RECIPIENT_ADDRESS);
  await pressButton('Continue');
  await openTab(asset);
  if (amount === 'max') await pressButton('Max');
  else await fillField(`Amount in ${asset}`, amount);
  await pressButton('Review');
}

export async function readShownWords() {
  const cells = await screen.findAllByLabelText(/^Word \d+: /);
  return cells.map((cell) => cell.props['aria-label'].split(': ')[1]);
}

/** Answers the three questions about a new phrase with the choices that `isAnswer` accepts. */
export async function answerPhraseQuestions(isAnswer: (word: string, index: number) => boolean) {
  for (const heading of await screen.findAllByText(/^Word \d+$/)) {
    const label = heading.props.children;
    const index = Number(label.split(' ')[1]) - 1;
    const answer = screen
      .getAllByRole('button', { name: new RegExp(`^${label}: `) })
      .map((choice) => choice.props.accessibilityLabel.split(': ')[1])
      .find((word) => isAnswer(word, index));
    await pressButton(`${label}: ${answer}`);
  }
  await pressButton('Create wallet');
}

/** Creates a wallet from the setup screen, and returns its words. */
export async function createWallet() {
  await pressButton('Create a wallet');
  const words = await readShownWords();
  await pressButton('I’ve written them down');
  await answerPhraseQuestions((word, index) => word === words[index]);
  await screen.findAllByText('Your wallet is ready');
  return words;
}
