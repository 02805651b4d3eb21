import { expect, type Page } from '@playwright/test';

import { E2E_API_URL } from '../../scripts/lib/e2e-config';

export async function waitUntilCached(phone: Page, text: string): Promise<void> {
  const readCache = (): string | null => localStorage.getItem('deskbell.offline-cache');
  await expect.poll(() => phone.evaluate(readCache)).toContain(text);
}

/** Reloads the app with the API and its socket unreachable. Returns a function that restores them. */
export async function restartOffline(phone: Page, path: string): Promise<() => void> {
  let isReachable = false;
  await phone.route(`${E2E_API_URL}/**`, (route) =>
    isReachable ? route.continue() : route.abort('internetdisconnected'),
  );
  // A routed socket cannot fail to open, so an invalid packet causes the connection error.
  await phone.routeWebSocket(/socket\.io/, (socket) =>
    isReachable ? socket.connectToServer() : socket.send('invalid'),
  );
  await phone.goto(path);
  return () => {
    isReachable = true;
  };
}

/** Leaves every later API request and socket without a response, as a stalled network does. */
export async function holdResponses(phone: Page): Promise<void> {
  await phone.route(`${E2E_API_URL}/**`, () => {});
  await phone.routeWebSocket(/socket\.io/, () => {});
}
