import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';
import { PREVIEW_STORAGE_KEYS } from '../../../dev/storageKeys';
import { type ApiServerOptions, startApiServer } from './apiServer';
import { type Backend, createBackend } from './backend';
import { installNetworkControl } from './network';
import { PHONE } from './phone';
import { startPreviewServer } from './previewServer';

export { expect } from '@playwright/test';
export { type Backend, createEmail, getInterestIds, type TestUser } from './backend';
export { setOffline, waitUntilPersisted } from './network';

const SERVER_FIXTURE_TIMEOUT_MS = 120_000;

interface OpenAppOptions {
  /** A deep link from src/navigation/linking.ts, such as `/inbox`. */
  path?: string;
  showsDevPanel?: boolean;
  /** Runs before the app loads: for `page.route`, `page.clock` and listeners. */
  prepare?: (page: Page) => unknown;
}

/** Opens the app on a new phone, signed in as `user` if there is one. */
export type OpenApp = (user?: { token: string }, options?: OpenAppOptions) => Promise<Page>;

export const test = baseTest.extend<
  { backend: Backend; openApp: OpenApp },
  ApiServerOptions & { apiUrl: string; previewUrl: string }
>({
  isSeeded: [false, { scope: 'worker', option: true }],
  hasDemoPartner: [false, { scope: 'worker', option: true }],

  apiUrl: [
    async ({ isSeeded, hasDemoPartner }, use) => {
      const server = await startApiServer({ isSeeded, hasDemoPartner });
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_FIXTURE_TIMEOUT_MS },
  ],

  previewUrl: [
    async ({}, use) => {
      const server = await startPreviewServer();
      await use(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],

  backend: async ({ apiUrl }, use) => {
    const backend = createBackend(apiUrl);
    await use(backend);
    backend.closeSockets();
  },

  openApp: async ({ browser, apiUrl, previewUrl }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async (user, { path = '/', showsDevPanel = false, prepare } = {}) => {
      const localStorage = [{ name: PREVIEW_STORAGE_KEYS.apiBaseUrl, value: apiUrl }];
      if (user) localStorage.push({ name: PREVIEW_STORAGE_KEYS.authToken, value: user.token });
      if (!showsDevPanel)
        localStorage.push({ name: PREVIEW_STORAGE_KEYS.isPanelHidden, value: 'true' });
      const context = await browser.newContext({
        baseURL: previewUrl,
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      // React reports an error that a boundary caught to the console only.
      page.on('console', (message) => {
        const isRenderError = message.type() === 'error' && /^\w*Error: /.test(message.text());
        if (isRenderError) pageErrors.push(message.text());
      });
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE.insets });
      await installNetworkControl(page, apiUrl);
      await prepare?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
