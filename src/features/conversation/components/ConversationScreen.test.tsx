import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';

import { buildConversation } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton } from '@/test/render-app';
import { CONVERSATION_PATH, renderConversation, typeText } from '@/test/render-conversation';
import { buildOutboundEntry, buildTextEntry, buildTimelinePage } from '@/test/timeline-factories';

import * as timelineItem from './TimelineItem';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const TIMELINE_ROUTE = `GET ${CONVERSATION_PATH}/timeline`;
const READ_ROUTE = `POST ${CONVERSATION_PATH}/read`;
const question = buildTextEntry('Can you come today?');

test('a conversation that is a 404 says why it cannot be opened', async () => {
  await renderConversation({
    responses: { [`GET ${CONVERSATION_PATH}`]: buildErrorResponse(404, 'Not found.') },
  });

  expect(screen.getByText('You can’t open this conversation')).toBeOnTheScreen();
});

test.each([
  [{ actorId: 'member-theo', actorName: 'Theo Brooks' }, /^Theo · .* · Delivered$/],
  [{ actorId: null, actorName: null, message: { origin: 'consent_reply' } }, /^Auto-reply · /],
  [{ actorId: null, actorName: null, message: { origin: 'auto_reply' } }, /^Auto-reply · /],
  [{ actorId: null, actorName: null, message: { origin: 'receptionist' } }, /^Receptionist · /],
])('a text with %j is captioned %s', async (overrides, expectedCaption) => {
  await renderConversation({ entries: [buildOutboundEntry('Hello', overrides)] });

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

test('a text without a body or an attachment has a placeholder', async () => {
  await renderConversation({ entries: [buildTextEntry('', { id: 'empty' })] });

  expect(screen.getByText('This message arrived empty')).toBeOnTheScreen();
});

test('an event that arrives during a page request is kept', async () => {
  let resolvePage;
  const page = new Promise((resolve) => (resolvePage = resolve));
  await renderConversation({ responses: { [TIMELINE_ROUTE]: () => page } });

  await emitSocketEvent('timeline.updated', question);
  resolvePage(buildTimelinePage([]));
  await flushUpdates();

  expect(screen.getByText('Can you come today?')).toBeOnTheScreen();
});

test('an event patches a timeline that is not on screen, without a request', async () => {
  await renderConversation();
  await pressButton('Back');
  const requestCount = fakeServer.getRequests(TIMELINE_ROUTE).length;

  await emitSocketEvent('timeline.updated', question);
  act(() => router.push(CONVERSATION_PATH));
  await flushUpdates();

  expect(screen.getByText('Can you come today?')).toBeOnTheScreen();
  expect(fakeServer.getRequests(TIMELINE_ROUTE)).toHaveLength(requestCount);
});

test('a link to a deleted entry opens the newest messages', async () => {
  await renderConversation();
  const responses = [buildErrorResponse(404, 'Not found.'), buildTimelinePage([question])];
  fakeServer.on(TIMELINE_ROUTE, () => responses.shift());

  act(() => router.setParams({ entryId: 'deleted' }));
  await flushUpdates();

  expect(screen.getByText('Can you come today?')).toBeOnTheScreen();
});

test('typing re-renders no row', async () => {
  const renderRow = jest.spyOn(timelineItem, 'TimelineItem');
  await renderConversation({ entries: [question] });
  const renderCount = renderRow.mock.calls.length;

  typeText('Yes');
  await flushUpdates();

  expect(renderCount).toBeGreaterThan(0);
  expect(renderRow).toHaveBeenCalledTimes(renderCount);
});

test('a long press offers to copy the text', async () => {
  await renderConversation({ entries: [question] });

  fireEvent(screen.getByText('Can you come today?'), 'longPress');
  await pressButton('Copy text');

  expect(setStringAsync).toHaveBeenCalledWith('Can you come today?');
});

test('playing a voicemail marks it heard', async () => {
  const voicemail = { durationSec: 24, isHeard: false, audioUrl: 'https://media.example/a' };
  const call = { direction: 'in', state: 'voicemail', isAnswered: false, voicemail };
  const entry = { ...question, id: 'call-1', kind: 'call', message: null, call };
  await renderConversation({ entries: [entry] });

  await pressButton('Play voicemail');

  expect(fakeServer.getRequests('POST /calls/call-1/voicemail/heard')).toHaveLength(1);
});

test('Call dials the customer from the conversation’s number', async () => {
  await renderConversation();

  await pressButton('Call');

  const [{ body }] = fakeServer.getRequests('POST /calls');
  expect(body).toMatchObject({ numberId: 'number-main', to: '+12025550143' });
});

test('one tap opts out a customer who seems to ask for it', async () => {
  const optedOut = buildConversation({ version: 2, isOptedOut: true });
  await renderConversation({
    entries: [buildTextEntry('Please stop texting me', { message: { isPossibleOptOut: true } })],
    responses: { [`POST ${CONVERSATION_PATH}/opt-out`]: optedOut },
  });

  await pressButton('Opt them out');

  expect(screen.getByText('This customer opted out of texts')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Text message')).toBeNull();
});

test('a sender that cannot be texted has no composer', async () => {
  await renderConversation({ conversation: { remote: 'PIPESUPPLY', canReply: false } });

  expect(screen.getByText('You can’t reply to this sender')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Text message')).toBeNull();
});

describe('read state', () => {
  const unreadState = { inboundCount: 3, unreadCount: 1, firstUnreadAt: question.occurredAt };
  const unreadConversation = buildConversation({ ...unreadState, version: 5 });
  afterEach(() => act(() => focusManager.setFocused(undefined)));

  function renderUnreadConversation() {
    return renderConversation({
      conversation: unreadState,
      entries: [question],
      responses: { [READ_ROUTE]: buildConversation({ version: 2, inboundCount: 3 }) },
    });
  }

  test('opening marks it read', async () => {
    await renderUnreadConversation();

    expect(fakeServer.getRequests(READ_ROUTE)).toMatchObject([{ body: { inboundCount: 3 } }]);
  });

  test('the divider stays after it is marked read', async () => {
    await renderUnreadConversation();

    expect(screen.getByText('New messages')).toBeOnTheScreen();
  });

  test.each([
    ['the app is in the background', () => focusManager.setFocused(false)],
    ['another screen covers it', () => router.push('/dialpad')],
  ])('a text stays unread while %s', async (_, hideScreen) => {
    await renderConversation();
    act(hideScreen);
    await flushUpdates();

    await emitSocketEvent('conversation.updated', unreadConversation);

    expect(fakeServer.getRequests(READ_ROUTE)).toEqual([]);
  });

  test('Mark as unread leaves the screen without marking it read again', async () => {
    await renderConversation({
      responses: { [`POST ${CONVERSATION_PATH}/unread`]: unreadConversation },
    });

    await pressButton('More options');
    await pressButton('Mark as unread');

    expect(fakeServer.getRequests(READ_ROUTE)).toEqual([]);
    expect(screen).not.toHavePathname(CONVERSATION_PATH);
  });
});
