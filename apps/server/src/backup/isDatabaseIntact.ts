import type { Database } from '../db/Database.ts';
import { classifyStorageError } from '../runtime/classifyStorageError.ts';

/** Reads every page, each of which carries an authentication tag. */
export function isDatabaseIntact({ $client: connection }: Database): boolean {
  try {
    return connection.pragma('integrity_check', { simple: true }) === 'ok';
  } catch (error) {
    if (classifyStorageError(error) === 'damaged') return false;
    throw error;
  }
}
