import { fireEvent, screen } from '@testing-library/react-native';

import { buildEmployee, buildSession } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { pressButton, renderApp } from '@/test/render-app';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/Chicago' }] }));

const newUserSession = buildSession({ member: null, business: null });
const invitedSession = {
  ...newUserSession,
  invitations: [
    { id: 'invitation-1', businessName: 'Harbor Plumbing', displayName: 'Theo', extension: '802' },
  ],
};

function respondWithSession(session) {
  return () => {
    fakeServer.on('GET /session', session);
    return session;
  };
}

async function fillBusinessForm() {
  await renderApp('/onboarding', {
    session: newUserSession,
    responses: { 'POST /businesses': respondWithSession(buildSession()) },
  });
  fireEvent.changeText(screen.getByLabelText('Your name'), ' Maya Chen ');
  await pressButton('Continue');
  fireEvent.changeText(screen.getByLabelText('Business name'), 'Harbor Plumbing');
}

test('the first step requires a name', async () => {
  await renderApp('/onboarding', { session: newUserSession });

  await pressButton('Continue');

  expect(screen.getByText('Enter your name')).toBeOnTheScreen();
});

test('a business is created in the phone’s time zone, then asked for a number', async () => {
  await fillBusinessForm();

  await pressButton('Create business');

  expect(fakeServer.getRequests('POST /businesses')[0].body).toEqual({
    ownerName: 'Maya Chen',
    name: 'Harbor Plumbing',
    timeZone: 'America/Chicago',
  });
  expect(screen).toHavePathname('/numbers/start');
});

test('skipping the number step opens Calls', async () => {
  await fillBusinessForm();
  await pressButton('Create business');

  await pressButton('I’ll do this later');

  expect(screen).toHavePathname('/calls');
});

test('a time zone is chosen by city', async () => {
  await fillBusinessForm();
  await pressButton(/Time zone/);
  fireEvent.changeText(screen.getByLabelText('Search by city or country'), 'seattle');

  await pressButton(/Pacific Time/, 'radio');

  expect(screen.getByText('Pacific Time (Los Angeles)')).toBeOnTheScreen();
});

test('going back keeps what was typed', async () => {
  await fillBusinessForm();

  await pressButton('Back');
  await pressButton('Continue');

  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Harbor Plumbing');
});

test('an invitation sent after sign-in can be found', async () => {
  await renderApp('/onboarding', { session: newUserSession });
  fakeServer.on('GET /session', invitedSession);

  await pressButton('Check for an invitation');

  expect(screen.getByText('Harbor Plumbing')).toBeOnTheScreen();
});

test('joining takes one tap', async () => {
  const response = respondWithSession(buildSession({ member: buildEmployee() }));
  await renderApp('/onboarding', {
    session: invitedSession,
    responses: { 'POST /invitations/invitation-1/accept': response },
  });

  await pressButton('Join');

  expect(screen).toHavePathname('/calls');
});

test('a cancelled invitation leads to creating a business', async () => {
  const response = buildErrorResponse(404, 'This invitation is no longer open.');
  await renderApp('/onboarding', {
    session: invitedSession,
    responses: { 'POST /invitations/invitation-1/accept': response },
  });
  fakeServer.on('GET /session', newUserSession);

  await pressButton('Join');

  expect(screen.getByText('This invitation is no longer open.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toBeOnTheScreen();
});
