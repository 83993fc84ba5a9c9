import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium';

const address = `127.0.0.1:${process.env.PREVIEW_TEST_PORT ?? 8097}`;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/browser-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  build: { external: ['**/build/engine/**'] },
  use: {
    baseURL: `http://${address}`,
    launchOptions: chromiumOptions(),
    viewport: { width: 1100, height: 920 },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'bench', testMatch: 'bench.ts', workers: 1, timeout: 300_000 },
  ],
  webServer: {
    command: `serve dev/dist --single --no-clipboard --no-compression --no-request-logging --listen tcp://${address}`,
    url: `http://${address}`,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
