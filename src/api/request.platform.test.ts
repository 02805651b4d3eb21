import { useConnectionStore } from '@/src/stores/connection-store';
import { setSessionToken, useSessionStore } from '@/src/stores/session-store';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';

import { api } from './request';

test('sends the bearer token and resolves to the body', async () => {
  setSessionToken('token-1');
  fakeServer.on('GET /members', []);

  await expect(api.get('/members')).resolves.toEqual([]);
  expect(fakeServer.requests[0].headers.Authorization).toBe('Bearer token-1');
});

test('encodes path parameters', async () => {
  fakeServer.on('GET /calls/a%2Fb', { id: 'a/b' });

  await expect(api.get('/calls/{callId}', { path: { callId: 'a/b' } })).resolves.toEqual({
    id: 'a/b',
  });
});

test('labels a FormData body as multipart', async () => {
  fakeServer.on('POST /greetings');

  await api.post('/greetings', { body: new FormData() });

  expect(fakeServer.requests[0].headers['Content-Type']).toBe('multipart/form-data');
});

test('gives an upload a longer timeout', async () => {
  fakeServer.on('POST /greetings');

  await api.post('/greetings', { body: new FormData() });

  expect(fakeServer.requests[0].timeout).toBe(120_000);
});

test("rejects with the server's status, code and message", async () => {
  fakeServer.on('GET /members', buildErrorResponse(403, 'Owners only.', { code: 'forbidden' }));

  await expect(api.get('/members')).rejects.toMatchObject({
    status: 403,
    code: 'forbidden',
    message: 'Owners only.',
  });
});

test('reports a network failure as "No connection"', async () => {
  fakeServer.on('GET /members', buildNetworkFailure());

  await expect(api.get('/members')).rejects.toThrow('No connection');
});

test('sends nothing while offline', async () => {
  useConnectionStore.setState({ isNetworkAvailable: false });

  await expect(api.get('/members')).rejects.toThrow('No connection');
  expect(fakeServer.requests).toEqual([]);
});

test('a 401 clears the token', async () => {
  setSessionToken('token-1');
  fakeServer.on('GET /members', buildErrorResponse(401, 'Sign in again.'));

  await expect(api.get('/members')).rejects.toThrow('Sign in again.');
  expect(useSessionStore.getState().token).toBeNull();
});

test('a 401 for a previous token keeps the current token', async () => {
  setSessionToken('token-1');
  fakeServer.on('GET /members', () => {
    setSessionToken('token-2');
    return buildErrorResponse(401, 'Sign in again.');
  });

  await expect(api.get('/members')).rejects.toThrow('Sign in again.');
  expect(useSessionStore.getState().token).toBe('token-2');
});
