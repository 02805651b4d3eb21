import { httpClient } from './client';
import { api } from './request';
import type { Session } from './types';

export const SESSION_QUERY_KEY = ['session'];

export function getSession(): Promise<Session> {
  return api.get('/session');
}

export function revokeSession(): Promise<void> {
  return api.post('/auth/sign-out');
}

/** Revokes the `token` of a session that has already ended on this device. */
export async function revokeToken(token: string): Promise<void> {
  await httpClient.post('/auth/sign-out', null, { headers: { Authorization: `Bearer ${token}` } });
}

export function setPushToken(pushToken: string | null): Promise<void> {
  return api.put('/session/push-token', { body: { pushToken } });
}
