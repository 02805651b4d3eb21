import { screen } from '@testing-library/react-native';

import { buildCallSettings, buildEmployee, buildSession } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { pressButton, renderApp } from '@/test/render-app';

const UPDATE_ROUTE = 'PATCH /business';
const greeting = { id: 'greeting-1', name: 'Voicemail greeting', audioUrl: 'url', durationSec: 9 };

function renderSettings(path, overrides = {}) {
  return renderApp(path, {
    responses: {
      'GET /business': buildCallSettings(overrides),
      [UPDATE_ROUTE]: ({ body }) => buildCallSettings(body),
    },
  });
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

test('the spam switch counts this month’s blocked calls', async () => {
  await renderSettings('/settings', { blockedCallCount: 12 });

  expect(screen.getByText('12 blocked this month')).toBeOnTheScreen();
});

test('a refused change restores the switch and says why', async () => {
  await renderSettings('/settings');
  fakeServer.on(UPDATE_ROUTE, buildErrorResponse(403, 'Only the owner can do this.'));

  await pressButton(/Block spam calls/, 'switch');

  expect(getSwitch(/Block spam calls/)).toBeChecked();
  expect(screen.getByText('Only the owner can do this.')).toBeOnTheScreen();
});

test.each([
  ['Turn off', [{ announceRecording: false }]],
  ['Keep it on', []],
])('answering %s to the consent warning sends %j', async (label, expectedBodies) => {
  await renderSettings('/settings');

  await pressButton(/Announce recording/, 'switch');
  expect(screen.getByText(/Some states require everyone’s consent/)).toBeOnTheScreen();
  await pressButton(label);

  expect(fakeServer.getRequests(UPDATE_ROUTE).map(({ body }) => body)).toEqual(expectedBodies);
});

test('an employee gets the blocked numbers and no business switch', async () => {
  await renderApp('/settings', { session: buildSession({ member: buildEmployee() }) });

  expect(screen.getByText('Blocked numbers')).toBeOnTheScreen();
  expect(screen.queryByText('Block spam calls')).toBeNull();
});

test('a failed return to the standard greeting can be retried', async () => {
  await renderSettings('/voicemail-greeting', { voicemailGreeting: greeting });
  fakeServer.on(UPDATE_ROUTE, buildNetworkFailure());
  await pressButton('Use the standard greeting');
  await pressButton('Use standard');
  fakeServer.on(UPDATE_ROUTE, buildCallSettings());

  await pressButton('Try again');

  expect(fakeServer.getRequests(UPDATE_ROUTE)[1].body).toEqual({ voicemailGreetingId: null });
  expect(screen.getByText('Callers hear the standard greeting')).toBeOnTheScreen();
});
