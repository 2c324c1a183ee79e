import { access, constants, stat } from 'node:fs/promises';
import { CommandError, hasErrorCode } from '../../runtime/errors.ts';
import { resolveCallerPath } from '../resolveCallerPath.ts';

/** Resolves a file argument against the caller's directory, and checks that it can be read. */
export async function resolveInputFile(
  fileName: string,
): Promise<{ filePath: string; sizeBytes: number }> {
  const filePath = resolveCallerPath(fileName);
  try {
    await access(filePath, constants.R_OK);
    const stats = await stat(filePath);
    if (stats.isFile()) return { filePath, sizeBytes: stats.size };
  } catch (error) {
    if (!['ENOENT', 'ENOTDIR', 'EACCES'].some((code) => hasErrorCode(error, code))) throw error;
  }
  throw new CommandError(`There is no readable file at ${filePath}.`);
}
