import { merge } from 'es-toolkit/object';
import { restartFromBackup } from '../../test/backups.ts';
import { createManualOrder } from '../../test/customer.ts';
import { startOpenShop } from '../../test/startTestShop.ts';
import { FIRST_INVOICE_ADDRESS } from '../../test/walletFixtures.ts';
import { createQueryStateScenes } from '../createQueryStateScenes.ts';
import type { Scene } from '../Scene.ts';
import { pressButtons } from '../sceneSteps.ts';

const REVIEW_REQUEST = /^GET \/restore-review$/;

const UNMATCHED_PAYMENTS = [
  {
    method: 'card',
    id: '1',
    amountMinor: 4850,
    currency: 'USD',
    processorPaymentId: 'pi_3QfT2kSampleReference01',
  },
  {
    method: 'crypto',
    id: '2',
    chain: 'base',
    token: 'USDC',
    amountCents: 1750,
    address: FIRST_INVOICE_ADDRESS,
    derivationPath: "m/44'/60'/1'/0/0",
  },
];

async function startRestoredShop() {
  const shop = await startOpenShop();
  await createManualOrder(shop);
  await shop.client.createBackup();
  return restartFromBackup(shop);
}

function overrideRestoreReview(changes: object) {
  return async (app, shop) => {
    const body = merge(await shop.client.getRestoreReview(), changes);
    await app.interceptRequests(REVIEW_REQUEST, { status: 200, body });
  };
}

async function addUnmatchedPaymentCount(app, shop) {
  const summary = await shop.client.getHomeSummary();
  const body = merge(summary, { pendingActionCounts: { unmatchedPayments: 1 } });
  await app.interceptRequests(/^GET \/home$/, { status: 200, body });
}

const restoredShopScenes: Scene[] = [
  { name: 'restore-paused', showState: (app) => app.waitForText('Paused after a restore') },
  { name: 'restore-review', showState: pressButtons(['Review'], 'No unmatched payments') },
  {
    name: 'restore-review-end',
    async showState(app) {
      await app.pressButton('Review');
      await app.scrollToText('Also check');
    },
  },
  ...createQueryStateScenes({
    name: 'restore-review',
    tabName: 'Home',
    buttonNames: ['Review'],
    request: REVIEW_REQUEST,
  }),
  {
    name: 'restore-scan-incomplete',
    preparePage: overrideRestoreReview({ restore: { scanState: 'incomplete' } }),
    showState: pressButtons(['Review'], 'Not everything could be checked'),
  },
  {
    name: 'restore-resume',
    preparePage: overrideRestoreReview({ unmatchedPayments: UNMATCHED_PAYMENTS }),
    showState: pressButtons(['Review', 'Resume shop'], 'Keep paused'),
  },
  {
    name: 'restore-resumed',
    preparePage: overrideRestoreReview({ restore: { isReviewed: true } }),
    showState: pressButtons(['Review'], 'Your shop is running again'),
  },
  {
    name: 'restore-unmatched-payments',
    preparePage: overrideRestoreReview({ unmatchedPayments: UNMATCHED_PAYMENTS }),
    showState: pressButtons(['Review', /^2 unmatched payments/], 'Stripe reference'),
  },
];

export const scenes: Scene[] = [
  ...restoredShopScenes.map((scene) => ({ ...scene, startShop: startRestoredShop })),
  {
    name: 'restore-unmatched-payments-empty',
    preparePage: addUnmatchedPaymentCount,
    showState: pressButtons(['1 Unmatched payment'], 'Nothing left to handle'),
  },
  ...createQueryStateScenes({
    name: 'restore-unmatched-payments',
    preparePage: addUnmatchedPaymentCount,
    tabName: 'Home',
    buttonNames: ['1 Unmatched payment'],
    request: REVIEW_REQUEST,
  }),
];
