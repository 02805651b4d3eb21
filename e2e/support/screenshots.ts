import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/lib/paths';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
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
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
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
  if (initialViewport) await page.setViewportSize(initialViewport);
}
