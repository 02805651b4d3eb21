import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@/src/api/conversations';
import type { ScheduledText } from '@/src/api/scheduled-texts';
import { ActionSheet } from '@/src/shared/feedback/ActionSheet';
import { Banner } from '@/src/shared/feedback/Banner';
import { spacing } from '@/src/theme';

import { useScheduledTextActions } from '../hooks/useScheduledTextActions';
import { useScheduledTexts } from '../hooks/useScheduledTexts';
import { EditSheet } from './EditSheet';
import { ScheduledBubble } from './ScheduledBubble';

/** A closed sheet keeps its text for its exit animation. A new `key` resets the edit form. */
interface SheetState {
  key: number;
  kind: 'edit' | 'menu';
  text: ScheduledText;
  isOpen: boolean;
}

interface ScheduledTextsProps {
  conversation: Conversation;
  /** False while the customer has opted out or the business number cannot send. */
  canText: boolean;
}

/** The timeline's last rows. */
export function ScheduledTexts({ conversation, canText }: ScheduledTextsProps): ReactElement {
  const { data: schedule, isLoadingError, refetch } = useScheduledTexts(conversation);
  const { sendText, deleteText } = useScheduledTextActions(conversation.id);
  const [sheet, setSheet] = useState<SheetState>();

  function openSheet(kind: SheetState['kind'], text: ScheduledText): void {
    setSheet({ key: (sheet?.key ?? 0) + 1, kind, text, isOpen: true });
  }

  function closeSheet(): void {
    setSheet((current) => current && { ...current, isOpen: false });
  }

  return (
    <View style={styles.list}>
      {isLoadingError && (
        <Banner
          message="We couldn’t load this conversation’s scheduled texts."
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {schedule?.texts.map((text) => (
        <ScheduledBubble
          key={text.id}
          conversationId={conversation.id}
          text={text}
          canText={canText}
          onEdit={() => openSheet('edit', text)}
          onOpenMenu={() => openSheet('menu', text)}
          onSend={() => sendText(text.id)}
          onDelete={() => deleteText(text.id)}
        />
      ))}
      {sheet?.kind === 'edit' && (
        <EditSheet
          key={sheet.key}
          conversationId={conversation.id}
          text={sheet.text}
          visible={sheet.isOpen}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'menu' && (
        <ActionSheet
          title="Scheduled text"
          visible={sheet.isOpen}
          onClose={closeSheet}
          actions={[
            {
              label: 'Send now',
              icon: 'send-outline',
              isHidden: !canText,
              onPress: () => sendText(sheet.text.id),
            },
            {
              label: 'Cancel and delete',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => deleteText(sheet.text.id),
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.lg } });
