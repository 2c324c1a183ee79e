import { restartFromBackup, startShopWithFailedBackup } from '../../test/backups.ts';
import { createManualOrder } from '../../test/customer.ts';
import { startOpenShop } from '../../test/startTestShop.ts';
import { FIRST_INVOICE_ADDRESS } from '../../test/walletFixtures.ts';
import type { Scene } from '../Scene.ts';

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

async function startBackedUpShop() {
  const shop = await startOpenShop();
  await createManualOrder(shop);
  await shop.client.createBackup();
  return shop;
}

async function startRestoredShop() {
  return restartFromBackup(await startBackedUpShop());
}

async function addUnmatchedPayments(app, shop) {
  const body = { ...(await shop.client.getRestoreReview()), unmatchedPayments: UNMATCHED_PAYMENTS };
  await app.interceptRequests(/^GET \/restore-review$/, { status: 200, body });
}

function openFromHome(buttonNames, expectedText) {
  return async (app) => {
    for (const name of buttonNames) await app.pressButton(name);
    await app.waitForText(expectedText);
  };
}

function openFromSettings(buttonNames, expectedText) {
  return async (app) => {
    await app.openTab('Shop');
    await openFromHome(['Settings', ...buttonNames], expectedText)(app);
  };
}

const backedUpScenes = [
  { name: 'backups-reminder', showState: openFromHome([], 'Store your recovery key') },
  { name: 'backups-settings', showState: openFromSettings([], /\d+ paired/) },
  { name: 'backups', showState: openFromSettings([/^Backups/], 'Last backup') },
  {
    name: 'backups-confirm-key',
    showState: openFromSettings([/^Backups/, 'I’ve stored the key'], 'Not yet'),
  },
  { name: 'devices', showState: openFromSettings([/^Devices/], 'Add a phone or tablet') },
  { name: 'devices-remove', showState: openFromSettings([/^Devices/, 'Remove'], 'Keep device') },
  { name: 'server-address', showState: openFromSettings([/^Address/], 'Computer name') },
  {
    name: 'server-address-unreachable',
    preparePage: (app) => app.interceptRequests(/./, 'unreachable'),
    async showState(app) {
      await openFromSettings([/^Address/, 'Add an address'], 'Enter an address')(app);
      await app.fillField('Name or IP address', '127.0.0.2');
      await app.pressButton('Connect');
      await app.waitForText('doesn’t answer at this address');
    },
  },
];

const restoredScenes = [
  { name: 'restore-paused', showState: openFromHome([], 'Paused after a restore') },
  { name: 'restore-review', showState: openFromHome(['Review'], 'No unmatched payments') },
  {
    name: 'restore-resume',
    preparePage: addUnmatchedPayments,
    showState: openFromHome(['Review', 'Resume shop'], 'Keep paused'),
  },
  {
    name: 'restore-unmatched-payments',
    preparePage: addUnmatchedPayments,
    showState: openFromHome(['Review', /^2 unmatched payments/], 'Stripe reference'),
  },
];

export const scenes: Scene[] = [
  ...backedUpScenes.map((scene) => ({ ...scene, startShop: startBackedUpShop })),
  ...restoredScenes.map((scene) => ({ ...scene, startShop: startRestoredShop })),
  {
    name: 'backups-failed',
    startShop: startShopWithFailedBackup,
    showState: openFromHome(['1 Failed backup'], 'The latest backup failed'),
  },
];
