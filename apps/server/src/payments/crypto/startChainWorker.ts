import type { ChainName } from '@shop/core/chains/chains';
import { startPollingWorker, type Worker } from '../../runtime/startPollingWorker.ts';
import type { CryptoContext } from './ChainReader.ts';
import { scanChain } from './scanChain.ts';

// At 15 seconds a pass, all watched invoices are read every 5 minutes, and 1,000 of them hourly.
// The traffic to a public endpoint therefore stays bounded as a shop grows.
const MIN_PASSES_PER_FULL_SCAN = 20;
const INVOICES_PER_EXTRA_PASS = 5;

/** Each chain has a worker of its own, so that a slow one delays no other. */
export function startChainWorker(context: CryptoContext, chain: ChainName): Worker {
  let passesUntilFullScan = 0;
  return startPollingWorker({
    name: `chain-${chain}`,
    logger: context.logger,
    intervalMs: context.chainReader.pollIntervalMs,
    async runPass() {
      if (--passesUntilFullScan > 0) {
        await scanChain(context, chain, 'active');
        return;
      }
      const invoiceCount = await scanChain(context, chain, 'watched');
      passesUntilFullScan = MIN_PASSES_PER_FULL_SCAN + invoiceCount / INVOICES_PER_EXTRA_PASS;
    },
  });
}
