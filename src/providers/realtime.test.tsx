import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';
import { buildMember } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { emitSocketEvent, getSocket, io } from '@/test/fake-socket';
import { flushUpdates, renderApp } from '@/test/render-app';

async function refuseConnection() {
  getSocket().active = false;
  await emitSocketEvent('connect_error', new Error('unauthorized'));
}

test('authenticates the socket with the session token', async () => {
  await renderApp('/contacts');

  expect(io.mock.lastCall[1].auth).toEqual({ token: 'test-token' });
});

test('shows "No connection" only from a failed attempt until the next connection', async () => {
  await renderApp('/contacts');
  expect(screen.queryByText('No connection')).toBeNull();

  await emitSocketEvent('connect_error', new Error('websocket error'));
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  await emitSocketEvent('connect');
  expect(screen.queryByText('No connection')).toBeNull();
});

test.each([
  ['connect', undefined, 2],
  ['resync', {}, 2],
  ['resource.changed', { resource: 'menus' }, 1],
])('after %s %j the session request count is %i', async (name, payload, expectedCount) => {
  await renderApp('/contacts');

  await emitSocketEvent(name, payload);

  expect(fakeServer.getRequests('GET /session')).toHaveLength(expectedCount);
});

test.each(['calls', 'contacts'])('a launch requests the snapshot of %s once', async (name) => {
  await renderApp('/contacts');

  await emitSocketEvent('connect');

  expect(fakeServer.getRequests(`GET /${name}/snapshot`)).toHaveLength(1);
});

test('resource.changed restarts a first request that is still in flight', async () => {
  function NumbersProbe() {
    useNumbers();
    return null;
  }
  await renderApp('/contacts', {
    routes: { '(app)/(tabs)/contacts': NumbersProbe },
    responses: { 'GET /numbers': () => new Promise(() => {}) },
  });

  await emitSocketEvent('resource.changed', { resource: 'numbers' });

  expect(fakeServer.getRequests('GET /numbers')).toHaveLength(2);
});

test("member.updated changes the signed-in member's status", async () => {
  await renderApp('/contacts');

  await emitSocketEvent('member.updated', buildMember({ status: 'offline' }));

  expect(screen.getByRole('switch', { name: 'Online' })).not.toBeChecked();
});

test('reconnects after the server closes the connection', async () => {
  await renderApp('/contacts');

  await emitSocketEvent('disconnect', 'io server disconnect');

  expect(getSocket().connect).toHaveBeenCalledTimes(2);
});

test('reconnects when the app returns to the foreground', async () => {
  await renderApp('/contacts');

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await flushUpdates();

  expect(getSocket().connect).toHaveBeenCalledTimes(2);
});

test('retries a refused connection while the token is valid', async () => {
  await renderApp('/contacts');

  await refuseConnection();
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(getSocket().connect).toHaveBeenCalledTimes(2);
});

test('signs out when the connection is refused for a revoked token', async () => {
  await renderApp('/contacts');
  fakeServer.on('GET /session', buildErrorResponse(401, 'Revoked.'));

  await refuseConnection();

  expect(screen).toHavePathname('/sign-in');
});

test("useSocketEvent receives the event's payload", async () => {
  const handler = jest.fn();
  function EventProbe() {
    useSocketEvent('member.updated', handler);
    return null;
  }
  await renderApp('/contacts', { routes: { '(app)/(tabs)/contacts': EventProbe } });

  await emitSocketEvent('member.updated', buildMember());

  expect(handler).toHaveBeenCalledWith(buildMember());
});
