import { api } from './request';
import type { Schemas } from './types';

export type Greeting = Schemas['Greeting'];

/** `body` has the fields `name` and `audio`. */
export function createGreeting(body: FormData): Promise<Greeting> {
  return api.post('/greetings', { body });
}
