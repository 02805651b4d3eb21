import type { QueryClient } from '@tanstack/react-query';

import { api } from './request';
import { SESSION_QUERY_KEY } from './session';
import type { Member, Session } from './types';

export const MEMBERS_QUERY_KEY = ['members'];

export function listMembers(): Promise<Member[]> {
  return api.get('/members');
}

export function setOwnStatus(status: Member['status']): Promise<Member> {
  return api.put('/session/status', { body: { status } });
}

/** Replaces `member` in the cached team list and, if it is the signed-in member, the session. */
export function updateCachedMember(queryClient: QueryClient, member: Member): void {
  queryClient.setQueryData<Member[]>(MEMBERS_QUERY_KEY, (members) =>
    members?.map((cached) => (cached.id === member.id ? member : cached)),
  );
  queryClient.setQueryData<Session>(SESSION_QUERY_KEY, (session) =>
    session?.member?.id === member.id ? { ...session, member } : undefined,
  );
}
