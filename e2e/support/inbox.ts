import { expect, type Locator, type Page } from '@playwright/test';

const SWIPE_DISTANCE = 160;
const SWIPE_STEP = 20;

/** `name` matches a part of the row's accessible name. */
export function getInboxRow(phone: Page, name: string | RegExp): Locator {
  return phone.getByRole('button', { name });
}

export async function selectFilter(phone: Page, label: string): Promise<void> {
  await phone.getByRole('radio', { name: label }).click();
}

/** Drags `row` left with a touch, and returns a function that releases it. */
export async function startSwipe(row: Locator): Promise<() => Promise<void>> {
  await expect(row).toBeVisible();
  const box = (await row.boundingBox())!;
  const [x, y] = [box.x + box.width * 0.75, box.y + box.height / 2];
  const cdpSession = await row.page().context().newCDPSession(row.page());
  for (let offset = 0; offset <= SWIPE_DISTANCE; offset += SWIPE_STEP) {
    await cdpSession.send('Input.dispatchTouchEvent', {
      type: offset === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x - offset, y }],
    });
  }
  return async () => {
    await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
}

export async function swipeRow(row: Locator): Promise<void> {
  const releaseTouch = await startSwipe(row);
  await releaseTouch();
}

export async function openRowActions(row: Locator): Promise<void> {
  await row.click({ delay: 800 });
}
