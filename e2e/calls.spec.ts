import { callApi } from './support/api';
import { addEmployee, createBusiness } from './support/business';
import {
  answerCall,
  getButton,
  getCallScreen,
  tapKeys,
  TIMER_PATTERN,
  uploadGreeting,
} from './support/calls';
import { expect, test } from './support/fixtures';
import { buyNumber, routeNumber } from './support/numbers';
import { createMenu, createRingGroup } from './support/receptionist';
import {
  answerOutbound,
  getCall,
  hangUp,
  leaveVoicemail,
  placeCall,
  pressKeys,
  waitForCall,
} from './support/simulator';

async function createLine() {
  const owner = await createBusiness();
  return { owner, number: await buyNumber(owner.token) };
}

test('acceptance 4: pressing 2 rings only that employee', async ({ openPhone }) => {
  const { owner, number } = await createLine();
  const theo = await addEmployee(owner, { displayName: 'Theo Brandt' });
  const june = await addEmployee(owner, { displayName: 'June Okafor' });
  const sales = await createRingGroup(owner.token, {
    memberIds: [owner.member.id, theo.member.id],
  });
  await createMenu(owner.token, {
    numberIds: [number.id],
    timeoutSec: 15,
    options: [
      { key: '1', target: { type: 'group', id: sales.id } },
      { key: '2', target: { type: 'member', id: june.member.id } },
    ],
  });
  const junePhone = await openPhone(june);
  const otherPhones = [await openPhone(owner), await openPhone(theo)];

  const call = await placeCall(number.e164);
  await waitForCall(call.id, { state: 'answered' });
  await pressKeys(call.id, '2');

  await expect(junePhone.getByText(`Business call · ${number.label}`)).toBeVisible();
  await expect(junePhone.getByText('Pressed 2 for June Okafor')).toBeVisible();
  await waitForCall(call.id, { ringingNames: ['June Okafor'] });
  for (const phone of otherPhones) {
    await expect(getButton(phone, /Ringing.*June Okafor/)).toBeVisible();
    await expect(getCallScreen(phone)).toBeHidden();
  }
  await answerCall(junePhone);
  await hangUp(call.id);
  await expect(getCallScreen(junePhone)).toBeHidden();
});

test('acceptance 5: dialing extension 201 during the greeting rings that employee', async ({
  openPhone,
}) => {
  const { owner, number } = await createLine();
  const theo = await addEmployee(owner, { displayName: 'Theo Brandt', extension: '201' });
  await createMenu(owner.token, {
    numberIds: [number.id],
    greetingId: (await uploadGreeting(owner.token)).id,
    timeoutSec: 15,
    allowExtensionDial: true,
    options: [{ key: '1', target: { type: 'member', id: owner.member.id } }],
  });
  const phone = await openPhone(theo);
  await expect(phone.getByText('No calls yet')).toBeVisible();

  const call = await placeCall(number.e164);
  await expect.poll(() => getCall(call.id)).toMatchObject({ playback: { kind: 'greeting' } });
  await pressKeys(call.id, '201');

  // The assertion's timeout is shorter than the menu's, so no timeout caused the ring.
  await expect(phone.getByText('Dialed extension 201 for Theo Brandt')).toBeVisible({
    timeout: 10_000,
  });
  await answerCall(phone);
  await hangUp(call.id);
});

test('acceptance 6: both online phones of a group ring, and the first answer stops the other', async ({
  openPhone,
}) => {
  const { owner, number } = await createLine();
  const theo = await addEmployee(owner, { displayName: 'Theo Brandt' });
  const sam = await addEmployee(owner, { displayName: 'Sam Lindqvist' });
  await callApi('PUT', '/session/status', { token: sam.token, body: { status: 'offline' } });
  const group = await createRingGroup(owner.token, {
    memberIds: [owner, theo, sam].map(({ member }) => member.id),
    ringSec: 60,
  });
  await routeNumber(owner.token, number, { type: 'group', id: group.id });
  const ownerPhone = await openPhone(owner);
  const theoPhone = await openPhone(theo);
  const samPhone = await openPhone(sam);

  const call = await placeCall(number.e164);

  await expect(getButton(ownerPhone, 'Answer')).toBeVisible();
  await expect(getButton(theoPhone, 'Answer')).toBeVisible();
  await expect(getButton(samPhone, /Ringing/)).toBeVisible();
  await expect(getCallScreen(samPhone)).toBeHidden();

  await Promise.all([
    answerCall(theoPhone),
    ownerPhone.getByText('Theo Brandt answered').waitFor(),
  ]);
  await expect(getButton(ownerPhone, /In progress.*Theo/)).toBeVisible();

  await getButton(theoPhone, 'Hang up').click();
  await waitForCall(call.id, { state: 'ended' });
  await expect(getButton(ownerPhone, /Incoming, [^,]* · Theo · 0:\d\d/)).toBeVisible();
  await expect(getButton(ownerPhone, /Missed/)).toBeHidden();
});

test('a declined call goes to voicemail, which is heard once it is played', async ({
  openPhone,
}) => {
  const { owner, number } = await createLine();
  const phone = await openPhone({ ...owner, path: '/messages' });

  const call = await placeCall(number.e164);
  await getButton(phone, 'Decline').click();
  await leaveVoicemail(call.id);

  await phone.getByRole('tab', { name: 'Calls, 1 new' }).click();
  await expect(phone.getByRole('tab', { name: 'Calls', exact: true })).toBeVisible();
  await getButton(phone, /New voicemail/).click();
  await expect(phone.getByText('Maya Chen declined')).toBeVisible();
  await getButton(phone, 'Play voicemail').click();
  await expect(phone.getByText(/^0:0[1-9] \/ 0:0\d$/)).toBeVisible();

  await getButton(phone, 'Back').click();
  await expect(getButton(phone, /Incoming, Voicemail/)).toBeVisible();
});

test('an outbound call connects and sends keypad digits', async ({ openPhone }) => {
  const { owner, number } = await createLine();
  const phone = await openPhone(owner);

  await getButton(phone, 'Dialpad').click();
  await tapKeys(phone, '2025550143');
  await getButton(phone, 'Call').click();
  await expect(getCallScreen(phone).getByText('Calling…')).toBeVisible();
  const call = await answerOutbound(number.e164);

  await getButton(phone, 'Keypad').click();
  await tapKeys(getCallScreen(phone), '42');
  await waitForCall(call.id, { receivedDigits: '42' });

  await getButton(phone, 'Hang up').click();
  await waitForCall(call.id, { state: 'ended' });
  await expect(getCallScreen(phone)).toBeHidden();
  await getButton(phone, 'Close').click();
  await expect(getButton(phone, /\(202\) 555-0143, Outgoing, .* · Maya/)).toBeVisible();
});

test('reopening the app restores a ringing call, and then the active call', async ({
  openPhone,
}) => {
  const { owner, number } = await createLine();
  const phone = await openPhone(owner);
  const call = await placeCall(number.e164);
  await expect(getButton(phone, 'Answer')).toBeVisible();

  await phone.goto('/');
  await answerCall(phone);
  await phone.reload();
  await expect(getCallScreen(phone).getByText(TIMER_PATTERN)).toBeVisible();

  await getButton(phone, 'Minimize').click();
  await getButton(phone, /Return to call/).click();
  await getButton(phone, 'Hang up').click();
  await waitForCall(call.id, { state: 'ended' });
});

test('a call rings over an open sheet, which comes back afterwards', async ({ openPhone }) => {
  const { owner, number } = await createLine();
  const phone = await openPhone({ ...owner, path: '/dialpad' });
  await tapKeys(phone, '202');
  await getButton(phone, /^Call from/).click();

  const call = await placeCall(number.e164);
  await answerCall(phone);
  await hangUp(call.id);

  await expect(phone.getByRole('heading', { name: 'Call from' })).toBeVisible();
  await expect(phone.getByTestId('dialed-number')).toHaveText('202');
});
