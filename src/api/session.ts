import { api } from './request';
import type { Session } from './types';

export const SESSION_QUERY_KEY = ['session'];

export function getSession(): Promise<Session> {
  return api.get('/session');
}

export function revokeSession(): Promise<void> {
  return api.post('/auth/sign-out');
}

export function setPushToken(pushToken: string | null): Promise<void> {
  return api.put('/session/push-token', { body: { pushToken } });
}
