import { callApi, signInDemoMember } from '../support/api';
import { createBusiness } from '../support/business';
import { pressButton } from '../support/buttons';
import { getButton, uploadGreeting } from '../support/calls';
import { createContact, getField } from '../support/contacts';
import { test } from '../support/fixtures';
import { getInboxRow, selectFilter } from '../support/inbox';
import { captureLoadStates } from '../support/request-states';
import { captureScreen, captureWithText } from '../support/screenshots';
import { createReportedNumber, markSpam } from '../support/spam';
import { createCustomerNumber, createTextingTeam, sendCustomerText } from '../support/texts';

const LONG_NAME = 'Bartholomew Featherstonehaugh of Extended Vehicle Warranties';

test('settings', async ({ openPhone }) => {
  const { token } = await signInDemoMember('owner');
  const phone = await openPhone({ token, path: '/settings' });
  await phone.getByText(/blocked this month/).waitFor();
  await captureScreen(phone, 'spam-settings');
  await phone.getByRole('switch', { name: /Announce recording/ }).click();
  await captureScreen(phone, 'spam-settings-consent');
});

test('voicemail greeting', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/voicemail-greeting' });
  await getButton(phone, 'Record a greeting').waitFor();
  await captureScreen(phone, 'spam-greeting-standard');
  const { id } = await uploadGreeting(token);
  await callApi('PATCH', '/business', { token, body: { voicemailGreetingId: id } });
  await getButton(phone, 'Play greeting').waitFor();
  await captureScreen(phone, 'spam-greeting-recorded');
});

test('blocked numbers and a contact', async ({ openPhone }) => {
  const { owner, number } = await createTextingTeam();
  const { token } = owner;
  const phone = await openPhone({ token, path: '/blocked-numbers' });
  await phone.getByText('No blocked numbers').waitFor();
  await captureScreen(phone, 'spam-list-empty');
  await pressButton(phone, 'Block a number');
  await getField(phone, 'Phone number or short code').fill('555');
  await pressButton(phone, 'Block number');
  await captureScreen(phone, 'spam-sheet-error');
  await getField(phone, 'Phone number or short code').fill('72975');
  await pressButton(phone, 'Block number');

  const phones = [createCustomerNumber(), createCustomerNumber()];
  const contact = await createContact(token, { name: LONG_NAME, phones });
  await markSpam(token, phones.slice(0, 1));
  await sendCustomerText({ from: await createReportedNumber(48), to: number.e164, body: 'Hi' });
  await phone.getByText('Reported as spam 48 times').waitFor();
  await callApi('PATCH', '/business', { token, body: { spamBlocking: false } });
  await phone.getByText('Spam blocking is off').waitFor();
  await captureScreen(phone, 'spam-list');
  const contactPhone = await openPhone({ token, path: `/contacts/${contact.id}` });
  await getButton(contactPhone, 'Unblock').waitFor();
  await captureScreen(contactPhone, 'spam-contact');

  await pressButton(contactPhone, 'Mark all numbers as spam');
  await captureWithText(contactPhone, 'Mark as spam?', 'spam-mark');
});

test('inbox and conversation', async ({ openPhone }) => {
  const { owner, number } = await createTextingTeam();
  const body = 'You won a cruise! Reply YES to claim it';
  await sendCustomerText({ from: await createReportedNumber(5), to: number.e164, body });
  const phone = await openPhone({ token: owner.token, path: '/messages' });
  await selectFilter(phone, 'Spam');
  await getInboxRow(phone, /cruise/).waitFor();
  await captureScreen(phone, 'spam-inbox');
  await getInboxRow(phone, /cruise/).click();
  await captureScreen(phone, 'spam-conversation');

  await pressButton(phone, 'Unblock');
  await captureWithText(phone, 'Yes, unblock', 'spam-unblock');
});

test('loading and error', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/blocked-numbers' });
  await captureLoadStates(phone, '/blocked-numbers', 'spam-list');
});
