import { randomUUID } from 'node:crypto';

import { E2E_API_URL } from '../../scripts/lib/e2e-config';

export interface Account {
  email: string;
  token: string;
}

interface RequestOptions {
  token?: string;
  /** Sent as multipart when it is FormData, otherwise as JSON. */
  body?: object;
}

/** Sends a request to the test stack and returns its JSON. Rejects on an error status. */
export async function callApi<Result = void>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  { token, body }: RequestOptions = {},
): Promise<Result> {
  const isMultipart = body instanceof FormData;
  const response = await fetch(`${E2E_API_URL}${path}`, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(!isMultipart && { 'Content-Type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}

export function createEmail(name = 'owner'): string {
  return `${name}.${randomUUID().slice(0, 8)}@mail.example`;
}

/** Returns the newest sign-in code that was sent to `email`. */
export async function getSignInCode(email: string): Promise<string> {
  const query = new URLSearchParams({ email });
  const [newest] = await callApi<{ code: string }[]>('GET', `/dev/sign-in-codes?${query}`);
  if (!newest) throw new Error(`No sign-in code was sent to ${email}.`);
  return newest.code;
}

/** Signs in with an e-mailed code, which creates the user when `email` is new. */
export async function signUp(email = createEmail()): Promise<Account> {
  await callApi('POST', '/auth/code', { body: { email } });
  const body = { email, code: await getSignInCode(email) };
  const { token } = await callApi<{ token: string }>('POST', '/auth/verify', { body });
  return { email, token };
}

/** Signs in as the demo business's first member with `role`. Every test shares that business. */
export async function signInDemoMember(role: 'owner' | 'employee'): Promise<Account> {
  const logins = await callApi<{ email: string; role: string }[]>('GET', '/dev/logins');
  const email = logins.find((login) => login.role === role)?.email;
  if (!email) throw new Error(`The demo data has no login with role "${role}".`);
  const { token } = await callApi<{ token: string }>('POST', '/dev/logins', { body: { email } });
  return { email, token };
}
