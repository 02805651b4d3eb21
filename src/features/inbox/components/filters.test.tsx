import { act, screen } from '@testing-library/react-native';

import { emitSocketEvent } from '@/test/fake-socket';
import { pressButton } from '@/test/render-app';
import { dana, getDanaRow, renderInbox } from '@/test/render-inbox';

const MINUTE_MS = 60_000;
const buildWaitingConversation = (id, minuteCount) => ({
  ...dana,
  id,
  waitingSince: new Date(Date.now() - minuteCount * MINUTE_MS).toISOString(),
});
const listWaits = () => screen.getAllByText(/^Waiting/).map(({ props }) => props.children);

async function renderFilter(label) {
  await renderInbox([]);
  await pressButton(label, 'radio');
}

test.each([
  ['Open', {}, { isDone: true }, 'No open conversations'],
  ['Unread', { unreadCount: 1 }, { unreadCount: 0 }, 'You’re all caught up'],
  [
    'Needs reply',
    { waitingSince: dana.lastActivityAt },
    { waitingSince: null },
    'Nobody is waiting',
  ],
  ['Needs reply', { waitingSince: dana.lastActivityAt }, { isDone: true }, 'Nobody is waiting'],
  ['Mine', { assigneeId: 'member-maya' }, { assigneeId: 'member-theo' }, 'Nothing assigned to you'],
  ['Mine', { assigneeId: 'member-maya' }, { isDone: true }, 'Nothing assigned to you'],
  ['Done', { isDone: true }, { isDone: false }, 'Nothing marked done'],
])('%s gains a row with %j and loses it with %j', async (label, fields, change, emptyTitle) => {
  await renderFilter(label);

  await emitSocketEvent('conversation.updated', { ...dana, ...fields });
  expect(getDanaRow()).toBeOnTheScreen();

  await emitSocketEvent('conversation.updated', { ...dana, ...fields, ...change, version: 2 });
  expect(screen.getByText(emptyTitle)).toBeOnTheScreen();
});

test('Needs reply shows a wait that keeps counting', async () => {
  await renderFilter('Needs reply');
  await emitSocketEvent('conversation.updated', buildWaitingConversation(dana.id, 12));
  expect(listWaits()).toEqual(['Waiting 12 min']);

  act(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(listWaits()).toEqual(['Waiting 13 min']);
});

test.each([
  ['Unread', 1],
  ['Done', 0],
])('in %s, a done and unread row has %i done markers', async (label, expectedCount) => {
  await renderFilter(label);

  await emitSocketEvent('conversation.updated', { ...dana, isDone: true, unreadCount: 1 });

  expect(screen.queryAllByRole('button', { name: /^Dana.*, Done$/ })).toHaveLength(expectedCount);
});
