import type { Locator, Page } from '@playwright/test';

import { E2E_API_URL } from '../../scripts/lib/e2e-config';

import { captureScreen, captureWithText } from './screenshots';

/** Reloads `phone` without its offline cache, and captures `<name>-loading` and `<name>-error`. */
export async function captureLoadStates(phone: Page, apiPath: string, name: string): Promise<void> {
  const url = `${E2E_API_URL}${apiPath}`;
  await phone.addInitScript(() => localStorage.removeItem('deskbell.offline-cache'));
  await phone.route(url, () => {});
  await phone.reload();
  await phone.getByRole('progressbar').first().waitFor();
  await captureScreen(phone, `${name}-loading`);

  await phone.route(url, (route) => route.fulfill({ status: 500 }));
  await phone.reload();
  await captureWithText(phone, 'We couldn’t load this', `${name}-error`);
  await phone.unroute(url);
}

/** Presses `button` and captures the screen while its request to `apiPath` stays unanswered. */
export async function captureSavingState(
  button: Locator,
  apiPath: string,
  name: string,
): Promise<void> {
  const phone = button.page();
  await phone.route(`${E2E_API_URL}${apiPath}`, () => {}, { times: 1 });
  await button.click();
  await button.and(phone.locator('[aria-busy="true"]')).waitFor();
  await captureScreen(phone, name);
}
