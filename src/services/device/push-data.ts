import type { Notification } from 'expo-notifications';

import type { CallPushData, ConversationPushData, PushData } from '../types';

const CALL_PUSH_TYPES: CallPushData['type'][] = ['call.incoming', 'call.missed', 'call.voicemail'];
const CONVERSATION_PUSH_TYPES: ConversationPushData['type'][] = [
  'message.received',
  'conversation.assigned',
  'note.mentioned',
  'scheduled-text.needs-review',
];

export function parsePushData(notification: Notification): PushData | null {
  const { data } = notification.request.content;
  const conversationType = CONVERSATION_PUSH_TYPES.find((candidate) => candidate === data?.type);
  if (conversationType && typeof data?.conversationId === 'string') {
    return { type: conversationType, conversationId: data.conversationId };
  }
  if (data?.type === 'port.status' && typeof data.portId === 'string') {
    return { type: data.type, portId: data.portId };
  }
  const type = CALL_PUSH_TYPES.find((candidate) => candidate === data?.type);
  return type && typeof data?.callId === 'string' ? { type, callId: data.callId } : null;
}

export type SubjectKey = 'callId' | 'conversationId';

/**
 * Returns the id of the call or conversation that a presented notification is about. One that
 * Android presented in the background has no data, but its identifier holds the server's tag, as in
 * `expo-notifications://foreign_notifications?tag=callId.<id>&id=0`.
 */
export function getSubjectId({ request }: Notification, key: SubjectKey): string | undefined {
  const subjectId = request.content.data?.[key];
  if (typeof subjectId === 'string') return subjectId;
  return new RegExp(`[?&]tag=${key}\\.([^&]+)`).exec(request.identifier)?.[1];
}
