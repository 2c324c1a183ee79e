import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/android-transport/*.test.ts'],
    testTimeout: 90_000,
    hookTimeout: 300_000,
  },
});
