import { pressButton } from './support/buttons';
import { createConversation, getComposer, getTimelineText } from './support/conversation';
import { expect, test } from './support/fixtures';
import {
  advanceScheduledTexts,
  getScheduledText,
  listScheduledTexts,
  openScheduleSheet,
  scheduleText,
} from './support/scheduled-texts';
import { listReceivedTexts, sendCustomerText } from './support/texts';

const BODY = 'Reminder: Sam arrives between 10 and 11.';

test('the scheduler sends a text that both teammates saw waiting', async ({ openPhone }) => {
  const conversation = await createConversation();
  const { owner, employee, path, outbound } = conversation;
  const maya = await openPhone({ token: owner.token, path });
  const theo = await openPhone({ token: employee.token, path });
  await scheduleText(maya, BODY);
  // The phones are in Chicago and the business is in Los Angeles.
  await expect(getScheduledText(theo)).toContainText(/Maya · \w+, 8:00 AM P[SD]T/);
  await expect(getComposer(maya)).toHaveValue('');

  await advanceScheduledTexts(conversation);

  await expect(getTimelineText(theo, /^Maya · .* · Delivered$/)).toBeVisible();
  await expect(getTimelineText(theo, BODY)).toHaveCount(1);
  await expect(getScheduledText(maya)).toHaveCount(0);
  expect(await listReceivedTexts(outbound)).toMatchObject([{ body: BODY }]);
});

test('a customer’s text holds a scheduled one until a teammate sends it', async ({ openPhone }) => {
  const { owner, employee, path, inbound, outbound } = await createConversation();
  const maya = await openPhone({ token: owner.token, path });
  const theo = await openPhone({ token: employee.token, path });
  await scheduleText(maya, BODY);
  await expect(getScheduledText(theo)).toBeVisible();

  await sendCustomerText({ ...inbound, body: 'When is Sam coming?' });
  await expect(getScheduledText(maya)).toContainText('They wrote before this went out.');
  expect(await listReceivedTexts(outbound)).toEqual([]);
  await pressButton(theo, 'Send now');

  await expect(getTimelineText(maya, /^Theo · .* · Delivered$/)).toBeVisible();
  await expect(getScheduledText(maya)).toHaveCount(0);
  expect(await listReceivedTexts(outbound)).toMatchObject([{ body: BODY }]);
});

test('one teammate edits a scheduled text and the other cancels it', async ({ openPhone }) => {
  const conversation = await createConversation();
  const { owner, employee, path } = conversation;
  const maya = await openPhone({ token: owner.token, path });
  const theo = await openPhone({ token: employee.token, path });
  await scheduleText(maya, BODY);

  await pressButton(theo, 'Edit');
  await theo.getByRole('textbox', { name: 'Message', exact: true }).fill('Sam arrives at 3.');
  await pressButton(theo, 'Pick a date and time');
  await theo.getByLabel('Time', { exact: true }).fill('14:30');
  await pressButton(theo, 'Save');
  await expect(getScheduledText(maya)).toContainText(/Sam arrives at 3\..*Theo · .*2:30 PM/);

  await pressButton(maya, 'Scheduled text options');
  await pressButton(maya, /Cancel and delete/);
  await pressButton(maya, 'Delete text');

  await expect(getScheduledText(theo)).toHaveCount(0);
  expect(await listScheduledTexts(conversation)).toEqual([]);
});

test('a local time that daylight saving skips moves forward', async ({ openPhone }) => {
  const { owner, path } = await createConversation();
  const phone = await openPhone({ token: owner.token, path });
  await openScheduleSheet(phone, BODY);
  await pressButton(phone, 'Pick a date and time');

  await phone.getByLabel('Date', { exact: true }).fill('2027-03-14');
  await phone.getByLabel('Time', { exact: true }).fill('02:30');

  await expect(phone.getByText(/3:30 AM PDT/)).toBeVisible();
});
