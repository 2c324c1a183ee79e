import { eq } from 'drizzle-orm';
import { cachePreparedQuery } from './Database.ts';
import { restores } from './schema/backup.ts';
import type { ShopContext } from './ShopContext.ts';

const getUnreviewedRestoreQuery = cachePreparedQuery((database) =>
  database
    .select({ id: restores.id })
    .from(restores)
    .where(eq(restores.isReviewed, false))
    .prepare(),
);

/** True from a restore until the owner's review. Ordering, expiry and sending wait meanwhile. */
export function isPausedAfterRestore({ database }: ShopContext): boolean {
  return getUnreviewedRestoreQuery(database).get() !== undefined;
}
