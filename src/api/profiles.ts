import type { QueryClient } from '@tanstack/react-query';

import { api } from './request';
import { SESSION_QUERY_KEY } from './session';
import type { Business, Member, Schemas, Session } from './types';

export function updateOwnProfile(body: Schemas['OwnProfileRequest']): Promise<Member> {
  return api.put('/session/profile', { body });
}

export function updateBusinessProfile(
  body: Schemas['PatchedBusinessProfileRequest'],
): Promise<Business> {
  return api.patch('/business/profile', { body });
}

/** Applies `changes` to the business in the cached session. */
export function updateCachedBusiness(queryClient: QueryClient, changes: Partial<Business>): void {
  queryClient.setQueryData<Session>(SESSION_QUERY_KEY, (session) =>
    session?.business ? { ...session, business: { ...session.business, ...changes } } : undefined,
  );
}
