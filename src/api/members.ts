import type { QueryClient } from '@tanstack/react-query';

import { api } from './request';
import { SESSION_QUERY_KEY } from './session';
import type { Member, Schemas, Session } from './types';

export type MemberName = Schemas['RemovedMember'];
export type RemovalPreview = Schemas['RemovalPreview'];

export const MEMBERS_QUERY_KEY = ['members'];
export const REMOVED_MEMBERS_QUERY_KEY = [...MEMBERS_QUERY_KEY, 'removed'];

export function listMembers(): Promise<Member[]> {
  return api.get('/members');
}

export function listRemovedMembers(): Promise<MemberName[]> {
  return api.get('/members/removed');
}

export function getNextExtension(): Promise<Schemas['NextExtension']> {
  return api.get('/members/next-extension');
}

export function inviteMember(body: Schemas['MemberInputRequest']): Promise<Member> {
  return api.post('/members', { body });
}

export function updateMember(
  memberId: string,
  body: Schemas['PatchedMemberChangesRequest'],
): Promise<Member> {
  return api.patch('/members/{memberId}', { path: { memberId }, body });
}

export function getRemovalPreview(memberId: string): Promise<RemovalPreview> {
  return api.get('/members/{memberId}/removal', { path: { memberId } });
}

export function removeMember(memberId: string): Promise<void> {
  return api.delete('/members/{memberId}', { path: { memberId } });
}

export function resendInvitation(memberId: string): Promise<void> {
  return api.post('/members/{memberId}/invitation', { path: { memberId } });
}

export function cancelInvitation(memberId: string): Promise<void> {
  return api.delete('/members/{memberId}/invitation', { path: { memberId } });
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
