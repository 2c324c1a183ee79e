import { CHAIN_NAMES, type ChainName } from '@shop/core/chains/chains';
import {
  ChainReadError,
  type BalanceQuery,
  type ChainReader,
  type ChainSnapshot,
} from '../../payments/crypto/ChainReader.ts';
import { MINUTE_MS } from '../../runtime/Clock.ts';

export type RpcUrlsByChain = Partial<Record<ChainName, readonly string[]>>;

const DEFAULT_OPTIONS = {
  pollIntervalMs: 15_000,
  timeoutMs: 6_000,
  /** An endpoint whose latest block is older has stopped following the chain. */
  maxBlockAgeMs: 30 * MINUTE_MS,
};

/** viem's messages quote the URL and the request, so only the error's name is kept. */
function describeFailure(url: string, error: unknown): string {
  const errorName = error instanceof Error ? error.name : typeof error;
  return `${new URL(url).host} (${error instanceof ChainReadError ? error.message : errorName})`;
}

/** Reads chains over JSON-RPC. An endpoint that fails moves to the end of its chain's list. */
export class EvmChainReader implements ChainReader {
  readonly chains: readonly ChainName[];
  readonly pollIntervalMs: number;
  private readonly rpcUrlsByChain: RpcUrlsByChain;
  private readonly options: typeof DEFAULT_OPTIONS;

  constructor(rpcUrlsByChain: RpcUrlsByChain, options: Partial<typeof DEFAULT_OPTIONS> = {}) {
    this.rpcUrlsByChain = { ...rpcUrlsByChain };
    this.options = { ...DEFAULT_OPTIONS, ...options };
    this.chains = CHAIN_NAMES.filter((chain) => rpcUrlsByChain[chain]?.length);
    this.pollIntervalMs = this.options.pollIntervalMs;
  }

  async readSnapshot<Query extends BalanceQuery>(
    chain: ChainName,
    queries: Query[],
    blockNumbers: number[],
  ): Promise<ChainSnapshot<Query>> {
    // Imported on first use, so that a shop without crypto never loads viem.
    const { readEndpointSnapshot } = await import('./readEndpointSnapshot.ts');
    const urls = this.rpcUrlsByChain[chain] ?? [];
    const failures: string[] = [];
    for (const [index, url] of urls.entries()) {
      try {
        const snapshot = await readEndpointSnapshot(
          { ...this.options, chain, url },
          queries,
          blockNumbers,
        );
        this.rpcUrlsByChain[chain] = [...urls.slice(index), ...urls.slice(0, index)];
        return snapshot;
      } catch (error) {
        failures.push(describeFailure(url, error));
      }
    }
    throw new ChainReadError(
      `No endpoint answered: chain=${chain}, failures=[${failures.join(', ')}]`,
    );
  }
}
