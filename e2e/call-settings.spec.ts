import { createBusiness } from './support/business';
import { pressButton } from './support/buttons';
import { getButton } from './support/calls';
import { expect, test } from './support/fixtures';
import { buyNumber } from './support/numbers';
import { callApi } from './support/api';
import { getCall, hangUp, placeCall, waitForCall } from './support/simulator';

test('a caller hears the recorded voicemail greeting', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const number = await buyNumber(token);
  await callApi('PUT', '/session/status', { token, body: { status: 'offline' } });
  const phone = await openPhone({ token, path: '/settings' });
  await pressButton(phone, /Voicemail greeting/);

  await pressButton(phone, 'Record a greeting');
  await expect(phone.getByText(/You’ve reached Harbor Plumbing/)).toBeVisible();
  await pressButton(phone, 'Start recording');
  await expect(phone.getByRole('timer')).toHaveText(/0:0[3-9]/);
  await pressButton(phone, 'Stop recording');
  await pressButton(phone, 'Save greeting');
  await expect(getButton(phone, 'Play greeting')).toBeVisible();
  const call = await placeCall(number.e164);

  await expect
    .poll(async () => (await getCall(call.id)).playback?.kind, { intervals: [100] })
    .toBe('greeting');
  await waitForCall(call.id, { isRecording: true });
  await hangUp(call.id);
});

test('a switch changes on the owner’s other device', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/settings' });
  const otherPhone = await openPhone({ token, path: '/settings' });
  const otherSwitch = otherPhone.getByRole('switch', { name: /Block spam calls/ });
  await expect(otherSwitch).toBeChecked();

  await phone.getByRole('switch', { name: /Block spam calls/ }).click();

  await expect(otherSwitch).not.toBeChecked();
});
