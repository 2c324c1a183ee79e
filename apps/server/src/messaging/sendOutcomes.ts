import type { Database } from '../db/Database.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { recordStorageFault } from '../db/storageState.ts';

const pendingWritesByDatabase = new WeakMap<Database, Map<string, () => void>>();

/** Stores the outcome of the recipient's last send if that has failed before, or throws again. */
export function flushSendOutcome({ database }: ShopContext, recipientId: string): void {
  const writeByRecipientId = pendingWritesByDatabase.get(database);
  try {
    writeByRecipientId?.get(recipientId)?.();
  } catch (error) {
    recordStorageFault(database, error);
    throw error;
  }
  writeByRecipientId?.delete(recipientId);
}

/** Keeps `writeOutcome` until it succeeds, so that a full disk does not repeat a sent message. */
export function saveSendOutcome(
  context: ShopContext,
  recipientId: string,
  writeOutcome: () => void,
): void {
  const writeByRecipientId =
    pendingWritesByDatabase.get(context.database) ?? new Map<string, () => void>();
  pendingWritesByDatabase.set(context.database, writeByRecipientId.set(recipientId, writeOutcome));
  flushSendOutcome(context, recipientId);
}
