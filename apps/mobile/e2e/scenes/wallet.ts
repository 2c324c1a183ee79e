import { RECIPIENT_ADDRESS } from '../../test/walletFixtures.ts';
import type { AppPage } from '../AppPage.ts';
import type { Scene } from '../Scene.ts';
import { abortRpcRequests, openTestWallet } from '../walletSteps.ts';

const UNFUNDED_PHRASE = `${'abandon '.repeat(23)}art`;
const DAY_MS = 86_400_000;

const FINISHED_TRANSACTIONS = ['confirmed', 'failed', 'replaced'].map((status, index) => ({
  hash: `0x0${index}`,
  nonce: index,
  summary: {
    kind: 'send',
    asset: 'USDC',
    amountUnits: 250_000_000n,
    counterparty: RECIPIENT_ADDRESS,
  },
  timestampMs: Date.now() - index * DAY_MS,
  outcome: { status, blockNumber: 1n, feeWei: 215_000_000_000n },
}));

/** Waits for the takings and for the oldest transfer, which the activity search finds last. */
async function openLoadedWallet(app: AppPage, recordChanges = {}) {
  await openTestWallet(app, recordChanges);
  await app.waitForText('in takings');
  await app.waitForText('+1,238.20 USDC');
}

async function openSettings(app: AppPage) {
  await openTestWallet(app);
  await app.pressButton('Wallet settings');
  await app.waitForText('Network provider');
}

export const scenes: Scene[] = [
  { name: 'wallet', showState: (app) => openLoadedWallet(app) },
  {
    name: 'wallet-empty',
    search: 'unpaired',
    async showState(app) {
      await app.pressButton('Wallet only');
      await app.pressButton('Restore a wallet');
      await app.fillField('Recovery phrase', UNFUNDED_PHRASE);
      await app.pressButton('Restore wallet');
      await app.waitForText('No activity yet');
      await app.getText('Your wallet is restored').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'wallet-stale',
    async showState(app, shop) {
      await openLoadedWallet(app);
      await abortRpcRequests(app, shop, /eth_/);
      await app.waitForText('Stale');
    },
  },
  {
    name: 'wallet-receive',
    async showState(app) {
      await openTestWallet(app);
      await app.pressButton('Receive');
      await app.waitForText('Only USDC or ETH on Base');
    },
  },
  {
    name: 'wallet-loading',
    preparePage: (app, shop) => app.page.route(`${shop.baseRpcUrls[0]}/`, () => undefined),
    showState: (app) => openTestWallet(app),
  },
  {
    name: 'wallet-finished-transfers',
    async showState(app) {
      await openLoadedWallet(app, { transactions: FINISHED_TRANSACTIONS });
      await app.scrollToText(/^Activity$/);
    },
  },
  {
    name: 'wallet-recent-recipients',
    async showState(app) {
      await openTestWallet(app, { transactions: FINISHED_TRANSACTIONS });
      await app.pressButton('Send');
      await app.waitForText(/^Recent$/);
    },
  },
  {
    name: 'wallet-sweep',
    async showState(app) {
      await openTestWallet(app);
      await app.pressButton('Collect');
      await app.waitForText('You’re collecting');
    },
  },
  { name: 'wallet-settings', showState: openSettings },
  {
    name: 'wallet-provider',
    async showState(app) {
      await openSettings(app);
      await app.pressButton(/^Network provider/);
      await app.waitForText('RPC address');
    },
  },
  {
    name: 'wallet-remove',
    async showState(app) {
      await openSettings(app);
      await app.pressButton('Remove wallet from this device');
      await app.waitForText('Remove this wallet?');
    },
  },
];
