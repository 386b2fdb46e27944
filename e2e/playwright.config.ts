import { defineConfig } from '@playwright/test';

import { findChromium } from './support/findChromium';

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: true,
  // The tests share one demo company, and the first of them waits for the app to be bundled.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Text is drawn as on a phone, without snapping letters to whole pixels.
      args: ['--font-render-hinting=none', '--disable-lcd-text', '--disable-gpu'],
    },
  },
  webServer: {
    command: 'npm run dev -- --scratch',
    cwd: '..',
    env: { CI: '1', EXPO_OFFLINE: '1', HOST: '127.0.0.1', PORT: '0' },
    // Playwright puts the named groups in the environment, in capitals.
    wait: {
      stdout:
        /Preview +(?<preview_url>\S+)\s+Backend +(?<backend_url>\S+)\s+Switchboard +(?<switchboard_url>\S+)\s/,
    },
    timeout: 120_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
});
