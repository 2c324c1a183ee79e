import { RECIPIENT_ADDRESS } from '../../test/walletFixtures.ts';
import type { AppPage } from '../AppPage.ts';
import type { Scene } from '../Scene.ts';
import { abortRpcRequests, openTestWallet } from '../walletSteps.ts';

async function enterRecipient(app: AppPage, address = RECIPIENT_ADDRESS) {
  await openTestWallet(app);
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

/** The broadcast is aborted, so the shared chain stays unchanged. */
async function sendPendingTransfer(app: AppPage, shop) {
  await abortRpcRequests(app, shop, /eth_sendRawTransaction/);
  await reviewTransfer(app);
  await app.pressButton('Send USDC');
  await app.scrollToText(/^Activity$/);
  await app.waitForText('Pending');
  await app.getText('Base hasn’t accepted it').waitFor({ state: 'hidden' });
}

async function openScanner(app: AppPage, expectedText: string) {
  await openTestWallet(app);
  await app.pressButton('Send');
  await app.pressButton('Scan');
  await app.waitForText(expectedText);
}

export const scenes: Scene[] = [
  {
    name: 'wallet-send-invalid-address',
    async showState(app) {
      await enterRecipient(app, RECIPIENT_ADDRESS.replace('aA', 'Aa'));
      await app.waitForText('fails its checksum');
    },
  },
  { name: 'wallet-send-scanner', showState: (app) => openScanner(app, 'Point the camera') },
  {
    name: 'wallet-send-scanner-denied',
    search: 'camera-denied',
    showState: (app) => openScanner(app, 'Camera access is off'),
  },
  {
    name: 'wallet-send-amount-too-large',
    async showState(app) {
      await enterRecipient(app);
      await app.fillField('Amount in USDC', '1234567.89');
      await app.waitForText('more USDC than you have');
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
      await abortRpcRequests(app, shop, /eth_estimateGas/);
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
];
