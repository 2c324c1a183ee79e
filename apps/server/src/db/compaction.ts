import { compactionRequest } from './schema/compaction.ts';
import type { ShopContext } from './ShopContext.ts';

export function requestCompaction({ database }: ShopContext): void {
  database.insert(compactionRequest).values({ id: 1 }).onConflictDoNothing().run();
}

/**
 * Rewrites the database file if that was requested. This removes the copies of deleted rows that an
 * earlier B-tree rebalance left inside pages, which `secure_delete` does not overwrite. It blocks
 * for seconds, so call it only after the server has stopped. After a failure the request remains.
 */
export function runRequestedCompaction({ database, logger }: ShopContext): void {
  try {
    if (!database.select().from(compactionRequest).get()) return;
    database.$client.exec('VACUUM');
    database.delete(compactionRequest).run();
  } catch (error) {
    logger.error({ err: error }, 'Database compaction failed');
  }
}
