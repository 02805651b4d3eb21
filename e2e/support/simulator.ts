import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { SERVER_DIRECTORY } from '../../scripts/lib/paths';
import type { FaultName, OutsideCall, Overview } from '../../server/dev/simulator/static/types';
import { callApi } from './api';

export const CUSTOMER_NUMBER = '+12025550143';
const SAMPLE_VOICEMAIL_PATH = 'dev/carrier/audio_files/sample-voicemail.mp3';

/** Calls `toNumber` as an outside party. The caller ID "anonymous" is a private caller. */
export function placeCall(toNumber: string, fromNumber = CUSTOMER_NUMBER): Promise<OutsideCall> {
  return callApi('POST', '/dev/calls', { body: { fromNumber, toNumber } });
}

export function getCall(callId: string): Promise<OutsideCall> {
  return callApi('GET', `/dev/calls/${callId}`);
}

/** Waits until the call has the `expected` fields, such as `{ ringingNames: ['June Okafor'] }`. */
export async function waitForCall(callId: string, expected: Partial<OutsideCall>): Promise<void> {
  await expect.poll(() => getCall(callId), { intervals: [100] }).toMatchObject(expected);
}

export function pressKeys(callId: string, digits: string): Promise<OutsideCall> {
  return callApi('POST', `/dev/calls/${callId}/keys`, { body: { digits } });
}

export function hangUp(callId: string): Promise<OutsideCall> {
  return callApi('POST', `/dev/calls/${callId}/hang-up`);
}

/** Waits for the voicemail tone, leaves the 5-second sample message and hangs up. */
export async function leaveVoicemail(callId: string): Promise<OutsideCall> {
  await waitForCall(callId, { isRecording: true });
  const audio = await readFile(path.join(SERVER_DIRECTORY, SAMPLE_VOICEMAIL_PATH));
  const body = new FormData();
  body.append('audio', new Blob([audio]), 'voicemail.mp3');
  await callApi('POST', `/dev/calls/${callId}/speech`, { body });
  return hangUp(callId);
}

/** Waits until the business number `fromNumber` rings an outside party, and returns that call. */
async function waitForOutboundCall(fromNumber: string): Promise<OutsideCall> {
  let call: OutsideCall | undefined;
  await expect(async () => {
    const { outboundCalls } = await callApi<Overview>('GET', '/dev/overview');
    call = outboundCalls.find((item) => item.fromNumber === fromNumber && item.state === 'ringing');
    expect(call, `a ringing call with fromNumber=${fromNumber}`).toBeDefined();
  }).toPass({ intervals: [100], timeout: 15_000 });
  return call!;
}

/** Waits until the business number `fromNumber` rings an outside party, and picks up. */
export async function answerOutbound(fromNumber: string): Promise<OutsideCall> {
  const { id } = await waitForOutboundCall(fromNumber);
  return callApi('POST', `/dev/calls/${id}/answer`);
}

/**
 * Sets or, with null, clears the fault of a provider method, an event type or "events".
 * `phoneNumber` (for `search_numbers`, the query) keeps it from affecting other tests.
 */
export function setFault(
  method: string,
  fault: FaultName | null,
  phoneNumber: string,
): Promise<void> {
  return callApi('PUT', '/dev/faults', { body: { method, fault, phoneNumber } });
}
