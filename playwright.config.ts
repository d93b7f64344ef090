import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, findChromium, PREVIEW_URL } from './e2e/support/environment';

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: ['screenshots/**', 'benchmark/**'] },
    { name: 'benchmark', testDir: 'e2e/benchmark', timeout: 1_200_000 },
    { name: 'demo', testDir: 'e2e/screenshots', testMatch: 'demo.setup.ts', timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.spec.ts',
      dependencies: ['demo'],
      timeout: 300_000,
    },
  ],
  webServer: [
    {
      command: `go -C server run ./cmd/devserver -port ${API_PORT} -disposable-database e2e_${API_PORT}`,
      url: `${API_URL}/ready`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `serve dev/dist --single --no-clipboard --no-request-logging --no-compression --listen tcp://localhost:${API_PORT + 1}`,
      env: { NO_UPDATE_CHECK: '1' },
      url: PREVIEW_URL,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
