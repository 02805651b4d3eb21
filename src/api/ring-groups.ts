import { api } from './request';
import type { Schemas } from './types';

export type RingGroup = Schemas['RingGroup'];
export type RingGroupInput = Schemas['RingGroupInputRequest'];

export const RING_GROUPS_QUERY_KEY = ['ring-groups'];

export function listRingGroups(): Promise<RingGroup[]> {
  return api.get('/ring-groups');
}

export function createRingGroup(body: RingGroupInput): Promise<RingGroup> {
  return api.post('/ring-groups', { body });
}

export function updateRingGroup(id: string, body: RingGroupInput): Promise<RingGroup> {
  return api.put('/ring-groups/{id}', { path: { id }, body });
}

export function deleteRingGroup(id: string): Promise<void> {
  return api.delete('/ring-groups/{id}', { path: { id } });
}
