import { api } from './request';
import type { Schemas, Session } from './types';

export function createBusiness(body: Schemas['NewBusinessRequest']): Promise<Session> {
  return api.post('/businesses', { body });
}

export function acceptInvitation(invitationId: string): Promise<Session> {
  return api.post('/invitations/{invitationId}/accept', { path: { invitationId } });
}

export function declineInvitation(invitationId: string): Promise<Session> {
  return api.post('/invitations/{invitationId}/decline', { path: { invitationId } });
}
