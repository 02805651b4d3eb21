import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEmployee, buildMember } from '@/test/factories';
import { fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton } from '@/test/render-app';
import { CONVERSATION_PATH, renderTeamConversation, typeText } from '@/test/render-conversation';
import { buildOutboundEntry, buildTextEntry } from '@/test/timeline-factories';

import * as timelineItem from './TimelineItem';

const TYPING_ROUTE = `POST ${CONVERSATION_PATH}/typing`;
const emitTyping = (memberId = 'member-theo', conversationId = 'conversation-1') =>
  emitSocketEvent('conversation.typing', { conversationId, memberId });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

test('pings are throttled', async () => {
  await renderTeamConversation();

  ['O', 'On', 'On o'].forEach(typeText);
  advanceTime(3000);
  typeText('On our');
  await flushUpdates();

  expect(fakeServer.getRequests(TYPING_ROUTE)).toHaveLength(2);
});

test('typing a note sends no ping', async () => {
  await renderTeamConversation();
  await pressButton('Team note', 'radio');

  fireEvent.changeText(screen.getByLabelText('Note for your team'), 'Owes us $200');
  await flushUpdates();

  expect(fakeServer.getRequests(TYPING_ROUTE)).toEqual([]);
});

test('the indicator expires after the last ping', async () => {
  await renderTeamConversation();
  await emitTyping();
  advanceTime(4000);
  await emitTyping();

  advanceTime(4000);
  expect(screen.getByText('Theo is replying…')).toBeOnTheScreen();
  advanceTime(4000);
  expect(screen.queryByText('Theo is replying…')).toBeNull();
});

test.each([
  ['queued', 0],
  ['delivered', 1],
])('a %s text of that member leaves %i indicators', async (state, expectedCount) => {
  await renderTeamConversation();
  await emitTyping();

  await emitSocketEvent(
    'timeline.updated',
    buildOutboundEntry('Hello', { actorId: 'member-theo', message: { state } }),
  );

  expect(screen.queryAllByText('Theo is replying…')).toHaveLength(expectedCount);
});

test.each([
  [['Theo', 'June'], 'Theo and June are replying…'],
  [['Theo', 'June', 'Sam'], 'Theo and 2 others are replying…'],
])('%j read as %j', async (names, expectedText) => {
  const employees = names.map((name) => buildEmployee({ id: name, displayName: name }));
  await renderTeamConversation({ members: [buildMember(), ...employees] });

  for (const name of names) await emitTyping(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a ping in another conversation shows nothing', async () => {
  await renderTeamConversation();

  await emitTyping('member-theo', 'conversation-2');

  expect(screen.queryByText(/replying/)).toBeNull();
});

test('the indicator re-renders no row', async () => {
  const renderRow = jest.spyOn(timelineItem, 'TimelineItem');
  await renderTeamConversation({ entries: [buildTextEntry('Can you come today?')] });
  const renderCount = renderRow.mock.calls.length;

  await emitTyping();

  expect(renderCount).toBeGreaterThan(0);
  expect(renderRow).toHaveBeenCalledTimes(renderCount);
});
