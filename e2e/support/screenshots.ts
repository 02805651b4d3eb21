import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/lib/paths';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
/** Covers the 50 ms CSS transition through which react-native-safe-area-context reads the insets. */
const RESIZE_DELAY_MS = 150;
const IDLE_DURATION_MS = 200;
const IDLE_TIMEOUT_MS = 1_500;

/**
 * Waits for fonts, then until the DOM stops changing: Reanimated animates by writing inline styles.
 * The timeout covers endless animations, such as a skeleton or a level meter.
 */
async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idleDurationMs, timeoutMs }) => {
      await document.fonts.ready;
      await new Promise((resolve) => {
        let idleTimer = setTimeout(resolve, idleDurationMs);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleDurationMs);
        });
        observer.observe(document.body, { attributes: true, childList: true, subtree: true });
        setTimeout(() => resolve(observer.disconnect()), timeoutMs);
      });
    },
    { idleDurationMs: IDLE_DURATION_MS, timeoutMs: IDLE_TIMEOUT_MS },
  );
}

/** Writes screenshots/<name>-{light,dark}-{390,320}.png, then restores the page's appearance. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const initialViewport = page.viewportSize();
  const cdpSession = await page.context().newCDPSession(page);
  for (const { viewport, insets } of PHONES) {
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    // react-native-web can miss a colour scheme change that arrives in the same frame as a resize.
    await page.waitForTimeout(RESIZE_DELAY_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitUntilIdle(page);
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', fileName),
        animations: 'disabled',
      });
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await waitUntilIdle(page);
  if (initialViewport) await page.setViewportSize(initialViewport);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: {} });
  await cdpSession.detach();
}

export async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}
