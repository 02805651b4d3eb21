import type { ReactElement } from 'react';

import type { Message, TimelineEntry } from '@/src/api/timeline';
import { ActionSheet } from '@/src/shared/feedback/ActionSheet';
import { useCopyText } from '@/src/shared/hooks/useCopyText';
import { useNow } from '@/src/shared/hooks/useNow';
import { useCurrentMember } from '@/src/shared/hooks/useSession';
import { formatDayAndTime } from '@/src/shared/lib/date-time';
import { FactRow } from '@/src/shared/ui/FactRow';
import { ListGroup } from '@/src/shared/ui/ListGroup';

import { describeActor } from '../lib/actor-name';
import { describeMessageState } from '../lib/message-status';
import { listLinkActions, type TimelineActions } from '../lib/timeline-actions';

interface MessageSheetProps {
  entry: TimelineEntry;
  message: Message;
  customerName: string;
  lineLabel: string;
  actions: TimelineActions;
  visible: boolean;
  onClose: () => void;
}

export function MessageSheet({
  entry,
  message,
  customerName,
  lineLabel,
  actions,
  ...sheetProps
}: MessageSheetProps): ReactElement {
  const now = useNow();
  const copyText = useCopyText('Text');
  const memberId = useCurrentMember().id;
  const isInbound = message.direction === 'in';

  return (
    <ActionSheet
      {...sheetProps}
      title="Message details"
      actions={[
        {
          label: 'Copy text',
          icon: 'content-copy',
          isHidden: message.body === '',
          onPress: () => copyText(message.body),
        },
        ...listLinkActions(message.body, actions),
      ]}
    >
      <ListGroup>
        <FactRow label="From" value={isInbound ? customerName : describeActor(entry, memberId)} />
        <FactRow label="Line" value={lineLabel} />
        <FactRow label="Time" value={formatDayAndTime(entry.occurredAt, now)} />
        <FactRow label="Status" value={describeMessageState(message)} />
      </ListGroup>
    </ActionSheet>
  );
}
