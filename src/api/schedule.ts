import { api } from './request';
import type { Schemas } from './types';

export type ScheduleRow = Schemas['ScheduleRow'];
export type ScheduleRowInput = Schemas['ScheduleRowRequest'];

export const SCHEDULE_QUERY_KEY = ['schedule'];

export async function listScheduleRows(): Promise<ScheduleRow[]> {
  const { rows } = await api.get('/session/schedule');
  return rows;
}

export function replaceSchedule(rows: ScheduleRowInput[]): Promise<Schemas['SavedSchedule']> {
  return api.put('/session/schedule', { body: { rows } });
}
