import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/harness/chromium';
import { PHONE } from './test/e2e/harness/phone';

export default defineConfig({
  globalSetup: './test/e2e/harness/exportPreview.ts',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: PHONE.viewport,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Confines the browser to loopback, even if a test taps a link in a message.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: '*.spec.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
