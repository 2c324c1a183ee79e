import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { readPriceListFile } from '@shop/core/import/files/readPriceListFile';
import {
  parsePriceList,
  type ParseOptions,
  type PriceList,
} from '@shop/core/import/parsePriceList';
import { assertImportSize, PriceListError } from '@shop/core/import/PriceListError';
import { hasErrorCode, StartupError } from '../../runtime/errors.ts';

/** Reads and parses a file named on the command line. A refusal is thrown as a `StartupError`. */
export async function loadPriceList(
  fileName: string,
  currency: string,
  options: ParseOptions,
): Promise<PriceList> {
  // npm runs scripts in the repository root, and keeps the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileName);
  try {
    assertImportSize((await stat(filePath)).size);
    return parsePriceList(readPriceListFile(await readFile(filePath)), currency, options);
  } catch (error) {
    if (error instanceof PriceListError) throw new StartupError(error.message);
    if (['ENOENT', 'ENOTDIR', 'EISDIR', 'EACCES'].some((code) => hasErrorCode(error, code))) {
      throw new StartupError(`There is no readable file at ${filePath}.`);
    }
    throw error;
  }
}
