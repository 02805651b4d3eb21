import type { Schemas } from '../../src/api/types';
import { callApi, signInDemoMember } from '../support/api';
import { addEmployee } from '../support/business';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { getInboxRow, openRowActions, selectFilter, startSwipe, swipeRow } from '../support/inbox';
import { captureScreen } from '../support/screenshots';
import { createTextingTeam, sendCustomerText } from '../support/texts';

const LONG_NAME = 'Maximiliana-Alexandrina Featherstonehaugh de la Santa Cruz';

test('filters and assignment', async ({ openPhone }) => {
  const phone = await openPhone({ ...(await signInDemoMember('owner')), path: '/messages' });
  await startSwipe(getInboxRow(phone, 'Omar Reyes'));
  await captureScreen(phone, 'inbox-swipe');
  await phone.reload();

  for (const [label, rowName, name] of [
    ['Needs reply', 'Waiting', 'inbox-needs-reply'],
    ['Mine', 'Assigned to You', 'inbox-mine'],
    ['Done', 'Marcus', 'inbox-done'],
  ] as const) {
    await selectFilter(phone, label);
    await expect(getInboxRow(phone, rowName).first()).toBeVisible();
    await captureScreen(phone, name);
  }

  await openRowActions(getInboxRow(phone, 'Marcus'));
  await pressButton(phone, /^Assign$/);
  await expect(phone.getByText('Assign to me')).toBeVisible();
  await captureScreen(phone, 'inbox-assign');

  await phone.reload();
  await selectFilter(phone, 'Done');
  await startSwipe(getInboxRow(phone, 'Marcus'));
  await captureScreen(phone, 'inbox-swipe-reopen');
});

test('empty filters', async ({ openPhone }) => {
  const { owner } = await createTextingTeam();
  const phone = await openPhone({ ...owner, path: '/messages' });
  for (const [label, title, name] of [
    ['Needs reply', 'Nobody is waiting', 'inbox-needs-reply-empty'],
    ['Mine', 'Nothing assigned to you', 'inbox-mine-empty'],
    ['Done', 'Nothing marked done', 'inbox-done-empty'],
    ['Spam', 'No spam', 'inbox-spam-empty'],
  ] as const) {
    await selectFilter(phone, label);
    await expect(phone.getByText(title)).toBeVisible();
    await captureScreen(phone, name);
  }
});

test('a note, a long assignee name and Undo', async ({ openPhone }) => {
  const { owner, employee, number } = await createTextingTeam();
  const assignee = await addEmployee(owner, { displayName: LONG_NAME });
  const phone = await openPhone({ ...owner, path: '/messages' });
  await sendCustomerText({ from: '+12025550177', to: number.e164, body: 'Any news?' });
  await sendCustomerText({ from: '+12025550143', to: number.e164, body: 'Are you open?' });
  await expect(getInboxRow(phone, 'Are you open?')).toBeVisible();
  const { token } = employee;
  const { id, activityCount } = await callApi<Schemas['Conversation']>('POST', '/conversations', {
    token,
    body: { numberId: number.id, to: '+12025550143' },
  });
  const note = { id: crypto.randomUUID(), body: 'I called them back', mentionedIds: [] };
  await callApi('POST', `/conversations/${id}/notes`, { token, body: note });
  await callApi('PUT', `/conversations/${id}/assignee`, {
    token,
    body: { assigneeId: assignee.member.id },
  });
  await callApi('POST', `/conversations/${id}/done`, { token, body: { activityCount } });

  await selectFilter(phone, 'Unread');
  await expect(getInboxRow(phone, /Note.*Done$/)).toBeVisible();
  await swipeRow(getInboxRow(phone, 'Any news?'));
  await captureScreen(phone, 'inbox-undo');
  await expect(phone.getByText('Marked done')).toBeHidden();

  await openRowActions(getInboxRow(phone, 'Note'));
  await pressButton(phone, /^Assign$/);
  await expect(phone.getByText('Assign to me')).toBeVisible();
  await captureScreen(phone, 'inbox-assign-long-name');
});
