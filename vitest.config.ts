import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['apps/server/{src,dev}/**/*.test.ts', 'packages/*/src/**/*.test.ts'],
    setupFiles: ['./vitest.setup.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 10 } },
  },
});
