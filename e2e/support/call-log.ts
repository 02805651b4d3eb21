import { expect, type Locator, type Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { callApi } from './api';
import { placeOutboundCall } from './outbound-call';
import { answerOutbound } from './simulator';

export function getCallSearch(phone: Page): Locator {
  return phone.getByRole('searchbox', { name: 'Search calls' });
}

/** Places a call to `to` and hangs up before it is answered. */
export async function createUnansweredCall(
  token: string,
  numberId: string,
  to: string,
): Promise<void> {
  const callId = await placeOutboundCall(token, numberId, to);
  await callApi('POST', `/calls/${callId}/hang-up`, { token });
}

/** Places a call to `to`, records about `durationSec` of it, hangs up and returns the call id. */
export async function createRecordedCall(
  token: string,
  number: Schemas['PhoneNumber'],
  { to, durationSec }: { to: string; durationSec: number },
): Promise<string> {
  const callId = await placeOutboundCall(token, number.id, to);
  const getDetail = (): Promise<Schemas['CallDetail']> =>
    callApi('GET', `/calls/${callId}`, { token });
  await answerOutbound(number.e164);
  await expect.poll(getDetail).toMatchObject({ state: 'active' });
  await callApi('PUT', `/calls/${callId}/recording`, { token });
  await new Promise((resolve) => setTimeout(resolve, durationSec * 1000));
  await callApi('POST', `/calls/${callId}/hang-up`, { token });
  await expect.poll(getDetail).toMatchObject({ recordingCount: 1 });
  return callId;
}

export async function waitUntilInSnapshot(
  phone: Page,
  name: 'call' | 'contact',
  text: string,
): Promise<void> {
  const readSnapshot = (suffix: string): string =>
    Object.entries<string>(localStorage).find(([key]) => key.endsWith(suffix))?.[1] ?? '';
  await expect.poll(() => phone.evaluate(readSnapshot, `.${name}-snapshot`)).toContain(text);
}
