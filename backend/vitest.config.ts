import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'src/__tests__/support/globalSetup.ts',
    setupFiles: 'src/__tests__/support/quickHashing.ts',
    // Each test has a company of its own, so files can share a worker and its loaded modules.
    isolate: false,
    maxWorkers: 1,
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
