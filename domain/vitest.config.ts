import { defineConfig } from 'vitest/config';

// The rules are pure, so files can share a worker and its loaded modules.
export default defineConfig({ test: { isolate: false, maxWorkers: 1 } });
