import path from 'node:path';
import type { Logger } from 'pino';
import { createPublicClient, http } from 'viem';
import { startPollingWorker } from '../../src/runtime/startPollingWorker.ts';
import { startFaucet } from './startFaucet.ts';
import { startLocalChain, type LocalChain } from './startLocalChain.ts';

const FINALITY_INTERVAL_MS = 2_000;

interface DevChain extends LocalChain {
  faucetUrl: string;
}

/** Starts the local Base chain that the dev shop and the preview's wallet share. */
export async function startDevChain(dataDirectory: string, logger: Logger): Promise<DevChain> {
  const chain = await startLocalChain('base', path.join(dataDirectory, 'dev-chain.json'));
  const client = createPublicClient({ transport: http(chain.url) });
  const faucet = await startFaucet(chain);

  // Mining only after a transaction keeps the saved chain small.
  const finalityWorker = startPollingWorker({
    name: 'dev-chain-finality',
    logger,
    intervalMs: FINALITY_INTERVAL_MS,
    async runPass() {
      if ((await client.getBlockTransactionCount()) > 0) await chain.finalizeBlocks();
    },
  });

  return {
    ...chain,
    faucetUrl: faucet.url,
    async stop() {
      await faucet.stop();
      await finalityWorker.stop();
      await chain.stop();
    },
  };
}
