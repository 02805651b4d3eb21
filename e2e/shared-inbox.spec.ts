import type { Page } from '@playwright/test';

import { pressButton } from './support/buttons';
import { expect, test as baseTest } from './support/fixtures';
import { getInboxRow, openRowActions, selectFilter, startSwipe, swipeRow } from './support/inbox';
import { hangUp, placeCall, waitForCall } from './support/simulator';
import { createTextingTeam, sendCustomerText } from './support/texts';

const CUSTOMER = '+12025550143';
const OTHER_CUSTOMER = '+12025550177';

interface Team {
  ownerPhone: Page;
  employeePhone: Page;
  businessNumber: string;
}

/** Two teammates on the inbox, which has one unread conversation. */
const test = baseTest.extend<{ team: Team }>({
  team: async ({ openPhone }, provide) => {
    const { owner, employee, number } = await createTextingTeam();
    await sendCustomerText({ from: CUSTOMER, to: number.e164, body: 'Are you open?' });
    const ownerPhone = await openPhone({ ...owner, path: '/messages' });
    const employeePhone = await openPhone({ ...employee, path: '/messages' });
    await expect(getInboxRow(ownerPhone, 'Are you open?')).toBeVisible();
    await expect(getInboxRow(employeePhone, 'Are you open?')).toBeVisible();
    await provide({ ownerPhone, employeePhone, businessNumber: number.e164 });
  },
});

test("an assigned conversation is in the assignee's Mine until it is unassigned", async ({
  team,
}) => {
  const { ownerPhone, employeePhone } = team;
  await selectFilter(employeePhone, 'Mine');
  await expect(employeePhone.getByText('Nothing assigned to you')).toBeVisible();

  await openRowActions(getInboxRow(ownerPhone, 'Are you open?'));
  await pressButton(ownerPhone, /^Assign$/);
  await ownerPhone.getByRole('radio', { name: 'Theo Brandt' }).click();
  await expect(getInboxRow(ownerPhone, 'Assigned to Theo')).toBeVisible();

  await openRowActions(getInboxRow(employeePhone, 'Assigned to You'));
  await pressButton(employeePhone, /^Assign$/);
  await pressButton(employeePhone, 'Unassign');
  await expect(employeePhone.getByText('Nothing assigned to you')).toBeVisible();
  await expect(getInboxRow(ownerPhone, 'Assigned to Theo')).toBeHidden();
});

test('a swipe marks done for both teammates, and Undo restores it unread', async ({ team }) => {
  const { ownerPhone, employeePhone } = team;

  await swipeRow(getInboxRow(ownerPhone, 'Are you open?'));
  await expect(employeePhone.getByText('No open conversations')).toBeVisible();
  await pressButton(ownerPhone, 'Undo');

  await expect(getInboxRow(employeePhone, 'Are you open?')).toBeVisible();
  await expect(ownerPhone.getByRole('tab', { name: 'Messages, 1 new' })).toBeVisible();
  await expect(getInboxRow(ownerPhone, '1 unread, Are you open?')).toBeEnabled();
});

test('a short drag neither marks done nor opens the conversation', async ({ team }) => {
  const { ownerPhone } = team;
  const row = getInboxRow(ownerPhone, 'Are you open?');
  const { y } = (await row.boundingBox())!;

  await ownerPhone.mouse.move(300, y + 20);
  await ownerPhone.mouse.down();
  await ownerPhone.mouse.move(270, y + 20, { steps: 10 });
  await expect(row).toBeDisabled();
  await ownerPhone.mouse.up();

  await expect(row).toBeEnabled();
  await expect(ownerPhone).toHaveURL(/\/messages$/);
});

test('a swipe in Done reopens', async ({ team }) => {
  const { ownerPhone, employeePhone } = team;
  await selectFilter(employeePhone, 'Done');
  await swipeRow(getInboxRow(ownerPhone, 'Are you open?'));

  await swipeRow(getInboxRow(employeePhone, 'Are you open?'));

  await expect(employeePhone.getByText('Nothing marked done')).toBeVisible();
  await expect(getInboxRow(ownerPhone, 'Are you open?')).toBeVisible();
});

test('a swipe on a row that a teammate removes leaves the next row open', async ({ team }) => {
  const { ownerPhone, employeePhone, businessNumber } = team;
  await sendCustomerText({ from: OTHER_CUSTOMER, to: businessNumber, body: 'Any news?' });
  const releaseTouch = await startSwipe(getInboxRow(ownerPhone, 'Any news?'));

  await swipeRow(getInboxRow(employeePhone, 'Any news?'));
  await expect(getInboxRow(ownerPhone, 'Any news?')).toBeHidden();
  await sendCustomerText({ from: '+12025550188', to: businessNumber, body: 'Hello?' });
  await expect(getInboxRow(ownerPhone, 'Hello?')).toBeInViewport({ ratio: 1 });
  await releaseTouch();

  await expect(getInboxRow(ownerPhone, '(202) 555-01')).toHaveCount(2);
  await expect(ownerPhone.getByText('Marked done')).toBeHidden();
});

test('a text reopens a done conversation', async ({ team }) => {
  const { ownerPhone, employeePhone, businessNumber } = team;
  await openRowActions(getInboxRow(ownerPhone, 'Are you open?'));
  await pressButton(ownerPhone, 'Mark done');
  await expect(employeePhone.getByText('No open conversations')).toBeVisible();

  await sendCustomerText({ from: CUSTOMER, to: businessNumber, body: 'One more thing' });

  await expect(getInboxRow(ownerPhone, 'One more thing')).toBeVisible();
  await expect(getInboxRow(employeePhone, 'One more thing')).toBeVisible();
});

test('a missed call reopens a done conversation', async ({ team }) => {
  const { ownerPhone, employeePhone, businessNumber } = team;
  await swipeRow(getInboxRow(ownerPhone, 'Are you open?'));
  await expect(employeePhone.getByText('No open conversations')).toBeVisible();

  const call = await placeCall(businessNumber, CUSTOMER);
  await waitForCall(call.id, { ringingNames: ['Maya Chen'] });
  await hangUp(call.id);

  await expect(getInboxRow(employeePhone, 'Missed call')).toBeVisible();
});

test("Needs reply lists the longest wait first, until a teammate's reply", async ({ team }) => {
  const { ownerPhone, employeePhone, businessNumber } = team;
  await selectFilter(ownerPhone, 'Needs reply');

  await sendCustomerText({ from: OTHER_CUSTOMER, to: businessNumber, body: 'Any news?' });
  const newerRow = getInboxRow(ownerPhone, 'Any news?');
  await expect(newerRow).toBeVisible();
  await sendCustomerText({ from: CUSTOMER, to: businessNumber, body: 'It is urgent' });
  const olderRow = getInboxRow(ownerPhone, /It is urgent, (Just now|Waiting)/);
  expect((await olderRow.boundingBox())!.y).toBeLessThan((await newerRow.boundingBox())!.y);

  await getInboxRow(employeePhone, 'It is urgent').click();
  await employeePhone.getByLabel('Text message').fill('On our way');
  await pressButton(employeePhone, /^Send$/);

  await expect(getInboxRow(ownerPhone, '(202) 555-0143')).toBeHidden();
  await expect(newerRow).toBeVisible();
});
