export const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', '**/e2e/**'];
