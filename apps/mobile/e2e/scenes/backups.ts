import { startShopWithFailedBackup } from '../../test/backups.ts';
import { startOpenShop } from '../../test/startTestShop.ts';
import type { Scene } from '../Scene.ts';
import { openFromShopTab, pressButtons } from '../sceneSteps.ts';

async function startShopWithStoredKey() {
  const shop = await startOpenShop();
  await shop.client.createBackup();
  await shop.client.confirmRecoveryKeyStored();
  return shop;
}

export const scenes: Scene[] = [
  {
    name: 'backups',
    startShop: startShopWithStoredKey,
    showState: openFromShopTab(['Settings', /^Backups/], 'Last backup'),
  },
  {
    name: 'backups-key-not-stored',
    showState: pressButtons([/Store your recovery key/], 'Not stored'),
  },
  {
    name: 'backups-confirm-key',
    showState: pressButtons([/Store your recovery key/, 'I’ve stored the key'], 'Not yet'),
  },
  {
    name: 'backups-failed',
    startShop: startShopWithFailedBackup,
    showState: pressButtons(['1 Failed backup'], 'The latest backup failed'),
  },
];
