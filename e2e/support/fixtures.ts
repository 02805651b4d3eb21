import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';

import { STORAGE_KEYS } from '../../dev/browser/controls';
import { E2E_API_URL, E2E_APP_URL } from '../../scripts/lib/e2e-config';

interface PhoneOptions {
  /** Starts the app signed in with this API token. */
  token?: string;
  /** The route to open. */
  path?: string;
  /** Initial state of the dev entry's stand-ins, such as `{ microphonePermission: 'blocked' }`. */
  storage?: Partial<Record<keyof typeof STORAGE_KEYS, string>>;
}

interface Fixtures {
  /** Opens `url` in a new browser context. A console error or warning there fails the test. */
  openPage: (url: string, options?: BrowserContextOptions) => Promise<Page>;
  openPhone: (options?: PhoneOptions) => Promise<Page>;
  openSimulator: () => Promise<Page>;
}

// Chromium itself logs these for an HTTP error response and for a request made while offline.
const BROWSER_NETWORK_LOG =
  /^Failed to load resource: the server responded with a status of|net::ERR_INTERNET_DISCONNECTED$/;
// Chromium refuses to vibrate, and logs this, when a call rings before the page's first tap.
const BROWSER_VIBRATION_LOG = /^Blocked call to navigator\.vibrate/;

function collectProblems(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (webError) => problems.push(`uncaught: ${webError.error().stack}`));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    const isBrowserLog = [BROWSER_NETWORK_LOG, BROWSER_VIBRATION_LOG].some((pattern) =>
      pattern.test(message.text()),
    );
    if (isProblem && !isBrowserLog) {
      problems.push(`console ${message.type()}: ${message.text()}`);
    }
  });
}

export const test = base.extend<Fixtures>({
  openPage: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await provide(async (url, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectProblems(context, problems);
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, 'browser errors and warnings').toEqual([]);
  },

  openPhone: async ({ openPage }, provide) => {
    await provide(({ token, path = '/', storage } = {}) => {
      const localStorage = Object.entries({
        ...storage,
        ...(token && { sessionToken: token }),
      }).map(([key, value]) => ({ name: STORAGE_KEYS[key as keyof typeof STORAGE_KEYS], value }));
      return openPage(path, {
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 2,
        hasTouch: true,
        isMobile: true,
        permissions: ['microphone'],
        storageState: { cookies: [], origins: [{ origin: E2E_APP_URL, localStorage }] },
      });
    });
  },

  openSimulator: async ({ openPage }, provide) => {
    await provide(() => openPage(`${E2E_API_URL}/simulator`));
  },
});

export { expect };
