import { AxiosError } from 'axios';

import { createApiError } from './errors';
import { createQueryClient } from './query-client';

test.each([
  ['a network failure', 'ERR_NETWORK', undefined, true],
  ['a 503', undefined, { status: 503 }, true],
  ['a client timeout', 'ECONNABORTED', undefined, false],
  ['a 504', undefined, { status: 504 }, false],
  ['a 404', undefined, { status: 404 }, false],
])('retries only transient errors: %s', (_, code, response, expected) => {
  const { retry } = createQueryClient().getDefaultOptions().queries;
  const error = createApiError(new AxiosError('Failed', code, undefined, undefined, response));

  expect(retry(0, error)).toBe(expected);
});
