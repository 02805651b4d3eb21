import { pressButton } from './support/buttons';
import { getButton, getCallScreen } from './support/calls';
import { expect, test } from './support/fixtures';
import { getInboxRow, selectFilter } from './support/inbox';
import { hangUp, placeCall, waitForCall } from './support/simulator';
import { createReportedNumber } from './support/spam';
import { createCustomerNumber, createTextingTeam, sendCustomerText } from './support/texts';

test('acceptance 10: a number with 5 reports does not ring and is logged as blocked', async ({
  openPhone,
}) => {
  const { owner, number } = await createTextingTeam();
  const phone = await openPhone(owner);

  const call = await placeCall(number.e164, await createReportedNumber(5));

  await waitForCall(call.id, { state: 'ended', ringingNames: [] });
  await expect(getButton(phone, /Blocked/)).toBeVisible();
  await expect(getCallScreen(phone)).toBeHidden();
});

test('a number that is unblocked from its call rings the next time', async ({ openPhone }) => {
  const { owner, number } = await createTextingTeam();
  const spammer = await createReportedNumber(5);
  await placeCall(number.e164, spammer);
  const phone = await openPhone(owner);
  await pressButton(phone, /Blocked/);
  await expect(phone.getByText('Reported as spam 5 times')).toBeVisible();

  await pressButton(phone, 'Unblock');
  await pressButton(phone, 'Yes, unblock');
  await expect(phone.getByText('No longer blocked')).toBeVisible();
  const call = await placeCall(number.e164, spammer);

  await expect(getButton(phone, 'Answer')).toBeVisible();
  await hangUp(call.id);
});

test('the next text of a conversation marked as spam is only under Spam', async ({ openPhone }) => {
  const { employee, number } = await createTextingTeam();
  const route = { from: createCustomerNumber(), to: number.e164 };
  await sendCustomerText({ ...route, body: 'You won a cruise' });
  const phone = await openPhone({ token: employee.token, path: '/messages' });
  await getInboxRow(phone, /You won a cruise/).click();

  await pressButton(phone, 'More options');
  await pressButton(phone, 'Mark spam');
  await pressButton(phone, 'Yes, mark spam');
  await expect(phone.getByText('Blocked as spam')).toBeVisible();
  await pressButton(phone, 'Back');
  await sendCustomerText({ ...route, body: 'Last chance' });

  await selectFilter(phone, 'Spam');
  await expect(getInboxRow(phone, /Last chance/)).toBeVisible();
  await selectFilter(phone, 'Open');
  await expect(phone.getByText('No open conversations')).toBeVisible();
});
