import type { ChainName } from '@shop/core/chains/chains';
import { eq, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../../db/Database.ts';
import { chainStatuses, type ChainStatusRow } from '../../db/schema/cryptoPayments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import {
  ChainReadError,
  type BalanceQuery,
  type ChainSnapshot,
  type CryptoContext,
} from './ChainReader.ts';

const getStatusQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(chainStatuses)
    .where(eq(chainStatuses.chain, sql.placeholder('chain')))
    .prepare(),
);

/** Returns undefined for a chain that has never been read. */
export function findChainStatus(
  { database }: ShopContext,
  chain: ChainName,
): ChainStatusRow | undefined {
  return getStatusQuery(database).get({ chain });
}

export function saveChainStatus(
  { database }: ShopContext,
  status: typeof chainStatuses.$inferInsert,
): void {
  database
    .insert(chainStatuses)
    .values(status)
    .onConflictDoUpdate({ target: chainStatuses.chain, set: status })
    .run();
}

/** Reads a chain and keeps its status current. Returns null when no endpoint has answered. */
export async function readChain<Query extends BalanceQuery>(
  context: CryptoContext,
  chain: ChainName,
  queries: Query[],
  blockNumbers: number[] = [],
): Promise<ChainSnapshot<Query> | null> {
  const wasReachable = findChainStatus(context, chain)?.isReachable;
  try {
    const snapshot = await context.chainReader.readSnapshot(chain, queries, blockNumbers);
    if (wasReachable !== true) saveChainStatus(context, { chain, isReachable: true });
    return snapshot;
  } catch (error) {
    if (!(error instanceof ChainReadError)) throw error;
    if (wasReachable !== false) {
      context.logger.warn({ chain }, error.message);
      saveChainStatus(context, { chain, isReachable: false });
    }
    return null;
  }
}
