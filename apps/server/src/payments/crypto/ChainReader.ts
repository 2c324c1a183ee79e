import type { ChainName, EvmAddress } from '@shop/core/chains/chains';
import type { ShopContext } from '../../db/ShopContext.ts';

export type AuthorizationNonce = `0x${string}`;

export interface BalanceQuery {
  tokenAddress: EvmAddress;
  ownerAddress: EvmAddress;
  /** The owner's EIP-3009 nonces whose state is read together with the balance. */
  nonces: AuthorizationNonce[];
}

export interface BalanceReading<Query> {
  query: Query;
  balanceUnits: bigint;
  usedNonces: AuthorizationNonce[];
}

/** One endpoint's consistent view of a chain. */
export interface ChainHead {
  blockNumber: number;
  blockHash: string;
  /** The number of the block with the chain's confirmation tag. */
  confirmedBlockNumber: number;
  /** The requested blocks up to `blockNumber`. */
  hashByBlockNumber: Map<number, string>;
}

export interface ChainSnapshot<Query> extends ChainHead {
  /** One for each query, all at `blockNumber`. */
  readings: BalanceReading<Query>[];
}

/** Its message holds neither an address nor an endpoint's path, which may contain a key. */
export class ChainReadError extends Error {
  override readonly name = 'ChainReadError';
}

export interface ChainReader {
  /** The chains that have an endpoint. */
  readonly chains: readonly ChainName[];
  readonly pollIntervalMs: number;
  /** Rejects with a `ChainReadError` unless every value was read: a failure is never a zero. */
  readSnapshot<Query extends BalanceQuery>(
    chain: ChainName,
    queries: Query[],
    blockNumbers: number[],
  ): Promise<ChainSnapshot<Query>>;
}

export interface CryptoContext extends ShopContext {
  chainReader: ChainReader;
}
