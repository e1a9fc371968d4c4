import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/node/findChromium';

export default defineConfig({
  testDir: 'tests/e2e',
  testMatch: '*.e2e.ts',
  timeout: 300_000,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  expect: { timeout: 30_000 },
  use: { launchOptions: { executablePath: findChromium() } },
});
