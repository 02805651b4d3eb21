import { api } from './request';
import type { Schemas } from './types';

export type Checklist = Schemas['Checklist'];
export type ChecklistProgress = Schemas['ChecklistProgress'];

export const CHECKLIST_QUERY_KEY = ['checklist'];

export function getChecklist(): Promise<Checklist> {
  return api.get('/checklist');
}

export function setChecklistDismissed(isDismissed: boolean): Promise<Checklist> {
  return api.put('/checklist', { body: { isDismissed } });
}
