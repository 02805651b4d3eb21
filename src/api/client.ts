import { create, isAxiosError } from 'axios';

import { useConnectionStore } from '@/src/stores/connection-store';
import { setSessionToken, signOutRemovedMember, useSessionStore } from '@/src/stores/session-store';

import { createApiError, createNoConnectionError } from './errors';

export const API_URL = process.env.EXPO_PUBLIC_API_URL;

/** Exceeds the server's 10 s provider timeout, so that its 504 and reason reach the user. */
const REQUEST_TIMEOUT_MS = 20_000;

function getAuthorizationHeader(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

export const httpClient = create({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

httpClient.interceptors.request.use((config) => {
  if (!useConnectionStore.getState().isNetworkAvailable) throw createNoConnectionError();
  config.headers.Authorization ??= getAuthorizationHeader();
  return config;
});

httpClient.interceptors.response.use(undefined, (error: unknown) => {
  if (!isAxiosError(error)) throw error;
  const apiError = createApiError(error);

  // A late 401 for a previous token must not end the current session.
  const sentHeader = error.config?.headers.Authorization;
  if (error.response?.status === 401 && sentHeader && sentHeader === getAuthorizationHeader()) {
    if (apiError.code === 'member_removed') signOutRemovedMember();
    else setSessionToken(null);
  }
  throw apiError;
});
