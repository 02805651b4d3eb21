import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@/src/api/conversations';
import { DraftPhotos } from '@/src/features/photos/components/DraftPhotos';
import { PhotoButton } from '@/src/features/photos/components/PhotoButton';
import { MAX_PHOTO_COUNT, type LocalPhoto } from '@/src/features/photos/lib/local-photo';
import { SavedReplyButton } from '@/src/features/saved-replies/components/SavedReplyButton';
import { SavedReplySuggestions } from '@/src/features/saved-replies/components/SavedReplySuggestions';
import { ScheduleButton } from '@/src/features/scheduled-texts/components/ScheduleButton';
import { useIsNarrowScreen } from '@/src/shared/hooks/useIsNarrowScreen';
import { playTapHaptic } from '@/src/shared/lib/haptics';
import { spacing } from '@/src/theme';

import { useHasTeammates } from '../hooks/useHasTeammates';
import { useTypingPing } from '../hooks/useTyping';
import {
  EMPTY_DRAFT,
  getDraft,
  isDraftEmpty,
  updateDraft,
  useDraft,
  type Draft,
} from '../lib/draft-store';
import { addOutboxText } from '../lib/outbox-store';
import { describeTextLength, measureText } from '../lib/text-length';
import { ComposerInput, type ComposerInputRef } from './ComposerInput';
import { ComposerToolbar } from './ComposerToolbar';
import { SendButton } from './SendButton';

function isSendable(draft: Draft): boolean {
  return !isDraftEmpty(draft) && !measureText(draft.text).isTooLong;
}

interface TextComposerProps {
  conversation: Conversation;
  lineLabel: string;
  modeSwitch: ReactNode;
  autoFocus: boolean;
  onSend: () => void;
}

/** The only component of the screen that subscribes to the draft, so typing re-renders no row. */
export function TextComposer({
  conversation,
  lineLabel,
  modeSwitch,
  autoFocus,
  onSend,
}: TextComposerProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const { id: conversationId } = conversation;
  const inputRef = useRef<ComposerInputRef>(null);
  const draft = useDraft(conversationId);
  const hasTeammates = useHasTeammates();
  const { reportTyping, resetThrottle } = useTypingPing(conversationId);
  const textLength = measureText(draft.text);
  const canSend = isSendable(draft);

  function updatePhotos(update: (photos: LocalPhoto[]) => LocalPhoto[]): void {
    updateDraft(conversationId, { photos: update(getDraft(conversationId).photos) });
  }

  function updateText(text: string): void {
    updateDraft(conversationId, { text });
    if (hasTeammates && text.trim() !== '') reportTyping();
  }

  function insertSavedReply(text: string): void {
    updateText(text);
    inputRef.current?.focus();
  }

  function finishDraft(): void {
    updateDraft(conversationId, EMPTY_DRAFT);
    resetThrottle();
    onSend();
  }

  function sendDraft(): void {
    // A second tap before the next render finds the store's draft already empty.
    const currentDraft = getDraft(conversationId);
    if (!isSendable(currentDraft)) return;
    addOutboxText(conversationId, currentDraft);
    playTapHaptic();
    finishDraft();
  }

  function renderAccessory(): ReactNode {
    if (draft.text.trim() === '') {
      return <SavedReplyButton conversation={conversation} onInsert={insertSavedReply} />;
    }
    if (!canSend || draft.photos.length > 0) return null;
    return (
      <ScheduleButton
        conversation={conversation}
        body={draft.text.trim()}
        onScheduled={finishDraft}
      />
    );
  }

  return (
    <>
      {draft.text.startsWith('/') && (
        <SavedReplySuggestions
          conversation={conversation}
          query={draft.text.slice(1)}
          onInsert={insertSavedReply}
        />
      )}
      <ComposerToolbar
        modeSwitch={modeSwitch}
        lengthDescription={describeTextLength(textLength)}
        isTooLong={textLength.isTooLong}
      />
      <DraftPhotos
        photos={draft.photos}
        onRemove={(photo) =>
          updatePhotos((photos) => photos.filter(({ path }) => path !== photo.path))
        }
      />
      <View style={styles.controls}>
        <PhotoButton
          remainingCount={MAX_PHOTO_COUNT - draft.photos.length}
          onAdd={(addedPhotos) => updatePhotos((photos) => [...photos, ...addedPhotos])}
        />
        <ComposerInput
          ref={inputRef}
          mode="text"
          autoFocus={autoFocus}
          value={draft.text}
          placeholder={`${isNarrowScreen ? 'From' : 'Text from'} ${lineLabel}`}
          accessory={renderAccessory()}
          onChangeText={updateText}
        />
        <SendButton mode="text" disabled={!canSend} onPress={sendDraft} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
