import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createDeferred } from '@/test/deferred';
import { buildEmployee, buildMember, buildNumber } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton, renderApp } from '@/test/render-app';

const invitation = buildEmployee({
  id: 'member-rosa',
  displayName: 'Rosa Diaz',
  email: 'rosa@harbor.example',
  extension: '803',
  status: 'offline',
  inviteState: 'pending',
});

function renderTeam(path, responses = {}) {
  return renderApp(path, {
    responses: {
      'GET /members': [buildMember(), buildEmployee(), invitation],
      'GET /members/next-extension': { extension: '804' },
      'GET /numbers': [buildNumber(), buildNumber({ id: 'number-repairs', label: 'Repairs' })],
      'GET /menus': [],
      'GET /ring-groups': [],
      ...responses,
    },
  });
}

async function sendInvitation() {
  fireEvent.changeText(screen.getByLabelText('Name'), 'June Okafor');
  fireEvent.changeText(screen.getByLabelText('Email'), 'june@harbor.example');
  await pressButton('Send invitation');
}

test('the online count leaves out invitations', async () => {
  await renderTeam('/team');

  expect(screen.getByText('2 of 2 online')).toBeOnTheScreen();
});

test.each([
  [['active', 'active', 'porting'], '2 active'],
  [['active', 'suspended'], '1 suspended'],
  [['porting'], '1 porting'],
])('numbers in the states %j are summarised as "%s"', async (states, expected) => {
  const numbers = states.map((state, index) => buildNumber({ id: `number-${index}`, state }));

  await renderTeam('/team', { 'GET /numbers': numbers });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a member checklist lists invitees last', async () => {
  await renderTeam('/ring-groups/new', { 'GET /members': [invitation, buildMember()] });

  expect(screen.getAllByRole('checkbox').at(-1)).toHaveTextContent(/Rosa Diaz/);
});

test('a member who starts a call is shown on a call', async () => {
  await renderTeam('/team');

  await emitSocketEvent('member.updated', buildEmployee({ isOnCall: true }));

  expect(screen.getByText('On a call · Main line')).toBeOnTheScreen();
});

test('an invitation is resent from the list', async () => {
  await renderTeam('/team', { 'POST /members/member-rosa/invitation': undefined });

  await pressButton('Resend invitation to Rosa Diaz');

  expect(screen.getByText('Invitation sent to rosa@harbor.example')).toBeOnTheScreen();
});

test('an invitation defaults to the next extension and every number', async () => {
  await renderTeam('/members/invite', { 'POST /members': invitation });

  await sendInvitation();

  expect(fakeServer.getRequests('POST /members')[0].body).toMatchObject({
    extension: '804',
    numberIds: ['number-main', 'number-repairs'],
  });
});

test('a refused extension is explained and the form is kept', async () => {
  const response = buildErrorResponse(400, 'Theo already has extension 804.', {
    attr: 'extension',
  });
  await renderTeam('/members/invite', { 'POST /members': response });

  await sendInvitation();

  expect(screen.getByText('Theo already has extension 804.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('June Okafor');
});

test('a failed invitation is explained', async () => {
  await renderTeam('/members/invite', {
    'POST /members': buildErrorResponse(429, 'Try again in an hour.'),
  });

  await sendInvitation();

  expect(screen.getByText('Try again in an hour.')).toBeOnTheScreen();
});

test.each([
  ['Repairs', ['number-main', 'number-repairs']],
  ['Main line', []],
])('toggling %s gives a member the numbers %j', async (label, expectedIds) => {
  await renderTeam('/members/member-theo', { 'PATCH /members/member-theo': buildEmployee() });

  await pressButton(new RegExp(label), 'checkbox');
  await pressButton('Save changes');

  const [{ body }] = fakeServer.getRequests('PATCH /members/member-theo');
  expect(body.numberIds).toEqual(expectedIds);
});

test('correcting an address sends no other field', async () => {
  await renderTeam('/members/member-rosa', { 'PATCH /members/member-rosa': invitation });

  fireEvent.changeText(screen.getByLabelText('Email'), 'rosa.diaz@harbor.example');
  await pressButton('Save changes');

  expect(fakeServer.getRequests('PATCH /members/member-rosa')[0].body).toEqual({
    email: 'rosa.diaz@harbor.example',
  });
});

test('a corrected address is confirmed when its event precedes the response', async () => {
  const corrected = { ...invitation, email: 'rosa.diaz@harbor.example' };
  const response = createDeferred();
  await renderTeam('/members/member-rosa', {
    'PATCH /members/member-rosa': () => response.promise,
  });
  fireEvent.changeText(screen.getByLabelText('Email'), corrected.email);
  await pressButton('Save changes');

  await emitSocketEvent('member.updated', corrected);
  response.resolve(corrected);
  await flushUpdates();

  expect(screen.getByText(`Invitation sent to ${corrected.email}`)).toBeOnTheScreen();
});

test('a late response to an invitation leaves the screen above it open', async () => {
  const response = createDeferred();
  await renderTeam('/members/invite', { 'POST /members': () => response.promise });
  await sendInvitation();

  act(() => router.push('/profile'));
  response.resolve(invitation);
  await flushUpdates();

  expect(screen).toHavePathname('/profile');
});

test('an invitation that was sent while covered closes once it is uncovered', async () => {
  const response = createDeferred();
  await renderTeam('/team', { 'POST /members': () => response.promise });
  act(() => router.push('/members/invite'));
  await flushUpdates();
  await sendInvitation();
  act(() => router.push('/profile'));
  response.resolve(invitation);
  await flushUpdates();

  act(() => router.back());
  await flushUpdates();

  expect(screen).toHavePathname('/team');
});

test('an unknown member is explained', async () => {
  await renderTeam('/members/unknown');

  expect(screen.getByText('Not on your team')).toBeOnTheScreen();
});
