import type { Page } from '@playwright/test';

import type { Schemas } from '../src/api/types';
import { callApi, type Account } from './support/api';
import { answerCall, getButton, getCallScreen } from './support/calls';
import { expect, test } from './support/fixtures';
import { getCall, hangUp, placeCall, waitForCall } from './support/simulator';
import { createTransferTeam, transferToJune } from './support/transfers';

type OpenPhone = (options: { token: string; path?: string }) => Promise<Page>;

async function answerCustomerCall(openPhone: OpenPhone) {
  const { maya, june, lineNumber } = await createTransferTeam();
  const mayaPhone = await openPhone(maya);
  const call = await placeCall(lineNumber);
  await answerCall(mayaPhone);
  return { maya, june, mayaPhone, call };
}

async function openCallDetail(openPhone: OpenPhone, { token }: Account) {
  const { results } = await callApi<Schemas['CallPage']>('GET', '/calls', { token });
  return openPhone({ token, path: `/calls/${results[0]?.id}` });
}

test('acceptance 8: a 10-second recording plays on Call Detail', async ({ openPhone }) => {
  const { maya, mayaPhone, call } = await answerCustomerCall(openPhone);

  await getButton(mayaPhone, 'Record').click();
  await mayaPhone.waitForFunction(() => /Recording 0:1\d/.test(document.body.innerText));
  await getButton(mayaPhone, 'Stop recording').click();
  await waitForCall(call.id, { isRecording: false });
  await hangUp(call.id);

  const phone = await openCallDetail(openPhone, maya);
  await expect(phone.getByText(/^0:00 \/ 0:(09|1[0-2])$/)).toBeVisible();
  await getButton(phone, 'Play recording').click();
  await expect(phone.getByText(/^0:0[1-9] \//)).toBeVisible();
});

test('acceptance 9: the caller talks to the target, and the log shows who transferred', async ({
  openPhone,
}) => {
  const { june, mayaPhone, call } = await answerCustomerCall(openPhone);
  const junePhone = await openPhone(june);

  await transferToJune(mayaPhone, 'Transfer now');
  await expect(mayaPhone.getByText('Transferring to June…')).toBeVisible();
  await expect(junePhone.getByText('Maya is transferring Dana Whitfield')).toBeVisible();
  await getButton(junePhone, 'Answer').click();

  await expect(getCallScreen(mayaPhone).getByText('Transferred to June Okafor')).toBeVisible();
  await waitForCall(call.id, { connectedName: 'June Okafor', isBridged: true });
  await hangUp(call.id);
  await expect(getButton(mayaPhone, /Maya to June/)).toBeVisible();
});

test('an announced transfer holds the caller until it is completed', async ({ openPhone }) => {
  const { june, mayaPhone, call } = await answerCustomerCall(openPhone);
  const junePhone = await openPhone(june);

  await transferToJune(mayaPhone, 'Talk first');
  await getButton(junePhone, 'Answer').click();
  await expect(junePhone.getByText('Talking to Maya')).toBeVisible();
  await expect(mayaPhone.getByText('Talking to June')).toBeVisible();
  expect(await getCall(call.id)).toMatchObject({ isBridged: false, playback: { kind: 'hold' } });
  await getButton(mayaPhone, 'Complete transfer').click();

  await expect(junePhone.getByText('Transferred by Maya')).toBeVisible();
  await waitForCall(call.id, { connectedName: 'June Okafor', isBridged: true, playback: null });
  await hangUp(call.id);
});

test('a declined announced transfer resumes the call', async ({ openPhone }) => {
  const { june, mayaPhone, call } = await answerCustomerCall(openPhone);
  const junePhone = await openPhone(june);

  await transferToJune(mayaPhone, 'Talk first');
  await getButton(junePhone, 'Decline').click();

  await expect(mayaPhone.getByText('June declined. You’re back with Dana.')).toBeVisible();
  await waitForCall(call.id, { connectedName: 'Maya Chen', isBridged: true });
  await hangUp(call.id);
});

test('a declined blind transfer rings the transferrer again', async ({ openPhone }) => {
  const { june, mayaPhone, call } = await answerCustomerCall(openPhone);
  const junePhone = await openPhone(june);

  await transferToJune(mayaPhone, 'Transfer now');
  await getButton(junePhone, 'Decline').click();
  await expect(getCallScreen(mayaPhone).getByText('June declined')).toBeVisible();
  await answerCall(mayaPhone);

  await waitForCall(call.id, { connectedName: 'Maya Chen', isBridged: true });
  await hangUp(call.id);
});

test('a recording continues through a transfer', async ({ openPhone }) => {
  const { maya, june, mayaPhone, call } = await answerCustomerCall(openPhone);
  const junePhone = await openPhone(june);
  await getButton(mayaPhone, 'Record').click();

  await transferToJune(mayaPhone, 'Transfer now');
  await answerCall(junePhone);

  await expect(junePhone.getByText(/^Recording 0:(0[2-9]|[1-5]\d)$/)).toBeVisible();
  await waitForCall(call.id, { connectedName: 'June Okafor', isRecording: true });
  await getButton(junePhone, 'Hang up').click();
  const phone = await openCallDetail(openPhone, maya);
  await expect(getButton(phone, 'Play recording')).toHaveCount(1);
});

test('the simulator describes the recording announcement and the hold music', async ({
  openPhone,
  openSimulator,
}) => {
  const { maya, lineNumber } = await createTransferTeam();
  const phone = await openPhone(maya);
  const simulator = await openSimulator();
  const call = await placeCall(lineNumber);
  await simulator.evaluate((id) => sessionStorage.setItem('simulator.callId', id), call.id);
  await simulator.reload();
  await answerCall(phone);

  await getButton(phone, 'Record').click();
  await expect(simulator.getByText('You hear that the call is being recorded')).toBeVisible();
  await transferToJune(phone, 'Transfer now');

  await expect(simulator.getByText('On hold. You hear music')).toBeVisible();
  await expect(simulator.locator('#voicemail-actions')).toBeHidden();
  await hangUp(call.id);
});
