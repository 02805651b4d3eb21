import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { TeamNote, TimelineEntry } from '@/src/api/timeline';
import { useMemberNames } from '@/src/shared/hooks/useMemberNames';
import { useCurrentMember } from '@/src/shared/hooks/useSession';
import { formatTime } from '@/src/shared/lib/date-time';
import { playTapHaptic } from '@/src/shared/lib/haptics';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, opacity, radius, spacing } from '@/src/theme';

import { describeActorBriefly } from '../lib/actor-name';
import { splitMentions } from '../lib/mentions';
import { retryOutboxItem, useOutboxItem } from '../lib/outbox-store';
import type { TimelineActions } from '../lib/timeline-actions';
import { LinkedText } from './LinkedText';
import { FailureCaption } from './MessageCaption';

const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'Note options' }];

interface NoteCardProps {
  entry: TimelineEntry;
  note: TeamNote;
  actions: TimelineActions;
}

export function NoteCard({ entry, note, actions }: NoteCardProps): ReactElement {
  const styles = useStyles();
  const author = describeActorBriefly(entry, useCurrentMember().id);
  const outboxItem = useOutboxItem(entry.id);
  const mentionedMembers = useMemberNames().filter(({ id }) => note.mentionedIds.includes(id));

  function openDetails(): void {
    playTapHaptic();
    actions.openDetails(entry.id);
  }

  return (
    <View style={styles.row}>
      <Pressable
        onLongPress={openDetails}
        accessibilityActions={LONG_PRESS_ACTIONS}
        onAccessibilityAction={openDetails}
        style={({ pressed }) => [styles.card, pressed && styles.pressed]}
      >
        <View style={styles.heading}>
          <Icon name="lock-outline" size={14} color="warning" />
          <Text variant="caption" weight="bold" color="warning" style={styles.author}>
            {`${author} · only your team sees this`}
          </Text>
          {!outboxItem?.failure && (
            <Text variant="caption" color="warning">
              {outboxItem ? 'Saving…' : formatTime(entry.occurredAt)}
            </Text>
          )}
        </View>
        <Text variant="message">
          {splitMentions(note.body, mentionedMembers).map(({ text, memberIds }, index) =>
            memberIds.length > 0 ? (
              <Text key={index} variant="message" weight="bold">
                {text}
              </Text>
            ) : (
              <LinkedText
                key={index}
                body={text}
                color="text"
                onLinkPress={actions.openLink}
                onLongPress={openDetails}
              />
            ),
          )}
        </Text>
      </Pressable>
      {outboxItem?.failure && (
        <FailureCaption
          description={outboxItem.failure}
          onRetry={() => retryOutboxItem(entry.id)}
          onDelete={() => actions.deleteNote(entry.id)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { alignItems: 'flex-end', paddingBottom: spacing.sm },
  card: {
    alignSelf: 'stretch',
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.warningContainer,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  author: { flex: 1 },
  pressed: { opacity: opacity.pressed },
}));
