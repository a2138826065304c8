import type { Page, WebSocketRoute } from '@playwright/test';

const OFFLINE_KEY = 'quindi.test.isOffline';
const networks = new WeakMap<Page, { apiUrl: string; isOffline: boolean; drop: () => void }>();

/**
 * Prepares `page` for `setOffline`. Playwright's own offline mode would also cut off the app's
 * files, which a phone always has, and would leave open sockets connected.
 */
export async function installNetworkControl(page: Page, apiUrl: string): Promise<void> {
  const sockets: WebSocketRoute[] = [];
  const drop = () => sockets.splice(0).forEach((socket) => void socket.close());
  const network = { apiUrl, isOffline: false, drop };
  networks.set(page, network);

  await page.routeWebSocket('**/ws', (socket) => {
    if (network.isOffline) void socket.close();
    else sockets.push(socket, socket.connectToServer());
  });
  await page.addInitScript((key) => {
    Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem(key) !== 'true' });
  }, OFFLINE_KEY);
}

/** Switches airplane mode. It lasts across `page.reload()`, which stands for a cold start. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const network = networks.get(page);
  if (!network) throw new Error('setOffline needs a page from openApp.');
  network.isOffline = isOffline;

  const apiPattern = `${network.apiUrl}/**`;
  if (isOffline) {
    await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
    network.drop();
  } else {
    await page.unroute(apiPattern);
  }

  await page.evaluate(
    ([key, value]) => {
      localStorage.setItem(key, value);
      (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event('change'));
    },
    [OFFLINE_KEY, String(isOffline)] as const,
  );
}

/** Waits for the throttled write that puts `text` in the phone's storage. */
export async function waitUntilPersisted(page: Page, text: string): Promise<void> {
  await page.waitForFunction((expected) => JSON.stringify(localStorage).includes(expected), text);
}
