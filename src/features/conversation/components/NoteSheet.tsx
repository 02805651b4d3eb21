import type { ReactElement } from 'react';

import type { TeamNote, TimelineEntry } from '@/src/api/timeline';
import { ActionSheet } from '@/src/shared/feedback/ActionSheet';
import { useCopyText } from '@/src/shared/hooks/useCopyText';
import { useNow } from '@/src/shared/hooks/useNow';
import { useCurrentMember, useIsOwner } from '@/src/shared/hooks/useSession';
import { formatDayAndTime } from '@/src/shared/lib/date-time';

import { describeActor } from '../lib/actor-name';
import { useOutboxItem } from '../lib/outbox-store';
import { listLinkActions, type TimelineActions } from '../lib/timeline-actions';

interface NoteSheetProps {
  entry: TimelineEntry;
  note: TeamNote;
  actions: TimelineActions;
  visible: boolean;
  onClose: () => void;
}

export function NoteSheet({ entry, note, actions, ...sheetProps }: NoteSheetProps): ReactElement {
  const now = useNow();
  const copyText = useCopyText('Note');
  const memberId = useCurrentMember().id;
  const canDelete = useIsOwner() || entry.actorId === memberId;
  // A request in flight would restore the deleted note.
  const isSaving = useOutboxItem(entry.id)?.failure === null;
  return (
    <ActionSheet
      {...sheetProps}
      title="Team note"
      subtitle={`${describeActor(entry, memberId)} · ${formatDayAndTime(entry.occurredAt, now)}`}
      actions={[
        { label: 'Copy note', icon: 'content-copy', onPress: () => copyText(note.body) },
        ...listLinkActions(note.body, actions),
        {
          label: 'Delete note',
          icon: 'trash-can-outline',
          isDestructive: true,
          isHidden: !canDelete || isSaving,
          onPress: () => actions.deleteNote(entry.id),
        },
      ]}
    />
  );
}
