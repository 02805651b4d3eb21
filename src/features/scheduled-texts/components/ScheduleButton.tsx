import { useState, type ReactElement } from 'react';

import type { Conversation } from '@/src/api/conversations';
import { IconButton } from '@/src/shared/ui/IconButton';

import { useCreateScheduledText } from '../hooks/useCreateScheduledText';
import { ScheduleSheet } from './ScheduleSheet';

interface ScheduleButtonProps {
  conversation: Conversation;
  body: string;
  /** Called once the server has the text, so that the draft can be cleared. */
  onScheduled: () => void;
}

export function ScheduleButton({
  conversation,
  body,
  onScheduled,
}: ScheduleButtonProps): ReactElement {
  const createText = useCreateScheduledText(conversation.id);
  // `key` changes with each opening, which resets the form and its presets.
  const [sheet, setSheet] = useState({ key: 0, isOpen: false });
  const closeSheet = (): void => setSheet({ ...sheet, isOpen: false });

  return (
    <>
      <IconButton
        icon="clock-outline"
        label="Schedule text"
        color="textSecondary"
        onPress={() => setSheet({ key: sheet.key + 1, isOpen: true })}
      />
      {sheet.key > 0 && (
        <ScheduleSheet
          key={sheet.key}
          visible={sheet.isOpen}
          body={body}
          saveText={createText}
          onClose={closeSheet}
          onSaved={() => {
            closeSheet();
            onScheduled();
          }}
        />
      )}
    </>
  );
}
