import { sql } from 'drizzle-orm';
import { restores } from '../../db/schema/backup.ts';
import { orderSequence } from '../../db/schema/orders.ts';
import { pairingCodes } from '../../db/schema/pairing.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { DAY_MS } from '../../runtime/Clock.ts';
import { isBackupDirectoryAvailable } from '../backupDirectory.ts';
import { getBackupState, INITIAL_BACKUP_STATE, updateBackupState } from '../backupState.ts';
import { skipAddresses } from './skippedAddresses.ts';

interface Margin {
  minCount: number;
  countPerDay: number;
}

const ORDER_NUMBER_MARGIN: Margin = { minCount: 10_000, countPerDay: 2_000 };
// Smaller, because every skipped address is scanned on every chain.
const ADDRESS_MARGIN: Margin = { minCount: 1_000, countPerDay: 100 };

/** Grows with the backup's age, so a later restore of the same file also skips an earlier one's. */
function calculateSkipCount({ minCount, countPerDay }: Margin, backupAgeMs: number): number {
  return minCount + Math.floor((countPerDay * Math.max(0, backupAgeMs)) / DAY_MS);
}

function skipOrderNumbers({ database }: ShopContext, skipCount: number): void {
  database
    .insert(orderSequence)
    .values({ id: 1, lastNumber: skipCount })
    .onConflictDoUpdate({
      target: orderSequence.id,
      set: { lastNumber: sql`${orderSequence.lastNumber} + ${skipCount}` },
    })
    .run();
}

/** Makes a backup due, in the default directory unless this computer has the chosen one. */
async function resetBackupState(context: ShopContext): Promise<void> {
  const { directory } = getBackupState(context);
  const isAvailable = directory !== null && (await isBackupDirectoryAvailable(directory));
  updateBackupState(context, {
    ...INITIAL_BACKUP_STATE,
    directory: isAvailable ? directory : null,
    isRecoveryKeyStored: true,
  });
}

/**
 * Pauses a restored database, and skips the order numbers and addresses that the shop may have
 * issued after the backup. The database is still staged, so a failure here discards all of it.
 */
export async function recordRestore(context: ShopContext, backupCreatedAt: number): Promise<void> {
  const { database, clock } = context;
  const restoredAt = clock.getTime();
  const backupAgeMs = restoredAt - backupCreatedAt;
  const addressSkipCount = calculateSkipCount(ADDRESS_MARGIN, backupAgeMs);
  const restore = database
    .insert(restores)
    .values({ backupCreatedAt, restoredAt, addressSkipCount })
    .returning()
    .get();

  skipOrderNumbers(context, calculateSkipCount(ORDER_NUMBER_MARGIN, backupAgeMs));
  await skipAddresses(context, restore);
  // A single-use code may have been used since.
  database.delete(pairingCodes).run();
  await resetBackupState(context);
}
