import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { SERVER_DIRECTORY } from '../../scripts/lib/paths';
import type { Schemas } from '../../src/api/types';
import { callApi } from './api';

const SAMPLE_GREETING_PATH = 'dev/demo/audio_files/main-greeting.mp3';

export const TIMER_PATTERN = /^\d+:\d\d$/;

export function getCallScreen(phone: Page): Locator {
  return phone.getByTestId('live-call');
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function tapKeys(scope: Page | Locator, digits: string): Promise<void> {
  for (const digit of digits) await getButton(scope, digit).click();
}

/** Taps Answer and waits until the call's timer runs. */
export async function answerCall(phone: Page): Promise<void> {
  await getButton(phone, 'Answer').click();
  await expect(getCallScreen(phone).getByText(TIMER_PATTERN)).toBeVisible();
}

export async function uploadGreeting(token: string): Promise<Schemas['Greeting']> {
  const audio = await readFile(path.join(SERVER_DIRECTORY, SAMPLE_GREETING_PATH));
  const body = new FormData();
  body.append('name', 'Main greeting');
  body.append('audio', new Blob([audio]), 'greeting.mp3');
  return callApi('POST', '/greetings', { token, body });
}
