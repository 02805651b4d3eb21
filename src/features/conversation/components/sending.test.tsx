import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton, setNetworkAvailable } from '@/test/render-app';
import {
  CONVERSATION_PATH,
  renderConversation,
  sendText,
  typeText,
} from '@/test/render-conversation';
import { buildOutboundEntry } from '@/test/timeline-factories';

import { updateDraft } from '../lib/draft-store';

const SEND_ROUTE = `POST ${CONVERSATION_PATH}/messages`;
const acceptText = ({ body }) => buildOutboundEntry(body.body, { id: body.id });
const listSentBodies = () => fakeServer.getRequests(SEND_ROUTE).map(({ body }) => body);
const renderSender = (response = acceptText) =>
  renderConversation({ responses: { [SEND_ROUTE]: response } });

test('Send shows the bubble before the server answers', async () => {
  await renderSender(() => new Promise(() => {}));

  await sendText(' On our way ');

  expect(screen.getByText('On our way')).toBeOnTheScreen();
  expect(screen.getByText(/^You · .* · Sending…$/)).toBeOnTheScreen();
});

test('Send empties the composer before the server answers', async () => {
  await renderSender(() => new Promise(() => {}));

  await sendText('On our way');

  expect(screen.getByLabelText('Text message')).toHaveDisplayValue('');
});

test('a double tap sends one text', async () => {
  await renderSender();
  typeText('On our way');
  const button = screen.getByRole('button', { name: 'Send' });

  act(() => [1, 2].forEach(() => fireEvent.press(button)));
  await flushUpdates();

  expect(listSentBodies()).toHaveLength(1);
});

test.each([
  ['blank', ' \n '],
  ['over-long', 'a'.repeat(1601)],
])('a %s text is refused and kept', async (_, text) => {
  await renderSender();

  await sendText(text);

  expect(listSentBodies()).toEqual([]);
  expect(screen.getByLabelText('Text message').props.value).toBe(text);
});

test('a text waits until the one before it is accepted', async () => {
  const resolvers = [];
  await renderSender(
    (request) => new Promise((resolve) => resolvers.push(() => resolve(acceptText(request)))),
  );
  await sendText('First');
  await sendText('Second');
  expect(listSentBodies()).toMatchObject([{ body: 'First' }]);

  resolvers[0]();
  await flushUpdates();

  expect(listSentBodies()).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
});

test('an offline text is sent only on Retry', async () => {
  await renderSender();
  await setNetworkAvailable(false);
  await sendText('On our way');
  await setNetworkAvailable(true);
  expect(screen.getByText('Not sent: no connection')).toBeOnTheScreen();
  expect(listSentBodies()).toEqual([]);

  await pressButton('Retry');

  expect(screen.getByText(/Delivered$/)).toBeOnTheScreen();
});

test('Retry after a lost response reuses the id and the uploaded photo', async () => {
  await renderSender(buildNetworkFailure);
  fakeServer.on('POST /attachments', { id: 'attachment-1' });
  act(() => updateDraft('conversation-1', { photos: [{ path: 'a.jpg', width: 4, height: 3 }] }));
  await pressButton('Send');

  await pressButton('Retry');

  const [firstBody, secondBody] = listSentBodies();
  expect(secondBody).toEqual({ id: firstBody.id, body: '', attachmentIds: ['attachment-1'] });
  expect(fakeServer.getRequests('POST /attachments')).toHaveLength(1);
});

test('a socket event confirms a text whose response was lost', async () => {
  await renderSender(buildNetworkFailure);
  await sendText('On our way');

  await emitSocketEvent('timeline.updated', acceptText({ body: listSentBodies()[0] }));

  expect(screen.getAllByText('On our way')).toHaveLength(1);
  expect(screen.queryByText('Not sent: no connection')).toBeNull();
});

test('a refused text shows the reason', async () => {
  await renderSender(buildErrorResponse(409, 'This sender can’t receive texts.'));

  await sendText('On our way');

  expect(screen.getByText('Not sent. This sender can’t receive texts.')).toBeOnTheScreen();
});

test('a text that never reached the server can be deleted', async () => {
  await renderSender(buildNetworkFailure);
  await sendText('On our way');

  await pressButton('Delete');
  await pressButton('Delete text');

  expect(screen.queryByText('On our way')).toBeNull();
});

describe('a text that failed on the server', () => {
  const message = { state: 'failed', failureReason: 'landline' };
  const entries = [buildOutboundEntry('Hello', { id: 'failed', message })];
  const messagePath = `${CONVERSATION_PATH}/messages/failed`;

  test('shows the reason', async () => {
    await renderConversation({ entries });

    expect(screen.getByText('Not delivered: this number is a landline')).toBeOnTheScreen();
  });

  test('is replaced on Retry', async () => {
    const responses = { [`POST ${messagePath}/retry`]: buildOutboundEntry('Hello') };
    await renderConversation({ entries, responses });

    await pressButton('Retry');

    expect(screen.getAllByText('Hello')).toHaveLength(1);
    expect(screen.getByText(/· Delivered$/)).toBeOnTheScreen();
  });

  test('is removed on Delete', async () => {
    await renderConversation({ entries, responses: { [`DELETE ${messagePath}`]: undefined } });

    await pressButton('Delete');
    await pressButton('Delete text');

    expect(screen.queryByText('Hello')).toBeNull();
  });
});
