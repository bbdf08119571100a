import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS, chromiumPath, PHONE } from './e2e/support/chromium';

const BUILD_TIMEOUT_MS = 900_000;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  // Each has a server of its own, and PostgreSQL's connections are limited.
  workers: Math.min(availableParallelism(), 6),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'dev-export', testMatch: 'dev-export.setup.ts', timeout: BUILD_TIMEOUT_MS },
    // It waits, so that it finds the libraries already compiled.
    {
      name: 'release',
      testMatch: 'release.setup.ts',
      timeout: BUILD_TIMEOUT_MS,
      dependencies: ['dev-export'],
    },
    { name: 'app', testIgnore: 'production*.spec.ts', dependencies: ['dev-export'] },
    { name: 'released-app', testMatch: 'production*.spec.ts', dependencies: ['release'] },
  ],
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath, args: CHROMIUM_FLAGS },
  },
});
