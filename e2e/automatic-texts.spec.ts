import { callApi } from './support/api';
import { pressButton } from './support/buttons';
import { createConversation, getTimeline, getTimelineText } from './support/conversation';
import { expect, test } from './support/fixtures';
import { hangUp, placeCall, pressKeys, waitForCall } from './support/simulator';
import { listReceivedBodies, sendCustomerText } from './support/texts';

test('two teammates see the customer answer a missed call’s auto-reply', async ({ openPhone }) => {
  const { owner, employee, number, customer, path, inbound, outbound } = await createConversation();
  const ownerPhone = await openPhone({ token: owner.token, path: '/settings' });
  const employeePhone = await openPhone({ token: employee.token, path });
  await pressButton(ownerPhone, /^Auto-replies/);
  await pressButton(ownerPhone, /^Main line.*Missed call · Off/);
  await ownerPhone.getByRole('switch', { name: /Missed call/ }).click();
  await ownerPhone.getByRole('textbox', { name: 'Missed call reply' }).fill('Sorry we missed you!');
  await pressButton(ownerPhone, 'Save auto-replies');
  await expect(ownerPhone.getByText('Missed call · On')).toBeVisible();

  const call = await placeCall(number.e164, customer);
  await waitForCall(call.id, { ringingNames: ['Maya Chen'] });
  await hangUp(call.id);
  await expect.poll(() => listReceivedBodies(outbound)).toEqual(['Sorry we missed you!']);
  await sendCustomerText({ ...inbound, body: 'Our heater is leaking' });

  await ownerPhone.goto(path);
  for (const phone of [ownerPhone, employeePhone]) {
    for (const text of [
      'Missed call',
      'Sorry we missed you!',
      /^Auto-reply/,
      'Our heater is leaking',
    ]) {
      await expect(getTimelineText(phone, text)).toBeVisible();
    }
  }
});

test('texts that arrive while the team is away get one reply', async ({ openPhone }) => {
  const { owner, employee, number, path, inbound, outbound } = await createConversation();
  const phone = await openPhone({ token: owner.token, path: `/auto-replies/${number.id}` });
  await phone.getByRole('switch', { name: /Away/ }).click();
  await pressButton(phone, 'Save auto-replies');
  await expect(phone.getByText('Auto-replies saved')).toBeVisible();
  for (const { token } of [owner, employee]) {
    await callApi('PUT', '/session/status', { token, body: { status: 'offline' } });
  }

  await sendCustomerText({ ...inbound, body: 'Are you open?' });
  await expect
    .poll(() => listReceivedBodies(outbound))
    .toEqual([expect.stringContaining('away right now')]);
  await sendCustomerText({ ...inbound, body: 'Tomorrow then' });

  await phone.goto(path);
  await expect(getTimelineText(phone, 'Tomorrow then')).toBeVisible();
  await expect(getTimeline(phone).getByText('away right now')).toHaveCount(1);
});

test('a key built in the editor texts the caller who presses it', async ({ openPhone }) => {
  const { owner, number, customer, path, outbound } = await createConversation();
  const phone = await openPhone({ token: owner.token, path: '/menus' });
  await pressButton(phone, 'Create a receptionist');
  await pressButton(phone, 'Add a key');
  await phone.getByRole('radio', { name: 'Key 3' }).click();
  await phone.getByRole('radio', { name: /Text the caller/ }).click();
  await phone.getByRole('textbox', { name: 'Text', exact: true }).fill('Book at harbor.example');
  await pressButton(phone, 'Use this text');
  await pressButton(phone, 'Save receptionist');
  await expect(phone.getByText('3 · Text the caller')).toBeVisible();

  const call = await placeCall(number.e164, customer);
  await waitForCall(call.id, { state: 'answered' });
  await pressKeys(call.id, '3');
  await expect.poll(() => listReceivedBodies(outbound)).toEqual(['Book at harbor.example']);
  await waitForCall(call.id, { state: 'ended' });

  await phone.goto(path);
  await expect(getTimelineText(phone, 'Book at harbor.example')).toBeVisible();
  await getTimelineText(phone, 'Called and asked for a text').click();
  await expect(phone.getByText('Pressed 3 and was sent a text')).toBeVisible();
});
