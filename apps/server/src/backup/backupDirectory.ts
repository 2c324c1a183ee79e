import { statSync, writeFileSync } from 'node:fs';
import { access, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { describeBackupFailure } from '@shop/core/backup/describeBackupFailure';
import { getDataDirectory } from '../db/openDatabase.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { CommandError } from '../runtime/errors.ts';
import { BackupError, getFailureCode } from './BackupError.ts';
import { getBackupDirectory, getBackupState, updateBackupState } from './backupState.ts';

// An unplugged drive can leave its mount point behind, so an existing directory proves nothing.
const MARKER_FILE_NAME = '.private-shop-backups';

/** True when `directory` was chosen for backups and its drive is connected. */
export function isBackupDirectoryAvailable(directory: string): Promise<boolean> {
  return access(path.join(directory, MARKER_FILE_NAME)).then(
    () => true,
    () => false,
  );
}

/** Returns the directory for the next backup. Only the default directory is ever created. */
export async function prepareBackupDirectory(context: ShopContext): Promise<string> {
  const directory = getBackupDirectory(context);
  if (getBackupState(context).directory === null) {
    await mkdir(directory, { recursive: true, mode: 0o700 });
  } else if (!(await isBackupDirectoryAvailable(directory))) {
    throw new BackupError('directory_missing', `Backup directory has no ${MARKER_FILE_NAME} file`);
  }
  return directory;
}

/** `directory` is an absolute path. */
export function setBackupDirectory(context: ShopContext, directory: string): void {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new CommandError(`There is no folder at ${directory}. Plug in its drive, or create it.`);
  }
  const dataDirectory = getDataDirectory(context.database);
  if (path.join(directory, path.sep).startsWith(path.join(dataDirectory, path.sep))) {
    throw new CommandError(`Choose a folder outside the data directory ${dataDirectory}.`);
  }
  try {
    writeFileSync(path.join(directory, MARKER_FILE_NAME), '');
  } catch (error) {
    throw new CommandError(describeBackupFailure(getFailureCode(error)), { cause: error });
  }
  updateBackupState(context, { directory });
}
