import { access, constants, stat } from 'node:fs/promises';
import path from 'node:path';
import { hasErrorCode, StartupError } from '../../runtime/errors.ts';

/** Resolves a file argument against the caller's directory, and checks that it can be read. */
export async function resolveInputFile(
  fileName: string,
): Promise<{ filePath: string; sizeBytes: number }> {
  // `npm run shop` starts in the repository root, and keeps the caller's directory in INIT_CWD.
  // Otherwise the variable can be left over from an npm process that started the caller.
  const { INIT_CWD = '', npm_lifecycle_event: scriptName } = process.env;
  const filePath = path.resolve(scriptName === 'shop' ? INIT_CWD : '', fileName);
  try {
    await access(filePath, constants.R_OK);
    const stats = await stat(filePath);
    if (stats.isFile()) return { filePath, sizeBytes: stats.size };
  } catch (error) {
    if (!['ENOENT', 'ENOTDIR', 'EACCES'].some((code) => hasErrorCode(error, code))) throw error;
  }
  throw new StartupError(`There is no readable file at ${filePath}.`);
}
