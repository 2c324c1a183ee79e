import { startPollingWorker, type Worker } from '../../runtime/startPollingWorker.ts';
import type { ChatContext } from '../ChatContext.ts';

/** Keeps the model loaded and its status current, so that no customer waits for either. */
export function startModelWorker({ languageModel, logger }: ChatContext): Worker {
  const stopController = new AbortController();
  const poller = startPollingWorker({
    name: 'language-model',
    logger,
    intervalMs: 30_000,
    runPass: () => languageModel?.refreshStatus(stopController.signal),
  });
  return {
    stop() {
      stopController.abort();
      return poller.stop();
    },
  };
}
