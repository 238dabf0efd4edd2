import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

// Workers inherit it. Playwright empties the folder, so two runs cannot share one.
process.env.BROWSER_TEST_RUN ??= String(process.pid);

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: `../../test-results/${process.env.BROWSER_TEST_RUN}`,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // With no GPU, drawing the map keeps about two cores busy for each browser.
  workers: Math.ceil(availableParallelism() / 2),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
