import type { Page } from '@playwright/test';

export function pressButton(phone: Page, name: string | RegExp): Promise<void> {
  return phone.getByRole('button', { name, exact: true }).click();
}
