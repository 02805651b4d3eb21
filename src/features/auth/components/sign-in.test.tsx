import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSession } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { flushUpdates, pressButton, renderApp } from '@/test/render-app';

const EMAIL = 'maya@harbor.example';
const MAIL_DOWN_MESSAGE = 'We couldn’t send your code.';
const credentials = { token: 'new-token', session: buildSession({ member: null, business: null }) };

async function requestCode(text = EMAIL, responses = {}) {
  await renderApp('/sign-in', {
    session: null,
    responses: {
      'POST /auth/code': undefined,
      'POST /auth/verify': credentials,
      'GET /session': credentials.session,
      ...responses,
    },
  });
  fireEvent.changeText(screen.getByLabelText('Email'), text);
  await pressButton('Send code');
}

async function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
  await flushUpdates();
}

function finishCooldown() {
  act(() => jest.advanceTimersByTime(31_000));
}

test('a pasted address is cleaned before it is sent', async () => {
  await requestCode(' Maya@Harbor.example\u200b ');

  expect(fakeServer.getRequests('POST /auth/code')[0].body).toEqual({ email: EMAIL });
});

test('an incomplete address is refused', async () => {
  await requestCode('maya@harbor');

  expect(screen.getByText('Enter a valid email address')).toBeOnTheScreen();
});

test('Resend is offered when mail is down', async () => {
  await requestCode(EMAIL, { 'POST /auth/code': buildErrorResponse(503, MAIL_DOWN_MESSAGE) });
  fakeServer.on('POST /auth/code', undefined);

  await pressButton('Resend');

  expect(screen).toHavePathname('/code');
});

test('an address with a plus sign reaches verification unchanged', async () => {
  await requestCode('maya+shop@harbor.example');

  await enterCode('123456');

  expect(fakeServer.getRequests('POST /auth/verify')[0].body.email).toBe(
    'maya+shop@harbor.example',
  );
});

test.each(['123456', '123 456', '123-456', '123456 is your Deskbell code'])(
  '"%s" signs in without a tap',
  async (text) => {
    await requestCode();

    await enterCode(text);

    expect(fakeServer.getRequests('POST /auth/verify')[0].body.code).toBe('123456');
    expect(screen).toHavePathname('/onboarding');
  },
);

test('a rejected code is cleared and explained', async () => {
  await requestCode(EMAIL, {
    'POST /auth/verify': buildErrorResponse(401, 'That code has expired.'),
  });

  await enterCode('123456');

  expect(screen.getByText('That code has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a code survives a lost connection', async () => {
  await requestCode(EMAIL, { 'POST /auth/verify': buildNetworkFailure() });
  await enterCode('123456');
  fakeServer.on('POST /auth/verify', credentials);

  await pressButton('Sign in');

  expect(screen).toHavePathname('/onboarding');
});

test('a successful resend starts another cooldown', async () => {
  await requestCode();
  finishCooldown();

  await pressButton('Resend');

  expect(screen.getByText('Resend in 0:30')).toBeOnTheScreen();
});

test('a failed resend can be repeated at once', async () => {
  await requestCode();
  finishCooldown();
  fakeServer.on('POST /auth/code', buildErrorResponse(503, MAIL_DOWN_MESSAGE));

  await pressButton('Resend');

  expect(screen.getByText(MAIL_DOWN_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resend' })).toBeEnabled();
});
