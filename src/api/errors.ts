import type { AxiosError } from 'axios';

import { ServiceError } from '@/src/services/errors';

export const NO_CONNECTION_MESSAGE = 'No connection';
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

export interface ApiErrorDetail {
  code: string;
  /** A sentence for the user. */
  detail: string;
  /** The field path, such as "options.0.key", or null for an error about the whole request. */
  attr: string | null;
}

/** A failed request. `message` and `code` are those of the first entry in `details`. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null,
    readonly details: [ApiErrorDetail, ...ApiErrorDetail[]],
  ) {
    super(details[0].detail);
    this.code = details[0].code;
  }
}

export function createNoConnectionError(
  code: 'no_connection' | 'timeout' = 'no_connection',
): ApiError {
  return new ApiError(null, [{ code, detail: NO_CONNECTION_MESSAGE, attr: null }]);
}

export function createApiError({
  code,
  response,
}: AxiosError<{ errors?: ApiErrorDetail[] }>): ApiError {
  if (!response)
    return createNoConnectionError(code === 'ECONNABORTED' ? 'timeout' : 'no_connection');

  // A proxy's error page has no `errors` list.
  const [firstDetail, ...otherDetails] = response.data?.errors ?? [];
  return new ApiError(response.status, [
    firstDetail ?? { code: 'unexpected_response', detail: UNEXPECTED_ERROR_MESSAGE, attr: null },
    ...otherDetails,
  ]);
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

export function isNoConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

/** Returns text for the user, never the message of a programming error. */
export function getErrorMessage(error: unknown): string {
  const hasUserMessage = error instanceof ApiError || error instanceof ServiceError;
  return hasUserMessage ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
