import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { createKeyStore } from '../../adapters/key-store/createKeyStore.ts';
import { parseRecoveryKey } from '../../backup/recoveryKey.ts';
import { createArchiveName, installKey } from '../../backup/restore/installKey.ts';
import { restoreBackup } from '../../backup/restore/restoreBackup.ts';
import { isDataDirectoryLocked } from '../../db/fileLocks.ts';
import { getDatabasePath, tryOpenDatabaseFile } from '../../db/openDatabase.ts';
import { CommandError } from '../../runtime/errors.ts';
import type { Config } from '../../runtime/loadConfig.ts';
import { assertShopExists, createAdminContext } from './existingShop.ts';

const NEXT_STEPS = `
Next:
1. Make sure that the shop server no longer runs on the old computer.
2. Run "npm start". It prints this computer’s address.
3. If the app can’t reach the shop, enter that address under Shop > Settings > Address.
4. Finish the review on the app's Home screen. The shop is paused until then.
5. Check where backups go, under Shop > Settings > Backups.`;

async function promptForLine(prompt: string): Promise<string> {
  const terminal = createInterface({ input: process.stdin, output: process.stderr, prompt });
  terminal.prompt();
  try {
    for await (const line of terminal) return line;
    throw new CommandError('Cancelled. Nothing was changed.');
  } finally {
    terminal.close();
  }
}

/** Reads stdin, because an argument would show in the process list and the shell's history. */
async function readRecoveryKey(): Promise<string> {
  const { stdin } = process;
  return parseRecoveryKey(await (stdin.isTTY ? promptForLine('Recovery key: ') : readText(stdin)));
}

export async function runRestoreCommand(
  config: Config,
  backupPath: string,
  shouldReplace: boolean,
): Promise<void> {
  const { dataDirectory } = config;
  const { archiveDirectory } = await restoreBackup({
    backupPath,
    dataDirectory,
    shouldReplace,
    keyStore: createKeyStore(config),
    readDatabaseKey: readRecoveryKey,
    createContext: createAdminContext,
  });
  console.log(`Restored the shop into ${dataDirectory}`);
  if (archiveDirectory) console.log(`The files that it replaced are in ${archiveDirectory}`);
  console.log(NEXT_STEPS);
}

export async function runRestoreKeyCommand(config: Config): Promise<void> {
  const { dataDirectory } = config;
  assertShopExists(dataDirectory);
  const keyStore = createKeyStore(config);
  const databaseKey = await readRecoveryKey();
  const database = tryOpenDatabaseFile(getDatabasePath(dataDirectory), databaseKey, {
    canMigrate: !isDataDirectoryLocked(dataDirectory),
  });
  if (!database) {
    throw new CommandError(
      `The recovery key does not open the shop in ${dataDirectory}. Nothing was changed.`,
    );
  }
  database.$client.close();
  await installKey(keyStore, databaseKey, createArchiveName());
  console.log(`The shop’s key is back in ${keyStore.location}`);
}
