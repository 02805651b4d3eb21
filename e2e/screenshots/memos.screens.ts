import { callApi } from '../support/api';
import { createBusiness } from '../support/business';
import { answerCall, getButton } from '../support/calls';
import { getField } from '../support/contacts';
import { expect, test } from '../support/fixtures';
import { createMemo, createOwnerWithContact, saveMemo } from '../support/memos';
import { buyNumber } from '../support/numbers';
import { captureScreen } from '../support/screenshots';
import { hangUp, placeCall } from '../support/simulator';

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh of Lakeside Gardens';

test('contact memos', async ({ openPhone }) => {
  const owner = await createOwnerWithContact(LONG_NAME);
  await createMemo(owner, 'Quoted $480 for the water heater valve. Prefers afternoons.');
  const phone = await openPhone(owner);
  await getButton(phone, 'Edit memo').click();
  await getField(phone, 'Memo').fill('Check the valve. '.repeat(120));
  await captureScreen(phone, 'memos-too-long');
  await getButton(phone, 'Close').click();
  await getButton(phone, 'Discard').click();

  await phone.context().setOffline(true);
  await saveMemo(phone, 'Add memo', 'Park behind the clinic.');
  await captureScreen(phone, 'memos-pending');

  await callApi('DELETE', owner.path, { token: owner.token });
  await phone.context().setOffline(false);
  await getButton(phone, 'Review').click();
  await captureScreen(phone, 'memos-rejected');
});

test('call memos', async ({ openPhone }) => {
  const owner = await createBusiness();
  const number = await buyNumber(owner.token);
  const phone = await openPhone(owner);
  const firstCall = await placeCall(number.e164);
  await answerCall(phone);
  await hangUp(firstCall.id);
  await expect(getButton(phone, 'Write memo')).toBeVisible();
  await captureScreen(phone, 'memos-prompt');

  await getButton(phone, 'Write memo').click();
  await getField(phone, 'Memo').fill('Quoted $480 for the water heater valve. Prefers afternoons.');
  await getField(phone, 'Name (optional)').fill('Dana Whitfield');
  await captureScreen(phone, 'memos-unknown-number');

  await getButton(phone, 'Save memo').click();
  await getButton(phone, /Dana Whitfield/).click();
  await getButton(phone, 'Add memo').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'memos-call-detail');

  const secondCall = await placeCall(number.e164);
  await expect(phone.getByText(/^Last memo/)).toBeVisible();
  await captureScreen(phone, 'memos-incoming');
  await hangUp(secondCall.id);
});
