import { RECIPIENT_ADDRESS, TEST_PHRASE } from '../../test/walletFixtures.ts';
import type { AppPage } from '../AppPage.ts';
import type { Scene } from '../Scene.ts';

const UNFUNDED_PHRASE = `${'abandon '.repeat(23)}art`;

async function enterPhrase(app: AppPage, phrase: string, entryButtonName = 'Wallet') {
  await app.pressButton(entryButtonName);
  await app.pressButton('Restore a wallet');
  await app.fillField('Recovery phrase', phrase);
}

async function restoreWallet(app: AppPage, phrase = TEST_PHRASE, entryButtonName?: string) {
  await enterPhrase(app, phrase, entryButtonName);
  await app.pressButton('Restore wallet');
  await app.waitForText('USDC on Base');
  await app.getText('Your wallet is restored').waitFor({ state: 'hidden' });
}

async function enterRecipient(app: AppPage, address = RECIPIENT_ADDRESS) {
  await restoreWallet(app);
  await app.pressButton('Send');
  await app.fillField(/Recipient’s address/, address);
  await app.pressButton('Continue');
}

async function reviewTransfer(app: AppPage) {
  await enterRecipient(app);
  await app.fillField('Amount in USDC', '250');
  await app.pressButton('Review');
  await app.waitForText('You’re sending');
}

function abortRpcRequests(app: AppPage, [rpcUrl]: string[], methodPattern: RegExp) {
  return app.page.route(`${rpcUrl}/`, (route) =>
    methodPattern.test(route.request().postData() ?? '') ? route.abort() : route.fallback(),
  );
}

/** The broadcast is aborted, so the shared chain stays unchanged. */
async function sendPendingTransfer(app: AppPage, shop) {
  await abortRpcRequests(app, shop.baseRpcUrls, /eth_sendRawTransaction/);
  await reviewTransfer(app);
  await app.pressButton('Send USDC');
  await app.scrollToText('Activity');
  await app.waitForText('Pending');
  await app.getText('Base hasn’t accepted it').waitFor({ state: 'hidden' });
}

async function openCreateScreen(app: AppPage) {
  await app.pressButton('Wallet');
  await app.pressButton('Create a wallet');
  await app.waitForText('Write down these 12 words');
}

async function openSettings(app: AppPage) {
  await restoreWallet(app);
  await app.pressButton('Wallet settings');
  await app.waitForText('Network provider');
}

export const scenes: Scene[] = [
  {
    name: 'wallet-setup',
    search: 'unpaired',
    async showState(app) {
      await app.pressButton('Wallet only');
      await app.waitForText('Your own wallet');
    },
  },
  { name: 'wallet-create', showState: openCreateScreen },
  {
    name: 'wallet-create-confirm',
    async showState(app) {
      await openCreateScreen(app);
      await app.pressButton('I’ve written them down');
      await app.pressFirstRow(/^Word \d+: /);
    },
  },
  {
    name: 'wallet-restore',
    async showState(app) {
      await enterPhrase(app, 'legal winner thnak year wa');
      await app.waitForText('isn’t a recovery word');
    },
  },
  {
    name: 'wallet',
    async showState(app) {
      await restoreWallet(app);
      await app.waitForText('in takings');
      await app.getText('Looking for transfers').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'wallet-empty',
    search: 'unpaired',
    async showState(app) {
      await restoreWallet(app, UNFUNDED_PHRASE, 'Wallet only');
      await app.waitForText('No activity yet');
    },
  },
  {
    name: 'wallet-stale',
    async showState(app, shop) {
      await restoreWallet(app);
      await app.waitForText('1,284.20');
      await abortRpcRequests(app, shop.baseRpcUrls, /eth_/);
      await app.waitForText('Stale');
    },
  },
  {
    name: 'wallet-receive',
    async showState(app) {
      await restoreWallet(app);
      await app.pressButton('Receive');
      await app.waitForText('Only USDC or ETH on Base');
    },
  },
  {
    name: 'wallet-send-invalid-address',
    async showState(app) {
      await enterRecipient(app, RECIPIENT_ADDRESS.replace('aA', 'Aa'));
      await app.waitForText('fails its checksum');
    },
  },
  {
    name: 'wallet-send-scanner',
    async showState(app) {
      await restoreWallet(app);
      await app.pressButton('Send');
      await app.pressButton('Scan');
      await app.waitForText('Point the camera');
    },
  },
  {
    name: 'wallet-send-amount',
    async showState(app) {
      await enterRecipient(app);
      await app.fillField('Amount in USDC', '250');
    },
  },
  { name: 'wallet-send-review', showState: reviewTransfer },
  {
    name: 'wallet-send-review-max',
    async showState(app) {
      await enterRecipient(app);
      await app.openTab('ETH');
      await app.pressButton('Max');
      await app.pressButton('Review');
      await app.waitForText('You’re sending');
    },
  },
  {
    name: 'wallet-send-review-failed',
    async showState(app, shop) {
      await abortRpcRequests(app, shop.baseRpcUrls, /eth_estimateGas/);
      await enterRecipient(app);
      await app.fillField('Amount in USDC', '250');
      await app.pressButton('Review');
      await app.waitForText('We can’t reach Base');
    },
  },
  { name: 'wallet-pending', showState: sendPendingTransfer },
  {
    name: 'wallet-pending-details',
    async showState(app, shop) {
      await sendPendingTransfer(app, shop);
      await app.pressFirstRow(/^Sending/);
      await app.waitForText('View on Basescan');
    },
  },
  {
    name: 'wallet-pending-cancel',
    async showState(app, shop) {
      await sendPendingTransfer(app, shop);
      await app.pressFirstRow(/^Sending/);
      await app.pressButton('Cancel transfer');
      await app.waitForText('It may be too late');
    },
  },
  {
    name: 'wallet-sweep',
    async showState(app) {
      await restoreWallet(app);
      await app.pressButton('Collect');
      await app.waitForText('You’re collecting');
    },
  },
  { name: 'wallet-settings', showState: openSettings },
  {
    name: 'wallet-remove',
    async showState(app) {
      await openSettings(app);
      await app.pressButton('Remove wallet from this device');
      await app.waitForText('Remove this wallet?');
    },
  },
];
