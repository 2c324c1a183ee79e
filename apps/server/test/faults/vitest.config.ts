import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['apps/server/test/faults/**/*.test.ts'],
    // The runs mostly wait for timeouts, so they overlap even on two cores.
    maxWorkers: 3,
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 60_000, interval: 100 } },
  },
});
