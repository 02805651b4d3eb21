import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';

import { fontFamilies } from '@/src/theme';
import { buildEmployee, buildMember, buildSession } from '@/test/factories';
import { buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { flushUpdates, pressButton, setNetworkAvailable } from '@/test/render-app';
import {
  CONVERSATION_PATH,
  renderTeamConversation,
  sendText,
  typeText,
} from '@/test/render-conversation';
import { buildNoteEntry, buildOutboundEntry } from '@/test/timeline-factories';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const NOTE_ROUTE = `POST ${CONVERSATION_PATH}/notes`;
const TEXT_ROUTE = `POST ${CONVERSATION_PATH}/messages`;
const responses = {
  [NOTE_ROUTE]: ({ body }) => buildNoteEntry(body.body, { id: body.id }),
  [TEXT_ROUTE]: ({ body }) => buildOutboundEntry(body.body, { id: body.id }),
};
const listRequestBodies = (route) => fakeServer.getRequests(route).map(({ body }) => body);
const getNoteInput = () => screen.getByLabelText('Note for your team');

async function typeNote(text) {
  await pressButton('Team note', 'radio');
  fireEvent.changeText(getNoteInput(), text);
}

async function addNote(text) {
  await typeNote(text);
  await pressButton('Add note');
}

test('a business of one has no mode switch', async () => {
  await renderTeamConversation({
    members: [buildMember(), buildEmployee({ inviteState: 'pending' })],
  });

  expect(screen.queryByRole('radio', { name: 'Team note' })).toBeNull();
});

test('a note shows before the server answers', async () => {
  await renderTeamConversation({ responses: { [NOTE_ROUTE]: () => new Promise(() => {}) } });

  await addNote('Owes us $200');

  expect(screen.getByText('You · only your team sees this')).toBeOnTheScreen();
  expect(getNoteInput()).toHaveDisplayValue('');
});

test('each mode keeps its own draft', async () => {
  await renderTeamConversation({ responses });
  typeText('On our way');
  await typeNote('Owes us $200');

  await pressButton('Text', 'radio');
  await pressButton('Send');
  await pressButton('Team note', 'radio');

  expect(listRequestBodies(TEXT_ROUTE)).toMatchObject([{ body: 'On our way' }]);
  expect(getNoteInput()).toHaveDisplayValue('Owes us $200');
});

test('a conversation with only a note draft opens in note mode', async () => {
  await renderTeamConversation();
  await typeNote('Owes us $200');
  await pressButton('Back');

  act(() => router.push(CONVERSATION_PATH));
  await flushUpdates();

  expect(getNoteInput()).toHaveDisplayValue('Owes us $200');
});

test('a note that is retried beside a text never reaches the messages endpoint', async () => {
  await renderTeamConversation({ responses });
  await setNetworkAvailable(false);
  await sendText('On our way');
  await addNote('Owes us $200');
  expect(screen.getByText('Not saved: no connection')).toBeOnTheScreen();
  await setNetworkAvailable(true);

  screen.getAllByRole('button', { name: 'Retry' }).forEach((button) => fireEvent.press(button));
  await flushUpdates();

  expect(listRequestBodies(TEXT_ROUTE)).toMatchObject([{ body: 'On our way' }]);
  expect(listRequestBodies(NOTE_ROUTE)).toMatchObject([{ body: 'Owes us $200' }]);
});

test('Retry after a lost response reuses the note’s id', async () => {
  await renderTeamConversation({ responses: { [NOTE_ROUTE]: buildNetworkFailure } });
  await addNote('Owes us $200');

  await pressButton('Retry');

  const [firstBody, secondBody] = listRequestBodies(NOTE_ROUTE);
  expect(secondBody).toEqual(firstBody);
});

test.each([{ isOptedOut: true }, { canReply: false }])(
  'a note is possible with %j',
  async (conversation) => {
    await renderTeamConversation({ conversation, responses });

    await addNote('Call instead');

    expect(listRequestBodies(NOTE_ROUTE)).toMatchObject([{ body: 'Call instead' }]);
  },
);

describe('mentions', () => {
  test('only teammates with access to the number are suggested', async () => {
    const employeeWithoutAccess = buildEmployee({
      id: 'tara',
      displayName: 'Tara Singh',
      numberIds: [],
    });
    await renderTeamConversation({
      members: [buildMember(), buildEmployee(), employeeWithoutAccess],
    });

    await typeNote('Ask @');

    expect(screen.getAllByLabelText(/^Mention [A-Z]/)).toEqual([
      screen.getByLabelText('Mention Theo Brooks'),
    ]);
  });

  test('a suggestion completes the name at the cursor', async () => {
    await renderTeamConversation();
    await typeNote('@thplease call');
    fireEvent(getNoteInput(), 'selectionChange', {
      nativeEvent: { selection: { start: 3, end: 3 } },
    });

    await pressButton('Mention Theo Brooks');

    expect(getNoteInput()).toHaveDisplayValue('@Theo please call');
  });

  test('a name typed by hand counts', async () => {
    await renderTeamConversation({ responses });

    await addNote('@theo please call');

    expect(listRequestBodies(NOTE_ROUTE)).toMatchObject([{ mentionedIds: ['member-theo'] }]);
  });

  test('a mention deleted from the note does not count', async () => {
    await renderTeamConversation({ responses });
    await typeNote('@');
    await pressButton('Mention Theo Brooks');

    await addNote('I will call');

    expect(listRequestBodies(NOTE_ROUTE)).toMatchObject([{ mentionedIds: [] }]);
  });

  test('a mention of a removed member stays bold', async () => {
    await renderTeamConversation({
      entries: [buildNoteEntry('@June can you take it?', { mentionedIds: ['member-june'] })],
      responses: { 'GET /members/removed': [{ id: 'member-june', displayName: 'June Okafor' }] },
    });

    expect(screen.getByText('@June')).toHaveStyle({ fontFamily: fontFamilies.bold });
  });
});

describe('a long press on a note', () => {
  const entries = [buildNoteEntry('Owes us $200', { id: 'note-1' })];
  const openNoteSheet = () => fireEvent(screen.getByText('Owes us $200'), 'longPress');

  test('offers to copy it', async () => {
    await renderTeamConversation({ entries });
    openNoteSheet();

    await pressButton('Copy note');

    expect(setStringAsync).toHaveBeenCalledWith('Owes us $200');
  });

  test('lets the owner delete it', async () => {
    const route = `DELETE ${CONVERSATION_PATH}/notes/note-1`;
    await renderTeamConversation({
      entries: [{ ...entries[0], actorId: 'member-theo', actorName: 'Theo Brooks' }],
      responses: { [route]: undefined },
    });
    openNoteSheet();

    await pressButton('Delete note');
    // The dialog is accessible once the sheet has closed.
    fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
    await flushUpdates();

    expect(screen.queryByText('Owes us $200')).toBeNull();
  });

  test('offers no deletion to an employee who is not its author', async () => {
    await renderTeamConversation({ entries, session: buildSession({ member: buildEmployee() }) });

    openNoteSheet();

    expect(screen.getByText('Copy note')).toBeOnTheScreen();
    expect(screen.queryByText('Delete note')).toBeNull();
  });
});
