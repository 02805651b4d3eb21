import type { QueryClient } from '@tanstack/react-query';

import { api } from './request';
import type { Schemas } from './types';

export type ScheduledText = Schemas['ScheduledText'];
export type ScheduledTextChanges = Schemas['UpdateScheduledTextRequest'];
/** All of a conversation's scheduled texts, which every request here returns. */
export type Schedule = Schemas['ConversationSchedule'];

export function getScheduleQueryKey(conversationId: string): string[] {
  return ['scheduled-texts', conversationId];
}

/** Caches `schedule` unless a higher version is cached, and returns the one that is kept. */
export function updateCachedSchedule(queryClient: QueryClient, schedule: Schedule): Schedule {
  const queryKey = getScheduleQueryKey(schedule.conversationId);
  const cachedSchedule = queryClient.getQueryData<Schedule>(queryKey);
  if (cachedSchedule && cachedSchedule.version > schedule.version) return cachedSchedule;
  queryClient.setQueryData(queryKey, schedule);
  return schedule;
}

export function getSchedule(conversationId: string): Promise<Schedule> {
  return api.get('/conversations/{conversationId}/scheduled-texts', { path: { conversationId } });
}

export function createScheduledText(
  conversationId: string,
  body: Schemas['CreateScheduledTextRequest'],
): Promise<Schedule> {
  return api.post('/conversations/{conversationId}/scheduled-texts', {
    path: { conversationId },
    body,
  });
}

export function updateScheduledText(
  conversationId: string,
  textId: string,
  body: ScheduledTextChanges,
): Promise<Schedule> {
  return api.put('/conversations/{conversationId}/scheduled-texts/{textId}', {
    path: { conversationId, textId },
    body,
  });
}

export function deleteScheduledText(conversationId: string, textId: string): Promise<Schedule> {
  return api.delete('/conversations/{conversationId}/scheduled-texts/{textId}', {
    path: { conversationId, textId },
  });
}

export function sendScheduledText(conversationId: string, textId: string): Promise<Schedule> {
  return api.post('/conversations/{conversationId}/scheduled-texts/{textId}/send', {
    path: { conversationId, textId },
  });
}
