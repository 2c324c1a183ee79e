import type { Worker } from '../runtime/startPollingWorker.ts';
import { startCardWorker } from './card/startCardWorker.ts';
import { startChainWorker } from './crypto/startChainWorker.ts';
import type { PaymentContext } from './PaymentContext.ts';

export function startPaymentWorkers(context: PaymentContext): Worker {
  const workers = [
    startCardWorker(context),
    ...context.chainReader.chains.map((chain) => startChainWorker(context, chain)),
  ];
  return {
    async stop() {
      await Promise.all(workers.map((worker) => worker.stop()));
    },
  };
}
