import { callApi } from '../support/api';
import { addEmployee, createBusiness } from '../support/business';
import { answerCall, getButton } from '../support/calls';
import { expect, test } from '../support/fixtures';
import { buyNumber } from '../support/numbers';
import { captureScreen } from '../support/screenshots';
import { hangUp, placeCall } from '../support/simulator';
import { createTransferTeam, transferToJune } from '../support/transfers';

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh of North Bay Dentals';

test('recording and an announced transfer', async ({ openPhone }) => {
  const { maya, june, lineNumber } = await createTransferTeam();
  await addEmployee(maya);
  const { token } = await addEmployee(maya, { displayName: 'Sam Lindqvist' });
  await callApi('PUT', '/session/status', { token, body: { status: 'offline' } });
  const mayaPhone = await openPhone(maya);
  const junePhone = await openPhone(june);
  const call = await placeCall(lineNumber);
  await answerCall(mayaPhone);

  await getButton(mayaPhone, 'Record').click();
  await expect(getButton(mayaPhone, 'Stop recording')).toBeVisible();
  await captureScreen(mayaPhone, 'live-recording');
  await getButton(mayaPhone, 'Minimize').click();
  await captureScreen(mayaPhone, 'live-recording-bar');
  await getButton(mayaPhone, /Return to call/).click();

  await getButton(mayaPhone, 'Transfer').click();
  await mayaPhone.getByRole('radio', { name: /June Okafor/ }).click();
  await captureScreen(mayaPhone, 'live-transfer-sheet');
  await mayaPhone.getByRole('searchbox').fill('899');
  await captureScreen(mayaPhone, 'live-transfer-unknown-extension');
  await getButton(mayaPhone, 'Clear search').click();
  await getButton(mayaPhone, 'Call June first').click();

  await expect(getButton(junePhone, 'Answer')).toBeVisible();
  await Promise.all([
    captureScreen(mayaPhone, 'live-transfer-calling'),
    captureScreen(junePhone, 'live-transfer-incoming'),
  ]);
  await getButton(junePhone, 'Answer').click();
  await expect(mayaPhone.getByText('Talking to June')).toBeVisible();
  await captureScreen(mayaPhone, 'live-transfer-consulting');
  await captureScreen(junePhone, 'live-transfer-consulting-target');
  await getButton(junePhone, 'Hang up').click();
  await expect(mayaPhone.getByText(/June hung up/)).toBeVisible();
  await captureScreen(mayaPhone, 'live-transfer-resumed');
  await hangUp(call.id);
});

test('a blind transfer of a caller with a long name', async ({ openPhone }) => {
  const { maya, lineNumber } = await createTransferTeam(LONG_NAME);
  const phone = await openPhone(maya);
  const call = await placeCall(lineNumber);
  await answerCall(phone);
  await getButton(phone, 'Memo').click();
  await phone.getByRole('textbox').last().fill('Quoted $480 for the water heater valve.');
  await captureScreen(phone, 'live-memo-sheet');
  await getButton(phone, 'Save memo').click();
  await getButton(phone, 'Record').click();
  await captureScreen(phone, 'live-long-name');
  await getButton(phone, 'Keypad').click();
  await getButton(phone, '4').click();
  await captureScreen(phone, 'live-recording-keypad');
  await getButton(phone, 'Hide keypad').click();

  await transferToJune(phone, 'Transfer now');
  await expect(phone.getByText('Transferring to June…')).toBeVisible();
  await captureScreen(phone, 'live-transfer-blind');
  await getButton(phone, 'Cancel transfer').click();
  await expect(getButton(phone, 'Answer')).toBeVisible();
  await captureScreen(phone, 'live-transfer-returning');
  await hangUp(call.id);
});

test('a team of one', async ({ openPhone }) => {
  const owner = await createBusiness();
  const number = await buyNumber(owner.token);
  const phone = await openPhone(owner);
  const call = await placeCall(number.e164);
  await answerCall(phone);
  await getButton(phone, 'Transfer').click();
  await captureScreen(phone, 'live-transfer-no-teammates');
  await hangUp(call.id);
});
