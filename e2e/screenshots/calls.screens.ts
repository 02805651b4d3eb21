import type { Page } from '@playwright/test';

import { callApi, signInDemoMember } from '../support/api';
import { createBusiness } from '../support/business';
import { answerCall, getButton, tapKeys } from '../support/calls';
import { expect, test } from '../support/fixtures';
import { saveMemo } from '../support/memos';
import { buyNumber } from '../support/numbers';
import { createMenu, createRingGroup } from '../support/receptionist';
import { captureScreen, captureWithText } from '../support/screenshots';
import { hangUp, placeCall, pressKeys, waitForCall } from '../support/simulator';

const LONG_NAME = 'Emergency repairs and after-hours bookings for the North Bay';
const OUTCOME_DURATION_MS = 2500;
const TOAST_DURATION_MS = 3000;
const ERROR_TOAST_DURATION_MS = 6000;
const CALL_LOG_URL = /\/calls\?/;

/** Ignores every later timer of `delayMs`, so that a transient state stays for all four captures. */
async function suppressTimers(phone: Page, delayMs: number): Promise<void> {
  await phone.evaluate((suppressedDelayMs) => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: () => void, timerDelayMs: number) =>
        timerDelayMs === suppressedDelayMs ? 0 : setTimeout(handler, timerDelayMs),
    });
  }, delayMs);
}

test('call log and detail', async ({ openPhone }) => {
  const phone = await openPhone(await signInDemoMember('owner'));
  await expect(getButton(phone, /Incoming/).first()).toBeVisible();
  await captureScreen(phone, 'calls');

  await getButton(phone, 'All numbers').click();
  await captureScreen(phone, 'calls-number-picker');
  await getButton(phone, 'Close').click();

  await getButton(phone, /^Dana Whitfield, Incoming, Recorded/)
    .first()
    .click();
  await expect(phone.getByText('How the call went')).toBeVisible();
  await captureScreen(phone, 'call-detail');
  await getButton(phone, 'Back').click();

  await phone.getByRole('radio', { name: 'Voicemail' }).click();
  await getButton(phone, /voicemail/i)
    .first()
    .click();
  await expect(getButton(phone, 'Play voicemail')).toBeVisible();
  await captureScreen(phone, 'call-detail-voicemail');
  await getButton(phone, 'Back').click();

  await phone.context().setOffline(true);
  await captureScreen(phone, 'calls-offline');
});

test('call log without rows', async ({ openPhone }) => {
  const owner = await createBusiness();
  const phone = await openPhone({ ...owner, storage: { notificationPermission: 'blocked' } });
  await expect(phone.getByText('Add your first business number')).toBeVisible();
  await captureScreen(phone, 'calls-no-numbers');
  await getButton(phone, 'Dialpad').click();
  await tapKeys(phone, '911');
  await captureScreen(phone, 'dialpad-emergency');
  await getButton(phone, 'Close').click();

  await buyNumber(owner.token);
  await expect(phone.getByText('No calls yet')).toBeVisible();
  await captureScreen(phone, 'calls-empty');

  await phone.route(CALL_LOG_URL, () => {});
  await phone.getByRole('radio', { name: 'Missed' }).click();
  await captureScreen(phone, 'calls-loading');

  await phone.route(CALL_LOG_URL, (route) => route.fulfill({ status: 500, json: {} }));
  await phone.getByRole('radio', { name: 'Voicemail' }).click();
  await expect(getButton(phone, 'Retry')).toBeVisible();
  await captureScreen(phone, 'calls-error');
});

test('dialpad', async ({ openPhone }) => {
  const phone = await openPhone({ ...(await signInDemoMember('owner')), path: '/dialpad' });
  await tapKeys(phone, '41555501');
  await captureScreen(phone, 'dialpad');

  await tapKeys(phone, '1234567890');
  await getButton(phone, 'Call').click();
  await captureScreen(phone, 'dialpad-invalid');
});

for (const [suffix, label, groupName] of [
  ['', 'Main line', 'Bookings'],
  ['-long-names', LONG_NAME, LONG_NAME],
]) {
  test(`live call${suffix}`, async ({ openPhone }) => {
    const { token, member } = await createBusiness();
    const number = await buyNumber(token, '415');
    await callApi('PUT', `/numbers/${number.id}`, { token, body: { ...number, label } });
    const group = await createRingGroup(token, {
      name: groupName,
      memberIds: [member.id],
      ringSec: 60,
    });
    await createMenu(token, {
      numberIds: [number.id],
      options: [{ key: '1', target: { type: 'group', id: group.id } }],
    });
    const phone = await openPhone({ token });

    const call = await placeCall(number.e164);
    await waitForCall(call.id, { state: 'answered' });
    await pressKeys(call.id, '1');
    await expect(getButton(phone, 'Answer')).toBeVisible();
    await captureScreen(phone, `incoming-call${suffix}`);

    await answerCall(phone);
    await phone.getByRole('switch', { name: 'Speaker' }).click();
    await captureScreen(phone, `in-call${suffix}`);

    await getButton(phone, 'Keypad').click();
    await tapKeys(phone, '204');
    await captureScreen(phone, `in-call-keypad${suffix}`);

    await getButton(phone, 'Minimize').click();
    await captureScreen(phone, `calls-return-bar${suffix}`);

    await getButton(phone, /Return to call/).click();
    await phone.context().setOffline(true);
    await captureScreen(phone, `in-call-offline${suffix}`);

    await phone.context().setOffline(false);
    await expect(phone.getByText('No connection')).toHaveCount(0);
    await suppressTimers(phone, OUTCOME_DURATION_MS);
    await hangUp(call.id);
    await captureWithText(phone, 'Call ended', `call-ended${suffix}`);
  });
}

test('toasts during a call', async ({ openPhone }) => {
  const owner = await createBusiness();
  const number = await buyNumber(owner.token);
  const phone = await openPhone(owner);
  const call = await placeCall(number.e164);
  await answerCall(phone);

  await suppressTimers(phone, TOAST_DURATION_MS);
  await saveMemo(phone, 'Memo', 'Prefers afternoons.');
  await captureWithText(phone, 'Memo added', 'in-call-toast');

  await suppressTimers(phone, ERROR_TOAST_DURATION_MS);
  await phone.context().setOffline(true);
  await getButton(phone, 'Record').click();
  await expect(phone.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'in-call-error-toast');
  await hangUp(call.id);
});
