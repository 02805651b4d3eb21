import { pressButton } from '../support/buttons';
import { createConversation } from '../support/conversation';
import { expect, test } from '../support/fixtures';
import {
  advanceScheduledTexts,
  getScheduledText,
  openScheduleSheet,
  scheduleText,
  selectTimeOption,
} from '../support/scheduled-texts';
import { captureScreen } from '../support/screenshots';
import { sendCustomerText } from '../support/texts';

const BODY = 'Reminder: Sam arrives today between 10 and 11.';

test('the schedule sheet', async ({ openPhone }) => {
  const { owner, path } = await createConversation();
  const phone = await openPhone({ token: owner.token, path });
  await openScheduleSheet(phone, BODY);
  await captureScreen(phone, 'scheduled-sheet');

  await selectTimeOption(phone, 'Tomorrow morning');
  await pressButton(phone, 'Pick a date and time');
  await phone.getByLabel('Time', { exact: true }).fill('22:30');
  await captureScreen(phone, 'scheduled-picker');
  await pressButton(phone, 'Schedule');
  await captureScreen(phone, 'scheduled-quiet-hours');

  await phone.context().setOffline(true);
  await pressButton(phone, 'Schedule anyway');
  await captureScreen(phone, 'scheduled-offline');

  await phone.getByLabel('Date', { exact: true }).fill('2026-01-05');
  await pressButton(phone, 'Schedule');
  await captureScreen(phone, 'scheduled-past-time');
});

test('scheduled texts in the timeline', async ({ openPhone }) => {
  const conversation = await createConversation();
  const { owner, path, inbound } = conversation;
  const phone = await openPhone({ token: owner.token, path });
  await scheduleText(phone, BODY);
  await expect(getScheduledText(phone)).toBeVisible();
  await captureScreen(phone, 'scheduled-only');

  await sendCustomerText({ ...inbound, body: 'Could we move it to Friday?' });
  await scheduleText(phone, 'Friday works. See you then!');
  await expect(getScheduledText(phone)).toHaveCount(2);
  await captureScreen(phone, 'scheduled-review');

  await pressButton(phone, 'Scheduled text options');
  await captureScreen(phone, 'scheduled-menu');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Edit');
  await captureScreen(phone, 'scheduled-edit');

  await advanceScheduledTexts(conversation);
  await expect(phone.getByText('This text has already been sent')).toBeVisible();
  await captureScreen(phone, 'scheduled-already-sent');
});
