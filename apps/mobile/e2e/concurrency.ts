import { availableParallelism } from 'node:os';

/** One batch of scenes per core, less a core for the browser process and the bridges. */
export const MAX_CONCURRENT_BATCH_COUNT = Math.max(2, availableParallelism() - 1);
