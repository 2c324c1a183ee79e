import type { Logger } from 'pino';
import type { WakeSignal } from './WakeSignal.ts';

export interface Worker {
  /** Resolves when the work in progress has finished. */
  stop(): Promise<void>;
}

export interface PollingWorkerOptions {
  name: string;
  logger: Logger;
  intervalMs: number;
  wakeSignal?: WakeSignal;
  runPass: () => void | Promise<void>;
}

/**
 * Calls `runPass` at start, after each `intervalMs` and when `wakeSignal` is notified. Passes never
 * overlap and never run inside the notifier's transaction. A failed pass is logged.
 */
export function startPollingWorker(options: PollingWorkerOptions): Worker {
  const { name, logger, intervalMs, wakeSignal, runPass } = options;
  let isStopped = false;
  let wakeLoop = (): void => undefined;

  async function runLoop(): Promise<void> {
    while (!isStopped) {
      const nextPassDue = new Promise<void>((resolve) => {
        wakeLoop = () => setImmediate(resolve);
      });
      try {
        await runPass();
      } catch (error) {
        logger.error({ err: error, worker: name }, 'Worker pass failed');
      }
      const timer = setTimeout(wakeLoop, intervalMs);
      await nextPassDue;
      clearTimeout(timer);
    }
  }

  wakeSignal?.setListener(() => wakeLoop());
  const loop = runLoop();
  return {
    async stop() {
      isStopped = true;
      wakeSignal?.setListener(undefined);
      wakeLoop();
      await loop;
    },
  };
}
