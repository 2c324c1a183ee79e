import type { Database } from '../../db/Database.ts';
import { getDatabasePath, tryOpenDatabaseFile } from '../../db/openDatabase.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { CommandError } from '../../runtime/errors.ts';
import { writeAccountFiles } from '../accountFiles.ts';
import { copyFileContent } from '../copyFileAtomically.ts';
import { isDatabaseIntact } from '../isDatabaseIntact.ts';
import { extractSnapshotExtras } from '../snapshot.ts';
import { recordRestore } from './recordRestore.ts';

export interface BackupSource {
  backupPath: string;
  databaseKey: string;
  createContext: (database: Database) => ShopContext;
}

/** Builds a complete, paused data directory from a backup. The backup file is only read. */
export async function stageBackup(
  { backupPath, databaseKey, createContext }: BackupSource,
  stagingDirectory: string,
): Promise<void> {
  const databasePath = getDatabasePath(stagingDirectory);
  await copyFileContent(backupPath, databasePath);
  const database = tryOpenDatabaseFile(databasePath, databaseKey);
  if (!database) {
    throw new CommandError(
      `The recovery key does not open ${backupPath}. Check the key. If it is right, the file is damaged: try an earlier backup. Nothing was changed.`,
    );
  }
  try {
    const extras = isDatabaseIntact(database) ? extractSnapshotExtras(database) : null;
    if (!extras) {
      throw new CommandError(
        `${backupPath} is damaged or is not a backup. Try an earlier backup. Nothing was changed.`,
      );
    }
    writeAccountFiles(stagingDirectory, extras.accountFiles);
    await recordRestore(createContext(database), extras.createdAt);
  } finally {
    database.$client.close();
  }
}
