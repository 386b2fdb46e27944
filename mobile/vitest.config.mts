import path from 'node:path';

import { defineConfig } from 'vitest/config';

// Storing and syncing import nothing from React Native, so their tests don't need Jest's preset.
export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    alias: { '@': path.join(import.meta.dirname, 'src') },
    // As in the screen tests beside them.
    globals: true,
    globalSetup: '../dev/testing/setUp/startBackend.mjs',
    setupFiles: '../dev/testing/setUp/prepareLogic.ts',
    // Each test has a company and a phone of its own, so files can share their loaded modules.
    isolate: false,
    maxWorkers: 1,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
