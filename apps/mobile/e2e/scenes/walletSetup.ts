import type { AppPage } from '../AppPage.ts';
import type { Scene } from '../Scene.ts';
import { pressButtons } from '../sceneSteps.ts';
import { storeTestPhrase, storeTestRecord } from '../walletSteps.ts';

async function openCreateScreen(app: AppPage) {
  await app.pressButton('Wallet');
  await app.pressButton('Create a wallet');
  await app.waitForText('Write down these 12 words');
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
  {
    name: 'wallet-no-screen-lock',
    search: 'no-screen-lock',
    showState: pressButtons(['Wallet', 'Create a wallet'], 'needs a screen lock'),
  },
  {
    name: 'wallet-storage-failure',
    search: 'keychain-failure',
    showState: pressButtons(['Wallet'], 'We can’t open your wallet'),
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
      await app.pressButton('Wallet');
      await app.pressButton('Restore a wallet');
      await app.fillField('Recovery phrase', 'legal winner thnak year wa');
      await app.waitForText('isn’t a recovery word');
    },
  },
  {
    name: 'wallet-record-missing',
    async showState(app) {
      await storeTestPhrase(app);
      await app.pressButton('Wallet');
      await app.waitForText('Your wallet is still here');
    },
  },
  {
    name: 'wallet-phrase-missing',
    async showState(app) {
      await storeTestRecord(app);
      await app.pressButton('Wallet');
      await app.waitForText('Restore your wallet');
    },
  },
];
