import { fireEvent, screen } from '@testing-library/react-native';

import { buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { pressButton, renderApp } from '@/test/render-app';

const EDITOR_PATH = '/auto-replies/number-main';
const SAVE_ROUTE = `PUT ${EDITOR_PATH}`;
const replies = {
  numberId: 'number-main',
  numberLabel: 'Main line',
  numberE164: '+14155550132',
  missedCall: { isEnabled: true, body: 'Sorry we missed you!' },
  away: { isEnabled: false, body: '' },
};

function renderReplies(path, responses = {}) {
  return renderApp(path, {
    responses: { 'GET /auto-replies': [replies], [SAVE_ROUTE]: replies, ...responses },
  });
}

function typeReply(text) {
  fireEvent.changeText(screen.getByLabelText('Missed call reply'), text);
}

test('Settings counts the replies that are on', async () => {
  await renderReplies('/settings');

  expect(screen.getByText('1 on')).toBeOnTheScreen();
});

test('the list shows the state of each reply', async () => {
  await renderReplies('/auto-replies');

  expect(screen.getByText('Missed call · On')).toBeOnTheScreen();
  expect(screen.getByText('Away · Off')).toBeOnTheScreen();
});

test('turning a reply on fills in a suggestion that names the business', async () => {
  await renderReplies(EDITOR_PATH);
  await pressButton(/Away/, 'switch');
  await pressButton('Save auto-replies');

  expect(fakeServer.getRequests(SAVE_ROUTE)[0].body).toEqual({
    missedCall: replies.missedCall,
    away: { isEnabled: true, body: expect.stringMatching(/^Harbor Plumbing: Thanks/) },
  });
});

test('turning a reply off keeps its text', async () => {
  await renderReplies(EDITOR_PATH);
  await pressButton(/Missed call/, 'switch');
  await pressButton('Save auto-replies');

  const [{ body }] = fakeServer.getRequests(SAVE_ROUTE);
  expect(body.missedCall).toEqual({ isEnabled: false, body: 'Sorry we missed you!' });
});

test('the preview counts segments', async () => {
  await renderReplies(EDITOR_PATH);
  typeReply('a'.repeat(161));

  expect(screen.getByText('2 texts · 1,439 left')).toBeOnTheScreen();
});

test.each([
  ['blank', ' ', 'Write a text.'],
  ['too long', 'a'.repeat(1601), 'Shorten this to 1,600 characters or fewer.'],
])('a reply that is %s is refused', async (_name, text, expectedMessage) => {
  await renderReplies(EDITOR_PATH);
  typeReply(text);
  await pressButton('Save auto-replies');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(fakeServer.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('a failed save keeps the typed text', async () => {
  await renderReplies(EDITOR_PATH, { [SAVE_ROUTE]: buildNetworkFailure() });
  typeReply('Back soon');
  await pressButton('Save auto-replies');

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Missed call reply')).toHaveDisplayValue('Back soon');
});
