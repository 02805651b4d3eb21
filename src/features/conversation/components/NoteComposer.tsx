import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Conversation } from '@/src/api/conversations';
import { useIsNarrowScreen } from '@/src/shared/hooks/useIsNarrowScreen';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { useCurrentMember } from '@/src/shared/hooks/useSession';
import { playTapHaptic } from '@/src/shared/lib/haptics';
import { hasNumberAccess } from '@/src/shared/lib/member-status';
import { IconButton } from '@/src/shared/ui/IconButton';
import { createStyleHook, spacing } from '@/src/theme';

import { completeMention, listMentionedIds, suggestMembers } from '../lib/mentions';
import { getNoteDraft, setNoteDraft, useNoteDraft } from '../lib/note-draft-store';
import { addOutboxNote } from '../lib/outbox-store';
import { describeTextLength, measureText } from '../lib/text-length';
import { ComposerInput, type ComposerInputRef } from './ComposerInput';
import { ComposerToolbar } from './ComposerToolbar';
import { MentionSuggestions } from './MentionSuggestions';
import { SendButton } from './SendButton';

function isSendable(draft: string): boolean {
  return draft.trim() !== '' && !measureText(draft).isTooLong;
}

interface NoteComposerProps {
  conversation: Conversation;
  modeSwitch: ReactNode;
  autoFocus: boolean;
  onSend: () => void;
}

export function NoteComposer({
  conversation,
  modeSwitch,
  autoFocus,
  onSend,
}: NoteComposerProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const styles = useStyles();
  const inputRef = useRef<ComposerInputRef>(null);
  const draft = useNoteDraft(conversation.id);
  const [cursorIndex, setCursorIndex] = useState(Infinity);
  const memberId = useCurrentMember().id;
  const teammates = (useMembers().data ?? []).filter(
    (member) => member.id !== memberId && hasNumberAccess(member, conversation.numberId),
  );
  const textBeforeCursor = draft.slice(0, cursorIndex);
  const suggestedMembers = suggestMembers(textBeforeCursor, teammates);
  const textLength = measureText(draft);
  const { isTooLong } = textLength;

  function replaceTextBeforeCursor(text: string): void {
    setNoteDraft(conversation.id, text + draft.slice(cursorIndex));
    setCursorIndex(text.length);
    inputRef.current?.focus();
  }

  function startMention(): void {
    const separator = /\S$/.test(textBeforeCursor) ? ' ' : '';
    replaceTextBeforeCursor(`${textBeforeCursor}${separator}@`);
  }

  function sendDraft(): void {
    // A second tap before the next render finds the store's draft already empty.
    const body = getNoteDraft(conversation.id).trim();
    if (!isSendable(body)) return;
    addOutboxNote(conversation.id, { body, mentionedIds: listMentionedIds(body, teammates) });
    setNoteDraft(conversation.id, '');
    playTapHaptic();
    onSend();
  }

  return (
    <>
      {suggestedMembers.length > 0 && (
        <MentionSuggestions
          members={suggestedMembers}
          onSelect={(member) =>
            replaceTextBeforeCursor(completeMention(textBeforeCursor, member, teammates))
          }
        />
      )}
      <ComposerToolbar
        modeSwitch={modeSwitch}
        lengthDescription={isTooLong ? describeTextLength(textLength) : null}
        isTooLong={isTooLong}
      />
      <View style={styles.controls}>
        <IconButton
          icon="at"
          label="Mention a teammate"
          color="warning"
          disabled={teammates.length === 0}
          onPress={startMention}
          style={styles.mentionButton}
        />
        <ComposerInput
          ref={inputRef}
          mode="note"
          autoFocus={autoFocus}
          value={draft}
          placeholder={isNarrowScreen ? 'Team only' : 'Only your team sees this'}
          onChangeText={(text) => setNoteDraft(conversation.id, text)}
          onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
        />
        <SendButton mode="note" disabled={!isSendable(draft)} onPress={sendDraft} />
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  mentionButton: { backgroundColor: colors.warningContainer },
}));
