import { describeBackupFailure } from '@shop/core/backup/describeBackupFailure';
import { setBackupDirectory } from '../../backup/backupDirectory.ts';
import { getBackupDirectory } from '../../backup/backupState.ts';
import { createBackup } from '../../backup/createBackup.ts';
import { formatRecoveryKey } from '../../backup/recoveryKey.ts';
import { getDatabaseKey } from '../../db/openDatabase.ts';
import { CommandError } from '../../runtime/errors.ts';
import type { Config } from '../../runtime/loadConfig.ts';
import { runWithExistingShop } from './existingShop.ts';

/** Backs up now. A `directory` also becomes the directory of the daily backups. */
export function runBackupCommand(config: Config, directory?: string): Promise<void> {
  return runWithExistingShop(config, async (context) => {
    if (directory !== undefined) {
      setBackupDirectory(context, directory);
      console.log(`Daily backups now go to ${directory}`);
    }
    const result = await createBackup(context);
    if ('failureCode' in result) {
      throw new CommandError(
        `The backup to ${getBackupDirectory(context)} failed. ${describeBackupFailure(result.failureCode)}`,
      );
    }
    console.log(`Backed up to ${result.filePath}`);
  });
}

export function runShowRecoveryKeyCommand(config: Config): Promise<void> {
  return runWithExistingShop(config, ({ database }) => {
    // Only the key goes to stdout, so that redirected output is valid input for `restore`.
    console.error(
      'This key opens your shop and all its backups, and no backup can be restored without it.\nKeep it on paper or in a password manager, away from this computer and from the backups.\nThen confirm it in the app, under Shop > Settings > Backups.\n',
    );
    console.log(formatRecoveryKey(getDatabaseKey(database)));
  });
}
