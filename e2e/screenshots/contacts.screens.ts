import { E2E_API_URL } from '../../scripts/lib/e2e-config';
import { signInDemoMember } from '../support/api';
import { createBusiness } from '../support/business';
import { pressButton } from '../support/buttons';
import { getButton, tapKeys } from '../support/calls';
import { createContact, getContactSearch, getField } from '../support/contacts';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz Ibáñez';

test('list, detail and history', async ({ openPhone }) => {
  const { token } = await signInDemoMember('owner');
  const phone = await openPhone({ token, path: '/contacts' });
  await getButton(phone, /Ana Kowalski/).waitFor();
  await captureScreen(phone, 'contacts-list');
  await getContactSearch(phone).fill('nobody');
  await phone.getByText('No matching contacts').waitFor();
  await captureScreen(phone, 'contacts-no-matches');
  await getContactSearch(phone).fill('dana');
  await pressButton(phone, /Dana Whitfield/);
  const callRow = getButton(phone, /Incoming call/).first();
  await callRow.waitFor();
  await captureScreen(phone, 'contacts-detail');
  await pressButton(phone, 'Call (415) 555-0118');
  await captureScreen(phone, 'contacts-call-from');
  await phone.reload();
  await callRow.evaluate((row) => row.scrollIntoView({ block: 'start' }));
  await captureScreen(phone, 'contacts-history');
});

test('dialpad suggestion', async ({ openPhone }) => {
  const { token } = await signInDemoMember('owner');
  const phone = await openPhone({ token, path: '/dialpad' });
  await tapKeys(phone, '4155550118');
  await getButton(phone, /Dana Whitfield/).waitFor();
  await captureScreen(phone, 'contacts-dialpad');
});

test('editor and long names', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phones = ['+14155550118', '+15105550164'];
  await createContact(token, { name: LONG_NAME, company: LONG_NAME, phones });
  const phone = await openPhone({ token, path: '/contacts/new?phone=%2B14155550118' });
  await getField(phone, 'Name').fill('Dana Whitfield');
  await pressButton(phone, 'Save contact');
  await phone.getByText(/Already saved/).waitFor();
  await captureScreen(phone, 'contacts-duplicate');
  await pressButton(phone, 'Add to an existing contact');
  await pressButton(phone, 'Discard');
  await getContactSearch(phone).waitFor();
  await captureScreen(phone, 'contacts-choose');
  await pressButton(phone, 'Back');
  await phone.getByRole('tab', { name: 'Contacts' }).click();
  await pressButton(phone, /Maximiliana/);
  await phone.getByText('No calls or texts yet').waitFor();
  await captureScreen(phone, 'contacts-detail-long');
  await pressButton(phone, 'Edit contact');
  await captureScreen(phone, 'contacts-edit');
});

test('empty list and import', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const storage = { contactsPermission: 'blocked', limitContacts: '1' };
  const phone = await openPhone({ token, path: '/contacts', storage });
  await phone.getByText('No contacts yet').waitFor();
  await captureScreen(phone, 'contacts-empty');
  await pressButton(phone, 'Import from this phone');
  await captureScreen(phone, 'contacts-import-denied');
  await pressButton(phone, 'Open settings');
  await getButton(phone, 'Allow more').waitFor();
  await captureScreen(phone, 'contacts-import-limited');
  await pressButton(phone, 'Allow more');
  await phone.getByRole('checkbox', { name: /Émile/ }).waitFor();
  await pressButton(phone, 'Select all');
  await captureScreen(phone, 'contacts-import');
  await pressButton(phone, /^Import \d+/);
  await getButton(phone, 'Done').waitFor();
  await captureScreen(phone, 'contacts-import-summary');
});

test('loading, error and offline', async ({ openPhone }) => {
  const phone = await openPhone(await signInDemoMember('owner'));
  let failRequest = () => {};
  const failure = new Promise<void>((resolve) => (failRequest = resolve));
  await phone.route(`${E2E_API_URL}/contacts`, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: {} });
  });
  await phone.getByRole('tab', { name: 'Contacts' }).click();
  await captureScreen(phone, 'contacts-loading');
  failRequest();
  await phone.getByText('We couldn’t load this').waitFor();
  await captureScreen(phone, 'contacts-error');
  await phone.context().setOffline(true);
  await getContactSearch(phone).fill('dana');
  await getButton(phone, /Dana Whitfield/).waitFor();
  await captureScreen(phone, 'contacts-offline');
});
