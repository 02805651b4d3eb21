import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildConnectedLeg,
  buildEmployee,
  buildLeg,
  buildMemo,
  buildSession,
} from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton, renderApp } from '@/test/render-app';

import { setDraft } from '../lib/draft-store';
import { enqueueChange } from '../lib/queue-store';

const CONTACT = { id: 'contact-1', name: 'Dana Whitfield', company: '', phones: ['+12025550143'] };
const LIST_ROUTE = 'GET /contacts/contact-1/memos';
const CREATE_ROUTE = 'POST /memos';
const PROMPT_TEXT = 'Add a memo about that call?';

function renderContact({ memos = [], session, responses } = {}) {
  return renderApp('/contacts/contact-1', {
    session,
    responses: {
      'GET /contacts/contact-1': CONTACT,
      'GET /contacts/contact-1/history': { results: [], nextCursor: null },
      [LIST_ROUTE]: { results: memos, nextCursor: null },
      [CREATE_ROUTE]: buildNetworkFailure(),
      ...responses,
    },
  });
}

async function typeMemo(text) {
  fireEvent.changeText(screen.getByPlaceholderText(/^What should the team know/), text);
  await flushUpdates();
}

async function addMemo(text) {
  await pressButton('Add memo');
  await typeMemo(text);
  await pressButton('Save memo');
}

async function endLeg(leg) {
  await emitSocketEvent('leg.updated', { ...leg, state: 'ended', endReason: 'call_ended' });
  await act(() => jest.advanceTimersByTimeAsync(3000));
}

test('a new memo shows as pending while the server is unreachable', async () => {
  await renderContact();

  await addMemo('  Bring a ladder. ');

  expect(screen.getByText('Bring a ladder.')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test.each([
  [' ', 'Enter a memo'],
  ['🔧'.repeat(2001), 'Too long: 2,001 of 2,000 characters'],
])('invalid text %# is not sent', async (text, expectedError) => {
  await renderContact();

  await addMemo(text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(fakeServer.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('the counter counts an emoji once', async () => {
  await renderContact();
  await pressButton('Add memo');

  await typeMemo('🔧'.repeat(1900));

  expect(screen.getByText('1,900 of 2,000 characters')).toBeOnTheScreen();
});

test('closing the editor with typed text asks for confirmation', async () => {
  await renderContact();
  await pressButton('Add memo');
  await typeMemo('Bring a ladder.');

  await pressButton('Close');

  expect(screen.getByText('Discard this memo?')).toBeOnTheScreen();
});

test('an employee can edit only their own memo', async () => {
  const member = buildEmployee();
  const memos = [buildMemo(), buildMemo({ id: 'memo-2', authorId: member.id })];

  await renderContact({ memos, session: buildSession({ member }) });

  expect(screen.getAllByRole('button', { name: 'Edit memo' })).toHaveLength(1);
});

test.each([
  ['was removed', { authorId: 'member-june', authorName: 'June Okafor' }, /^June · /],
  ['no longer exists', { authorId: null, authorName: null }, /^Former teammate · /],
])('a memo names an author who %s', async (_, author, expectedCaption) => {
  await renderContact({ memos: [buildMemo(author)] });

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

test('a rejected memo shows its text and the reason', async () => {
  const failure = buildErrorResponse(404, 'This contact was deleted.');
  await renderContact({ responses: { [CREATE_ROUTE]: failure } });
  await addMemo('Owes $120.');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await pressButton('Review');

  expect(screen.getByText('Not saved. This contact was deleted.')).toBeOnTheScreen();
  expect(screen.getByText('Owes $120.')).toBeOnTheScreen();
});

test('signing out warns about unsynced memos', async () => {
  await renderApp('/settings', { responses: { [CREATE_ROUTE]: buildNetworkFailure() } });
  act(() => enqueueChange({ kind: 'create', memo: buildMemo(), partyName: CONTACT.name }));

  await pressButton('Sign out');

  expect(screen.getByText(/1 memo hasn’t synced/)).toBeOnTheScreen();
});

test('signing out warns about a memo draft', async () => {
  await renderApp('/settings');
  act(() => setDraft(CONTACT.id, { text: 'Bring a ladder.', contactName: '' }));

  await pressButton('Sign out');

  expect(screen.getByText(/1 memo hasn’t synced/)).toBeOnTheScreen();
});

test('memos that fail to load for lack of a connection are reported as offline', async () => {
  await renderContact({ responses: { [LIST_ROUTE]: buildNetworkFailure() } });

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText(/^Earlier memos load when you’re back online/)).toBeOnTheScreen();
  expect(screen.queryByText('We couldn’t load the memos.')).toBeNull();
});

test('adding a memo on Call Detail removes the prompt for that call', async () => {
  const leg = buildConnectedLeg();
  await renderApp('/calls/call-1', {
    responses: {
      'GET /calls/call-1': { ...leg.call, steps: [], recordings: [] },
      [CREATE_ROUTE]: buildNetworkFailure(),
    },
  });
  await emitSocketEvent('leg.updated', leg);
  await endLeg(leg);
  expect(screen.getByText(PROMPT_TEXT)).toBeOnTheScreen();

  await addMemo('Bring a ladder.');

  expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
});

test('the prompt follows an answered call and times out', async () => {
  const leg = buildConnectedLeg();
  await renderApp('/calls');
  await emitSocketEvent('leg.updated', leg);

  await endLeg(leg);
  expect(screen.getByText(PROMPT_TEXT)).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
});

test('a draft survives another call ringing', async () => {
  const leg = buildLeg();
  await renderContact();
  await pressButton('Add memo');
  await typeMemo('Bring a ladder.');

  await emitSocketEvent('leg.updated', leg);
  await endLeg(leg);

  expect(screen.getByDisplayValue('Bring a ladder.')).toBeOnTheScreen();
});

test('a missed call adds no prompt', async () => {
  const leg = buildLeg();
  await renderApp('/calls');
  await emitSocketEvent('leg.updated', leg);

  await endLeg(leg);

  expect(screen).toHavePathname('/calls');
  expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
});
