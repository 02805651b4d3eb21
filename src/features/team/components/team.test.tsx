import { fireEvent, screen } from '@testing-library/react-native';

import { buildEmployee, buildMember, buildNumber } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { pressButton, renderApp } from '@/test/render-app';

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

test('a number is assigned to a member', async () => {
  await renderTeam('/members/member-theo', { 'PATCH /members/member-theo': buildEmployee() });

  await pressButton(/Repairs/, 'checkbox');
  await pressButton('Save changes');

  const [{ body }] = fakeServer.getRequests('PATCH /members/member-theo');
  expect(body.numberIds).toEqual(['number-main', 'number-repairs']);
});

test('correcting an address leaves the numbers alone', async () => {
  await renderTeam('/members/member-rosa', { 'PATCH /members/member-rosa': invitation });

  fireEvent.changeText(screen.getByLabelText('Email'), 'rosa.diaz@harbor.example');
  await pressButton('Save changes');

  expect(fakeServer.getRequests('PATCH /members/member-rosa')[0].body).toEqual({
    displayName: 'Rosa Diaz',
    email: 'rosa.diaz@harbor.example',
    extension: '803',
  });
});

test('an unknown member is explained', async () => {
  await renderTeam('/members/unknown');

  expect(screen.getByText('Not on your team')).toBeOnTheScreen();
});
