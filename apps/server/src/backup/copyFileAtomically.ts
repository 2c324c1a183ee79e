import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { hasErrorCode } from '../runtime/errors.ts';
import { BackupError } from './BackupError.ts';

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

/** Makes a rename survive a power cut. Windows and some network drives cannot flush a directory. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  try {
    await handle.sync();
  } catch (error) {
    if (!hasErrorCode(error, 'EINVAL') && !hasErrorCode(error, 'ENOTSUP')) throw error;
  } finally {
    await handle.close();
  }
}

/** Unlike `copyFile`, it does not copy the mode, which is read-only on some backup media. */
export function copyFileContent(sourcePath: string, targetPath: string): Promise<void> {
  return pipeline(
    createReadStream(sourcePath),
    createWriteStream(targetPath, { mode: 0o600, flush: true }),
  );
}

/** `targetPath` appears only once the copy at `temporaryPath` is flushed and has been read back. */
export async function copyFileAtomically(
  sourcePath: string,
  targetPath: string,
  temporaryPath: string,
): Promise<void> {
  try {
    await copyFileContent(sourcePath, temporaryPath);
    if ((await hashFile(temporaryPath)) !== (await hashFile(sourcePath))) {
      throw new BackupError('verification_failed', 'SHA-256 of the copy differs from its source');
    }
    await rename(temporaryPath, targetPath);
    await flushDirectory(path.dirname(targetPath));
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
