import { defineConfig } from 'vitest/config';
import { MAX_CONCURRENT_BATCH_COUNT } from './concurrency.ts';

export default defineConfig({
  test: {
    include: ['e2e/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 240_000,
    fileParallelism: false,
    maxConcurrency: MAX_CONCURRENT_BATCH_COUNT,
  },
});
