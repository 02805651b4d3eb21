import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildConversation, buildNumber, buildPreview } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton } from '@/test/render-app';
import { CONVERSATION_PATH, renderConversation, sendText } from '@/test/render-conversation';
import { buildPage, dana, getDanaRow, renderInbox } from '@/test/render-inbox';

const unreadDana = { ...dana, inboundCount: 2, unreadCount: 2 };
const repairsLine = buildNumber({ id: 'number-repairs', label: 'Repairs line' });

test.each([
  [{ text: 'Is 2 PM fine?' }, 'Is 2 PM fine?'],
  [{ text: 'See you then', authorId: 'member-maya' }, 'You: See you then'],
  [{ text: 'See you then', authorId: 'member-theo' }, 'Theo: See you then'],
  [{ text: '', attachmentCount: 2 }, '2 attachments'],
  [{ text: '', attachmentCount: 1, authorId: 'member-maya' }, 'You: Photo'],
  [{ kind: 'missed_call' }, 'Missed call'],
  [{ kind: 'voicemail', durationSec: 38 }, 'Voicemail · 0:38'],
  [{ kind: 'note', text: 'Call first', authorId: 'member-theo' }, 'Note · Theo: Call first'],
  [{ isFailed: true }, 'Not delivered'],
])('the preview %j reads "%s"', async (preview, expectedText) => {
  await renderInbox([{ ...dana, preview: buildPreview(preview) }]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a socket update changes the row without refetching the inbox', async () => {
  await renderInbox([dana]);

  await emitSocketEvent('conversation.updated', { ...unreadDana, version: 2 });

  expect(getDanaRow()).toHaveAccessibleName(/2 unread/);
  expect(fakeServer.getRequests('GET /conversations')).toHaveLength(1);
});

test('a socket update refreshes the tab badge', async () => {
  await renderInbox([dana]);
  fakeServer.on('GET /conversations/summary', { unreadCount: 1 });

  await emitSocketEvent('conversation.updated', { ...unreadDana, version: 2 });

  expect(screen.getByRole('tab', { name: 'Messages, 1 new' })).toBeOnTheScreen();
});

test('a late event does not restore a read conversation to Unread', async () => {
  await renderInbox([unreadDana]);
  await pressButton('Unread', 'radio');

  await emitSocketEvent('conversation.updated', { ...dana, version: 3 });
  await emitSocketEvent('conversation.updated', { ...unreadDana, version: 2 });

  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
});

test('a conversation without activity stays out of the inbox', async () => {
  await renderInbox([]);

  await emitSocketEvent('conversation.updated', { ...dana, lastActivityAt: null, preview: null });

  expect(screen.getByText('No open conversations')).toBeOnTheScreen();
});

describe('the number filter', () => {
  beforeEach(async () => {
    await renderInbox([], { 'GET /numbers': [buildNumber(), repairsLine] });
    await pressButton('All numbers');
    await pressButton(/Repairs line/, 'radio');
  });

  test('requests that number’s conversations', () => {
    expect(fakeServer.getRequests('GET /conversations').at(-1).query.numberId).toBe(repairsLine.id);
  });

  test('ignores a socket update of another number', async () => {
    await emitSocketEvent('conversation.updated', dana);

    expect(screen.getByText('No open conversations')).toBeOnTheScreen();
  });
});

test('the next page is requested with the cursor', async () => {
  await renderInbox([], {
    'GET /conversations': ({ query }) =>
      query.cursor === 'next'
        ? buildPage([dana])
        : buildPage([buildConversation({ id: 'other' })], 'next'),
  });
  await flushUpdates();

  expect(getDanaRow()).toBeOnTheScreen();
});

test('a long press offers to mark a conversation unread', async () => {
  await renderInbox([dana], {
    [`POST /conversations/${dana.id}/unread`]: { ...dana, version: 2, unreadCount: 1 },
  });

  fireEvent(getDanaRow(), 'longPress');
  await pressButton('Mark as unread');

  expect(screen.getByLabelText(/^Dana Whitfield, 1 unread/)).toBeOnTheScreen();
});

test('an accessibility action marks read only what the row had received', async () => {
  const route = `POST /conversations/${dana.id}/read`;
  await renderInbox([unreadDana], { [route]: { ...dana, version: 2 } });

  fireEvent(getDanaRow(), 'accessibilityAction', { nativeEvent: { actionName: 'markRead' } });
  await flushUpdates();

  expect(fakeServer.getRequests(route)[0].body).toEqual({ inboundCount: 2 });
  expect(getDanaRow()).not.toHaveAccessibleName(/unread/);
});

test('a failed action is reported', async () => {
  await renderInbox([dana]);
  fakeServer.on(`POST /conversations/${dana.id}/unread`, buildErrorResponse(409, 'Try again.'));

  fireEvent(getDanaRow(), 'accessibilityAction', { nativeEvent: { actionName: 'markUnread' } });
  await flushUpdates();

  expect(screen.getByText('Try again.')).toBeOnTheScreen();
});

test('a saved contact names its conversation', async () => {
  await renderInbox([{ ...dana, contact: null }]);
  fakeServer.on('GET /conversations', buildPage([dana]));

  await emitSocketEvent('resource.changed', { resource: 'contacts' });

  expect(getDanaRow()).toBeOnTheScreen();
});

test('without a number the owner is asked to add one', async () => {
  await renderInbox([], { 'GET /numbers': [] });

  expect(screen.getByText('Add your first business number')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New message' })).toBeNull();
});

test('Retry reloads an inbox that failed to load', async () => {
  await renderInbox([], { 'GET /conversations': buildErrorResponse(500, 'Failed.') });
  fakeServer.on('GET /conversations', buildPage([dana]));

  await pressButton('Retry');

  expect(getDanaRow()).toBeOnTheScreen();
});

test('a text that never reached the server marks its row "Not sent"', async () => {
  await renderConversation({
    responses: {
      'GET /conversations': buildPage([dana]),
      [`POST ${CONVERSATION_PATH}/messages`]: buildNetworkFailure(),
    },
  });
  await sendText('On our way');

  act(() => router.navigate('/messages'));
  await flushUpdates();

  expect(getDanaRow()).toHaveAccessibleName(/^Dana Whitfield, Not sent/);
});

test.each([
  [{ assigneeId: 'member-theo' }, /Assigned to Theo/],
  [{ assigneeId: 'member-maya' }, /Assigned to You/],
  [{ hasTextToReview: true }, /Scheduled text needs review/],
  [{ nextScheduledAt: '2027-01-12T16:00:00Z' }, /Scheduled for tomorrow, 8:00 AM/],
  [{ nextScheduledAt: '2027-01-12T16:00:00Z', preview: null }, /Scheduled for tomorrow/],
  [{ nextScheduledAt: '2027-01-12T16:00:00Z', unreadCount: 1 }, /Can someone come/],
])('a row with %j is named %s', async (fields, expectedName) => {
  await renderInbox([]);
  jest.setSystemTime(new Date('2027-01-12T03:00:00Z'));

  await emitSocketEvent('conversation.updated', { ...dana, ...fields });

  expect(getDanaRow()).toHaveAccessibleName(expectedName);
});
