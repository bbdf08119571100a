import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { extends: true, test: { name: 'core', include: ['packages/**/*.test.ts'], isolate: false } },
      { extends: true, test: { name: 'apps', include: ['{apps,dev,bench}/**/*.test.ts'] } },
    ],
    setupFiles: ['packages/core/test/seed-properties.ts'],
    // PostgreSQL's connections are limited.
    maxWorkers: Math.min(availableParallelism(), 6),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
