import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { markVoicemailHeard } from '@/src/api/calls';
import type { TimelineEntry } from '@/src/api/timeline';
import type { Schemas } from '@/src/api/types';
import { useCurrentMember } from '@/src/shared/hooks/useSession';
import { formatTime } from '@/src/shared/lib/date-time';
import { formatDuration } from '@/src/shared/lib/duration';
import { AudioPlayer } from '@/src/shared/ui/AudioPlayer';
import type { IconName } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, radius, sizes, spacing, type Tone } from '@/src/theme';

import { describeActorBriefly } from '../lib/actor-name';
import { InlineAction } from './InlineAction';

type TimelineCall = Schemas['TimelineCall'];

function describeCall(call: TimelineCall): { title: string; icon: IconName; tone: Tone } {
  if (call.voicemail) return { title: 'Voicemail', icon: 'voicemail', tone: 'warning' };
  if (call.state === 'texted') {
    return { title: 'Called and asked for a text', icon: 'room-service-outline', tone: 'primary' };
  }
  if (call.direction === 'out') {
    const title = call.isAnswered ? 'Outgoing call' : 'No answer';
    return { title, icon: 'phone-outgoing-outline', tone: 'primary' };
  }
  return call.isAnswered
    ? { title: 'Incoming call', icon: 'phone-incoming-outline', tone: 'primary' }
    : { title: 'Missed call', icon: 'phone-missed', tone: 'error' };
}

interface CallCardProps {
  entry: TimelineEntry;
  call: TimelineCall;
  onCallBack?: () => void;
}

export function CallCard({ entry, call, onCallBack }: CallCardProps): ReactElement {
  const styles = useStyles();
  const memberId = useCurrentMember().id;
  const { mutate: markHeard } = useMutation({ mutationFn: markVoicemailHeard });
  const { title, icon, tone } = describeCall(call);
  const { voicemail } = call;
  const isIncoming = call.direction === 'in';
  const captionParts = [
    entry.actorName && describeActorBriefly(entry, memberId),
    formatTime(entry.occurredAt),
    call.isAnswered && formatDuration(call.durationSec),
  ];

  return (
    <View style={[styles.card, !isIncoming && styles.outgoing, voicemail && styles.wide]}>
      <View style={styles.line}>
        <Touchable onPress={() => router.push(`/calls/${entry.id}`)} style={styles.summary}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.texts}>
            <Text weight="bold">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {captionParts.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </Touchable>
        {isIncoming && !call.isAnswered && call.state !== 'texted' && onCallBack && (
          <InlineAction label="Call back" onPress={onCallBack} />
        )}
      </View>
      {voicemail && (
        <View style={styles.player}>
          <AudioPlayer
            audioId={entry.id}
            url={voicemail.audioUrl}
            durationSec={voicemail.durationSec}
            label="voicemail"
            onPlay={voicemail.isHeard ? undefined : () => markHeard(entry.id)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    marginBottom: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  outgoing: { alignSelf: 'flex-end' },
  wide: { width: 300 },
  line: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingEnd: spacing.md,
  },
  texts: { flexShrink: 1 },
  player: { paddingEnd: spacing.sm, paddingBottom: spacing.sm, paddingTop: spacing.xs },
}));
