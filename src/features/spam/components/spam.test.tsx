import { fireEvent, screen } from '@testing-library/react-native';

import { buildCallSettings, buildEmployee, buildMember, buildSession } from '@/test/factories';
import { buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { pressButton, renderApp } from '@/test/render-app';
import { renderConversation } from '@/test/render-conversation';
import { buildPage, dana, getDanaRow, renderInbox } from '@/test/render-inbox';

const MARK_ROUTE = 'POST /blocked-numbers';
const UNBLOCK_ROUTE = 'POST /blocked-numbers/unblock';
const FIELD_LABEL = 'Phone number or short code';
const reportedNumber = {
  id: 'rule-1',
  remote: '+12025550143',
  contact: null,
  reason: 'reported',
  reportCount: 5,
  markedByName: null,
};
const writeResponses = { [MARK_ROUTE]: undefined, [UNBLOCK_ROUTE]: undefined };

function listSentRemotes(route) {
  return fakeServer.getRequests(route).map(({ body }) => body.remotes);
}

function renderList(numbers, responses = {}) {
  return renderApp('/blocked-numbers', {
    responses: { 'GET /blocked-numbers': buildPage(numbers), ...writeResponses, ...responses },
  });
}

async function submitNumber(text) {
  await pressButton('Block a number');
  fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), text);
  await pressButton('Block number');
}

test('each blocked number shows its reason', async () => {
  const markedNumber = { id: 'rule-2', remote: '72975', reason: 'marked', markedByName: 'Theo' };

  await renderList([reportedNumber, { ...reportedNumber, ...markedNumber }]);

  expect(screen.getByText('Reported as spam 5 times')).toBeOnTheScreen();
  expect(screen.getByText('Marked as spam by Theo')).toBeOnTheScreen();
});

test('an unblocked number leaves the list', async () => {
  await renderList([reportedNumber]);
  fakeServer.on('GET /blocked-numbers', buildPage([]));

  await pressButton('Unblock (202) 555-0143');
  await pressButton('Yes, unblock');

  expect(listSentRemotes(UNBLOCK_ROUTE)).toEqual([[reportedNumber.remote]]);
  expect(screen.getByText('No blocked numbers')).toBeOnTheScreen();
});

test.each([
  ['the owner', buildMember(), /until you turn it on/],
  ['an employee', buildEmployee(), /until the owner turns it on/],
])('while blocking is off, the list tells %s who can turn it on', async (_, member, expected) => {
  await renderApp('/blocked-numbers', {
    session: buildSession({ member }),
    responses: {
      'GET /blocked-numbers': buildPage([reportedNumber]),
      'GET /business': buildCallSettings({ spamBlocking: false }),
    },
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['(202) 555-0143', '+12025550143'],
  [' 72975 ', '72975'],
])('typing %j blocks %s', async (text, expectedRemote) => {
  await renderList([]);

  await submitNumber(text);

  expect(listSentRemotes(MARK_ROUTE)).toEqual([[expectedRemote]]);
});

test('an incomplete number is refused beside its field', async () => {
  await renderList([]);

  await submitNumber('555');

  expect(screen.getByText('Enter a valid phone number')).toBeOnTheScreen();
  expect(listSentRemotes(MARK_ROUTE)).toEqual([]);
});

test('a failed block keeps the typed number', async () => {
  await renderList([], { [MARK_ROUTE]: buildNetworkFailure() });

  await submitNumber('72975');

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('72975');
});

test('marking a contact sends all of its numbers', async () => {
  const phones = ['+12025550143', '+12025550144'];
  await renderApp('/contacts/contact-1', {
    responses: {
      'GET /contacts/contact-1': { ...dana.contact, phones },
      'GET /contacts/contact-1/history': buildPage([]),
      ...writeResponses,
    },
  });

  await pressButton('Mark spam');
  await pressButton('Yes, mark spam');

  expect(listSentRemotes(MARK_ROUTE)).toEqual([phones]);
});

test('the banner of a spam conversation unblocks its sender', async () => {
  const conversation = { isSpam: true, remote: 'PRIZES' };
  await renderConversation({ conversation, responses: writeResponses });

  await pressButton('Unblock');
  await pressButton('Yes, unblock');

  expect(listSentRemotes(UNBLOCK_ROUTE)).toEqual([['PRIZES']]);
});

test('a conversation that becomes spam leaves Open', async () => {
  await renderInbox([dana]);

  await emitSocketEvent('conversation.updated', { ...dana, isSpam: true, version: 9 });

  expect(screen.getByText('No open conversations')).toBeOnTheScreen();
});

test('a conversation that becomes spam joins Spam', async () => {
  await renderInbox([]);
  await pressButton('Spam', 'radio');

  await emitSocketEvent('conversation.updated', { ...dana, isSpam: true, version: 9 });

  expect(getDanaRow()).toBeOnTheScreen();
});
