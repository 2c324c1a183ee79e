import { statfsSync } from 'node:fs';
import type { StorageState } from '@shop/core/api/storage';
import { classifyStorageError, type StorageFault } from '../runtime/classifyStorageError.ts';
import { MINUTE_MS } from '../runtime/Clock.ts';
import { runInTransaction, type Database } from './Database.ts';
import { storageProbes } from './schema/storage.ts';
import type { ShopContext } from './ShopContext.ts';

const LOW_SPACE_BYTES = 200 * 1024 * 1024;
// Larger than the transaction of an order, so that a probe does not pass where an order would fail.
const PROBE_SIZE_BYTES = 256 * 1024;

// In memory, because a failing database cannot store its own failure.
const faultByDatabase = new WeakMap<Database, StorageFault>();
const probeTimeByDatabase = new WeakMap<Database, number>();

/** Remembers a storage error for `getStorageState`. Returns null for any other error. */
export function recordStorageFault(database: Database, error: unknown): StorageFault | null {
  const fault = classifyStorageError(error);
  if (fault && faultByDatabase.get(database) !== 'damaged') faultByDatabase.set(database, fault);
  return fault;
}

/** Commits a write that leaves no data behind, and throws SQLite's error if that fails. */
export function assertStorageWritable(database: Database): void {
  runInTransaction(database, () => {
    database
      .insert(storageProbes)
      .values({ content: Buffer.alloc(PROBE_SIZE_BYTES) })
      .run();
    database.delete(storageProbes).run();
  });
}

function isProbeDue({ database, clock }: ShopContext): boolean {
  const fault = faultByDatabase.get(database);
  if (fault) return fault === 'unwritable';
  // Reveals a failure that only a background worker has met.
  return Math.abs(clock.getTime() - (probeTimeByDatabase.get(database) ?? 0)) >= MINUTE_MS;
}

function probeStorage({ database, clock }: ShopContext): void {
  probeTimeByDatabase.set(database, clock.getTime());
  try {
    assertStorageWritable(database);
    faultByDatabase.delete(database);
  } catch (error) {
    if (!recordStorageFault(database, error)) throw error;
  }
}

/** `unwritable` lasts until a write succeeds, and `damaged` until the server stops. */
export function getStorageState(context: ShopContext): StorageState {
  const { database } = context;
  if (isProbeDue(context)) probeStorage(context);
  const fault = faultByDatabase.get(database);
  if (fault) return fault;
  const { bavail: freeBlockCount, bsize: blockSizeBytes } = statfsSync(database.$client.name);
  return freeBlockCount * blockSizeBytes < LOW_SPACE_BYTES ? 'low' : 'ok';
}
