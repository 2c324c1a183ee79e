import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { startOpenShop, startTestShop, type TestShop } from './startTestShop.ts';

function runAdminCommand({ directory }: TestShop, commandArguments: string[], input = '') {
  return execFileSync(
    process.execPath,
    ['../server/run.js', 'src/cli/admin/main.ts', ...commandArguments],
    {
      input,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        SHOP_DATA_DIRECTORY: path.join(directory, 'data'),
        SHOP_KEY_FILE: path.join(directory, 'database.key'),
      },
    },
  );
}

export async function startShopWithFailedBackup() {
  const shop = await startOpenShop();
  const backupDirectory = path.join(shop.directory, 'drive');
  mkdirSync(backupDirectory);
  runAdminCommand(shop, ['backup', '--directory', backupDirectory]);
  rmSync(backupDirectory, { recursive: true });
  await shop.client.createBackup();
  return shop;
}

/** Stops the shop, restores its only backup over it, and starts it again. */
export async function restartFromBackup(shop: TestShop, flags?: string[]) {
  const { directory } = await shop.client.getBackupStatus();
  const backupPath = path.join(directory, readdirSync(directory)[0]);
  const recoveryKey = runAdminCommand(shop, ['show-recovery-key']);
  await shop.stop();
  runAdminCommand(shop, ['restore', backupPath, '--replace'], recoveryKey);
  return startTestShop({ directory: shop.directory, flags });
}
