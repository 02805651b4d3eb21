import { createBusiness } from './support/business';
import { pressButton } from './support/buttons';
import { getButton, getCallScreen, tapKeys } from './support/calls';
import { createContact, getContactSearch, getField } from './support/contacts';
import { expect, test } from './support/fixtures';
import { buyNumber } from './support/numbers';
import { hangUp, placeCall } from './support/simulator';
import { createTextingTeam, sendCustomerText } from './support/texts';

const DANA_PHONE = '+14155550118';
const DANA = { name: 'Dana Whitfield', company: 'Whitfield Dental', phones: [DANA_PHONE] };

test('creates, finds, edits and deletes a contact', async ({ openPhone }) => {
  const { token } = await createBusiness();
  await createContact(token, DANA);
  const phone = await openPhone({ token, path: '/contacts' });

  await pressButton(phone, 'Add a contact');
  await getField(phone, 'Name').fill('José Álvarez');
  await getField(phone, 'Phone number').fill('510.555.0135');
  await pressButton(phone, 'Add another number');
  await pressButton(phone, 'Save contact');
  await expect(getButton(phone, 'Call (510) 555-0135')).toBeVisible();

  await pressButton(phone, 'Back');
  await getContactSearch(phone).fill('alvarez');
  await expect(getButton(phone, /Dana Whitfield/)).toBeHidden();
  await pressButton(phone, /José Álvarez/);
  await pressButton(phone, 'Edit contact');
  await getField(phone, 'Name').fill('Pepe Álvarez');
  await pressButton(phone, 'Save contact');
  await expect(phone.getByRole('heading', { name: 'Pepe Álvarez' })).toBeVisible();

  await pressButton(phone, 'Edit contact');
  await pressButton(phone, 'Delete contact');
  await pressButton(phone, 'Delete');
  await expect(phone.getByText('No matching contacts')).toBeVisible();
});

test('a duplicate number names the other contact', async ({ openPhone }) => {
  const { token } = await createBusiness();
  await createContact(token, DANA);
  const phone = await openPhone({ token, path: '/contacts/new' });

  await getField(phone, 'Name').fill('The dentist');
  await getField(phone, 'Phone number').fill('415 555 0118');
  await pressButton(phone, 'Save contact');

  await expect(phone.getByText('Already saved as Dana Whitfield')).toBeVisible();
});

test('a caller saved from a call is named on a teammate’s phone at once', async ({ openPhone }) => {
  const { owner, employee, number } = await createTextingTeam();
  await hangUp((await placeCall(number.e164, DANA_PHONE)).id);
  const ownerPhone = await openPhone(owner);
  const employeePhone = await openPhone(employee);
  await expect(getButton(employeePhone, /555-0118/)).toBeVisible();

  await pressButton(ownerPhone, /555-0118/);
  await pressButton(ownerPhone, 'Add contact');
  await getField(ownerPhone, 'Name').fill('Dana Whitfield');
  await pressButton(ownerPhone, 'Save contact');

  await expect(getButton(employeePhone, /Dana Whitfield/)).toBeVisible();
  await expect(ownerPhone.getByRole('heading', { name: 'Dana Whitfield' })).toBeVisible();
});

test('adds an unknown number to an existing contact', async ({ openPhone }) => {
  const { token } = await createBusiness();
  await createContact(token, DANA);
  const phone = await openPhone({ token, path: '/contacts/new?phone=%2B14155550119' });

  await pressButton(phone, 'Add to an existing contact');
  await pressButton(phone, /Dana Whitfield/);
  await expect(getField(phone, 'Phone number 2')).toHaveValue('(415) 555-0119');
  await pressButton(phone, 'Save contact');

  await phone.getByRole('tab', { name: 'Contacts' }).click();
  await expect(getButton(phone, /Dana Whitfield.*1 more/)).toBeVisible();
});

test('a new text joins the history and opens its conversation', async ({ openPhone }) => {
  const { owner, number } = await createTextingTeam();
  const contact = await createContact(owner.token, DANA);
  const phone = await openPhone({ token: owner.token, path: `/contacts/${contact.id}` });
  await expect(phone.getByText('No calls or texts yet')).toBeVisible();

  await sendCustomerText({ from: DANA_PHONE, to: number.e164, body: 'The heater is leaking' });
  await pressButton(phone, /The heater is leaking/);

  await expect(phone).toHaveURL(/conversations\/.+entryId=/);
});

test('calls the contact that the dialpad suggests', async ({ openPhone }) => {
  const { token } = await createBusiness();
  await buyNumber(token);
  await createContact(token, DANA);
  const phone = await openPhone({ token, path: '/dialpad' });

  await tapKeys(phone, '0118');
  await pressButton(phone, /Dana Whitfield/);
  await pressButton(phone, 'Call');

  await expect(getCallScreen(phone).getByText('Dana Whitfield')).toBeVisible();
});

test('an import says what was skipped and why', async ({ openPhone }) => {
  const { token } = await createBusiness();
  await createContact(token, DANA);
  const phone = await openPhone({ token, path: '/contacts' });

  await pressButton(phone, 'Import from this phone');
  await pressButton(phone, 'Select all');
  await pressButton(phone, 'Import 14 contacts');

  await expect(phone.getByText('9 contacts imported')).toBeVisible();
  await expect(phone.getByText('(415) 555-0118 is already saved as Dana Whitfield')).toBeVisible();
  await expect(phone.getByText('*86 isn’t a valid phone number')).toBeVisible();
  await pressButton(phone, 'Done');
  await expect(getButton(phone, /Aaron Feld/)).toBeVisible();
});

test('an import without permission continues after a visit to settings', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const storage = { contactsPermission: 'blocked' };
  const phone = await openPhone({ token, path: '/contacts/import', storage });
  await expect(phone.getByText('Contacts access is off')).toBeVisible();

  await pressButton(phone, 'Open settings');

  await expect(phone.getByRole('checkbox', { name: /Aaron Feld/ })).toBeVisible();
});
