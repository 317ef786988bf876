import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/support/chromium';

const address = `127.0.0.1:${process.env.PREVIEW_PORT ?? 4173}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  // A scan spends most of its time waiting on the simulated phone, so this suits two cores too.
  workers: 4,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://${address}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    launchOptions,
  },
  webServer: {
    command: `serve dev/dist --listen tcp://${address} --no-clipboard --no-request-logging`,
    url: `http://${address}`,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
