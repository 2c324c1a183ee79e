import { startShopWithFailedBackup } from '../../test/backups.ts';
import { startOpenShop } from '../../test/startTestShop.ts';
import type { Scene } from '../Scene.ts';
import { openFromShopTab, pressButtons } from '../sceneSteps.ts';

async function startShopWithBackup() {
  const shop = await startOpenShop();
  await shop.client.createBackup();
  return shop;
}

export const scenes: Scene[] = [
  { name: 'backups', showState: openFromShopTab(['Settings', /^Backups/], 'Last backup') },
  {
    name: 'backups-key-not-stored',
    startShop: startShopWithBackup,
    showState: pressButtons([/Store your recovery key/], 'Not stored'),
  },
  {
    name: 'backups-confirm-key',
    startShop: startShopWithBackup,
    showState: pressButtons([/Store your recovery key/, 'I’ve stored the key'], 'Not yet'),
  },
  {
    name: 'backups-failed',
    startShop: startShopWithFailedBackup,
    showState: pressButtons(['1 Failed backup'], 'The latest backup failed'),
  },
];
