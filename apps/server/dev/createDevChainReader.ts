import { EvmChainReader } from '../src/adapters/evm/EvmChainReader.ts';
import type { ChainReader } from '../src/payments/crypto/ChainReader.ts';
import type { LocalChain } from './chain/startLocalChain.ts';

/**
 * Points the real adapter at the local Base chain. Unlike a public chain it mines nothing while
 * idle, so its latest block can be of any age, and a block that awaits confirmation needs mining.
 */
export function createDevChainReader(localChain: LocalChain | undefined): ChainReader {
  const reader = new EvmChainReader(
    { base: localChain ? [localChain.url] : [] },
    { pollIntervalMs: 1_000, maxBlockAgeMs: Infinity },
  );
  return {
    chains: reader.chains,
    pollIntervalMs: reader.pollIntervalMs,
    async readSnapshot(chain, queries, blockNumbers) {
      if (blockNumbers.length > 0) await localChain?.finalizeBlocks();
      return reader.readSnapshot(chain, queries, blockNumbers);
    },
  };
}
