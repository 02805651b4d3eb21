import type { Page } from '@playwright/test';

import { getSignInCode } from './api';
import { pressButton } from './buttons';

export async function requestCode(phone: Page, email: string): Promise<void> {
  await phone.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(phone, 'Send code');
}

export async function enterCode(phone: Page, email: string): Promise<void> {
  const codeInput = phone.getByLabel('Sign-in code');
  await codeInput.waitFor();
  await codeInput.fill(await getSignInCode(email));
}

export async function enterWrongCode(phone: Page, email: string): Promise<void> {
  const codeInput = phone.getByLabel('Sign-in code');
  await codeInput.waitFor();
  await codeInput.fill((await getSignInCode(email)) === '000000' ? '111111' : '000000');
}

/** Signs in through the screens, starting on the sign-in screen. */
export async function signIn(phone: Page, email: string): Promise<void> {
  await requestCode(phone, email);
  await enterCode(phone, email);
}

/** Answers the next code request of `phone` as the server does while SMTP is down. */
export async function failNextCodeMail(phone: Page): Promise<void> {
  const detail = 'We couldn’t send your code. Try again in a moment.';
  const json = { type: 'server_error', errors: [{ code: 'mail_unavailable', detail, attr: null }] };
  await phone.route('**/auth/code', (route) => route.fulfill({ status: 503, json }), { times: 1 });
}
