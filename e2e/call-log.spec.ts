import { callApi } from './support/api';
import { createBusiness } from './support/business';
import {
  createRecordedCall,
  createUnansweredCall,
  getCallSearch,
  waitUntilInSnapshot,
} from './support/call-log';
import { getButton, tapKeys } from './support/calls';
import { createContact, getContactSearch } from './support/contacts';
import { expect, test } from './support/fixtures';
import { buyNumber } from './support/numbers';
import { restartOffline, waitUntilCached } from './support/offline';
import { CUSTOMER_NUMBER } from './support/simulator';

const DANA_NUMBER = '+14155550118';
const DANA = { name: 'Dana Whitfield', company: 'Lakeside Café', phones: [DANA_NUMBER] };
const PAGE_SIZE = 30;

async function createLogWithDana() {
  const { token } = await createBusiness();
  const number = await buyNumber(token);
  await createContact(token, DANA);
  await createUnansweredCall(token, number.id, DANA_NUMBER);
  return { token, number };
}

test('acceptance 12: offline, the cached log is visible and a call shows "No connection"', async ({
  openPhone,
}) => {
  const { token } = await createLogWithDana();
  const phone = await openPhone({ token, path: '/calls' });
  await waitUntilCached(phone, DANA.name);

  await restartOffline(phone, '/calls');
  await expect(phone.getByText(DANA.name)).toBeVisible();
  await getButton(phone, 'Dialpad').click();
  await tapKeys(phone, '2025550143');
  await getButton(phone, 'Call').click();

  await expect(phone.getByTestId('dialed-number').locator('..').getByRole('alert')).toHaveText(
    'No connection',
  );
});

test('a call beyond the first page is found online, and opened offline', async ({ openPhone }) => {
  const { token, number } = await createLogWithDana();
  for (let index = 0; index < PAGE_SIZE; index++) {
    await createUnansweredCall(token, number.id, CUSTOMER_NUMBER);
  }
  const phone = await openPhone({ token, path: '/calls' });
  await getButton(phone, 'Search calls').click();
  await getCallSearch(phone).fill('555-0118');
  await expect(phone.getByText(DANA.name)).toBeVisible();
  await waitUntilInSnapshot(phone, 'call', DANA.name);
  await waitUntilCached(phone, CUSTOMER_NUMBER);

  await restartOffline(phone, '/calls');
  await getButton(phone, 'Search calls').click();
  await getCallSearch(phone).fill('nobody');
  await expect(phone.getByText('No matching calls')).toBeVisible();
  await expect(getCallSearch(phone)).toBeFocused();
  await getCallSearch(phone).fill('cafe');
  await phone.getByText(DANA.name).click();

  await expect(phone.getByText('(415) 555-0118')).toBeVisible();
});

test('offline, a contact beyond the first page is found and opened', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const entries = Array.from({ length: PAGE_SIZE }, (_, index) => ({
    name: `Alex ${index}`,
    company: '',
    phones: [`+120255501${10 + index}`],
  }));
  await callApi('POST', '/contacts/import', { token, body: { entries: [...entries, DANA] } });
  const phone = await openPhone({ token, path: '/contacts' });
  await waitUntilInSnapshot(phone, 'contact', DANA.name);
  await waitUntilCached(phone, 'Alex 0');

  await restartOffline(phone, '/contacts');
  await getContactSearch(phone).fill('(415) 555');
  await expect(phone.getByText('Alex 0')).toBeHidden();
  await phone.getByText(DANA.name).click();

  await expect(getButton(phone, 'Call (415) 555-0118')).toBeVisible();
});

test('a tap on the slider seeks in a recording', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const number = await buyNumber(token);
  const callId = await createRecordedCall(token, number, { to: CUSTOMER_NUMBER, durationSec: 6 });
  const phone = await openPhone({ token, path: `/calls/${callId}` });

  await phone.getByRole('slider', { name: 'Position in recording' }).click();

  await expect(phone.getByText(/^0:0[2-4] \/ 0:0\d$/)).toBeVisible();
});

test('a call whose recording is deleted leaves the Recorded filter', async ({ openPhone }) => {
  const { token } = await createBusiness();
  await createRecordedCall(token, await buyNumber(token), { to: CUSTOMER_NUMBER, durationSec: 2 });
  const phone = await openPhone({ token, path: '/calls' });
  await phone.getByRole('radio', { name: 'Recorded' }).click();
  await getButton(phone, /Outgoing, Recorded/).click();
  await expect(phone.getByText('Recording by Maya')).toBeVisible();

  await getButton(phone, 'Delete recording').click();
  await getButton(phone, 'Delete').click();
  await expect(phone.getByText('Recording by Maya')).toBeHidden();
  await getButton(phone, 'Back').click();
  await expect(phone.getByText('No recorded calls')).toBeVisible();
});
