import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createDeferred } from '@/test/deferred';
import { buildEmployee, buildMember } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { flushUpdates, pressButton, renderApp } from '@/test/render-app';

const PREVIEW_ROUTE = 'GET /members/member-theo/removal';
const REMOVAL_ROUTE = 'DELETE /members/member-theo';

const preview = {
  routes: ['Key 2 in Main menu'],
  emptiedGroupNames: ['Sales'],
  conversationCount: 2,
  scheduledTextCount: 1,
};

function renderMember(member, responses = {}) {
  return renderApp(`/members/${member.id}`, {
    responses: {
      'GET /members': [buildMember(), buildEmployee(member)],
      [PREVIEW_ROUTE]: preview,
      [REMOVAL_ROUTE]: undefined,
      ...responses,
    },
  });
}

async function openRemovalSheet(responses = {}, member = buildEmployee()) {
  await renderMember(member, responses);
  await pressButton('Remove from team');
}

test.each([
  'Key 2 in Main menu',
  'Sales will be empty',
  '2 conversations',
  '1 scheduled text',
  'They’re on a call now',
])('the confirmation lists "%s"', async (text) => {
  await openRemovalSheet({}, buildEmployee({ isOnCall: true }));

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('an employee is removed after the confirmation', async () => {
  await openRemovalSheet();
  expect(fakeServer.getRequests(REMOVAL_ROUTE)).toHaveLength(0);

  await pressButton('Yes, remove');

  expect(screen.getByText('Theo Brooks was removed')).toBeOnTheScreen();
});

test('a removal cannot be confirmed before its effects have loaded', async () => {
  await openRemovalSheet({ [PREVIEW_ROUTE]: buildErrorResponse(500, 'Server error') });

  expect(screen.getByRole('button', { name: 'Yes, remove' })).toBeDisabled();
});

test('a failed removal is explained in the sheet', async () => {
  await openRemovalSheet({ [REMOVAL_ROUTE]: buildNetworkFailure() });

  await pressButton('Yes, remove');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('an employee whom another phone has removed counts as removed', async () => {
  await openRemovalSheet({ [REMOVAL_ROUTE]: buildErrorResponse(404, 'Not found.') });

  await pressButton('Yes, remove');

  expect(screen.getByText('Theo Brooks was removed')).toBeOnTheScreen();
});

test('a removal that finishes after the user left keeps their screen open', async () => {
  const response = createDeferred();
  await openRemovalSheet({ [REMOVAL_ROUTE]: () => response.promise });
  await pressButton('Yes, remove');

  act(() => router.back());
  act(() => router.push('/profile'));
  response.resolve();
  await flushUpdates();

  expect(screen).toHavePathname('/profile');
  expect(screen.getByText('Theo Brooks was removed')).toBeOnTheScreen();
});

test('the owner has no remove button', async () => {
  await renderMember(buildMember(), { 'GET /members': [buildMember()] });

  expect(screen.getByText('Save changes')).toBeOnTheScreen();
  expect(screen.queryByText('Remove from team')).toBeNull();
});

test('an invitation is cancelled after a confirmation that lists its routes', async () => {
  const cancellationRoute = 'DELETE /members/member-theo/invitation';
  await renderMember(buildEmployee({ inviteState: 'pending' }), { [cancellationRoute]: undefined });

  await pressButton('Cancel invitation');
  expect(screen.getByText('Key 2 in Main menu')).toBeOnTheScreen();
  await pressButton('Yes, cancel it');

  expect(fakeServer.getRequests(cancellationRoute)).toHaveLength(1);
});
