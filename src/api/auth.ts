import { api } from './request';
import type { Schemas } from './types';

export function sendCode(email: string): Promise<void> {
  return api.post('/auth/code', { body: { email } });
}

export function verifyCode(email: string, code: string): Promise<Schemas['SignIn']> {
  return api.post('/auth/verify', { body: { email, code } });
}
