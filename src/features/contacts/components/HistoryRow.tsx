import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { HistoryItem } from '@/src/api/contacts';
import type { Call, Schemas } from '@/src/api/types';
import {
  describeDirection,
  getDirectionIcon,
  summarizeCall,
} from '@/src/features/calls/lib/call-summary';
import { describeContent } from '@/src/features/inbox/lib/preview';
import { formatTime } from '@/src/shared/lib/date-time';
import { getFirstName } from '@/src/shared/lib/names';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow, type ListRowProps } from '@/src/shared/ui/ListRow';

function buildCallProps(call: Call): ListRowProps {
  const props = {
    subtitle: summarizeCall(call),
    onPress: () => router.push(`/calls/${call.id}`),
  };
  if (call.state === 'voicemail') {
    return { ...props, title: 'Voicemail', leading: <IconTile icon="voicemail" tone="warning" /> };
  }
  const isMissed = call.state === 'missed';
  return {
    ...props,
    title: `${isMissed ? 'Missed' : describeDirection(call)} call`,
    leading: <IconTile icon={getDirectionIcon(call)} tone={isMissed ? 'error' : 'primary'} />,
  };
}

function buildTextProps(text: Schemas['HistoryText'], entryId: string): ListRowProps {
  const isFailed = text.state === 'failed';
  const sender = text.memberName ? getFirstName(text.memberName) : 'Sent';
  const origin = text.direction === 'in' ? 'Received' : sender;
  return {
    title: describeContent(text.body, text.attachmentCount, text.direction),
    subtitle: `${text.numberLabel} · ${isFailed ? 'Not delivered' : origin}`,
    leading: (
      <IconTile
        icon={text.direction === 'in' ? 'message-text-outline' : 'message-arrow-right-outline'}
        tone={isFailed ? 'error' : 'neutral'}
      />
    ),
    onPress: () =>
      router.push({
        pathname: '/conversations/[id]',
        params: { id: text.conversationId, entryId },
      }),
  };
}

export function HistoryRow({ item }: { item: HistoryItem }): ReactElement | null {
  const props = item.call
    ? buildCallProps(item.call)
    : item.text && buildTextProps(item.text, item.id);
  return props && <ListRow {...props} numberOfLines={1} value={formatTime(item.occurredAt)} />;
}
