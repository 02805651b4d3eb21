import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@/src/api/conversations';
import { spacing } from '@/src/theme';

import { useHasTeammates } from '../hooks/useHasTeammates';
import { getDraft, isDraftEmpty } from '../lib/draft-store';
import { getNoteDraft } from '../lib/note-draft-store';
import type { ReplyRestriction } from '../lib/reply-restriction';
import { ComposerModeSwitch, type ComposerMode } from './ComposerModeSwitch';
import { NoteComposer } from './NoteComposer';
import { ReplyUnavailableNotice } from './ReplyUnavailableNotice';
import { TextComposer } from './TextComposer';

function getInitialMode(conversationId: string): ComposerMode {
  const hasNoteDraft = getNoteDraft(conversationId).trim() !== '';
  return hasNoteDraft && isDraftEmpty(getDraft(conversationId)) ? 'note' : 'text';
}

interface ComposerProps {
  conversation: Conversation;
  replyRestriction: ReplyRestriction | null;
  lineLabel: string;
  onSend: () => void;
}

/**
 * Each mode has its own draft and its own native input, so that a late keyboard event, such as an
 * autocorrection, cannot copy a note into a text. Only the member changes the mode.
 */
export function Composer({
  conversation,
  replyRestriction,
  lineLabel,
  onSend,
}: ComposerProps): ReactElement {
  const hasTeammates = useHasTeammates();
  const [initialMode] = useState(() => getInitialMode(conversation.id));
  const [selectedMode, setSelectedMode] = useState<ComposerMode>();
  const mode = selectedMode ?? initialMode;
  const modeSwitch = (hasTeammates || mode === 'note') && (
    <ComposerModeSwitch value={mode} onChange={setSelectedMode} />
  );
  const sharedProps = { conversation, modeSwitch, autoFocus: selectedMode !== undefined, onSend };

  return (
    <View style={styles.composer}>
      {mode === 'note' && <NoteComposer {...sharedProps} />}
      {mode === 'text' && !replyRestriction && (
        <TextComposer {...sharedProps} lineLabel={lineLabel} />
      )}
      {mode === 'text' && replyRestriction && (
        <>
          {modeSwitch}
          <ReplyUnavailableNotice restriction={replyRestriction} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The composer reaches past the footer's gutter, for a wider input.
  composer: { gap: spacing.sm, marginHorizontal: -spacing.sm },
});
