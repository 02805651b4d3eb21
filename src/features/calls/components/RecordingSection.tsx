import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { deleteRecording, getCallQueryKey, type Recording } from '@/src/api/calls';
import type { Call } from '@/src/api/types';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { useCurrentMember, useIsOwner } from '@/src/shared/hooks/useSession';
import { getFirstName } from '@/src/shared/lib/names';
import { AudioPlayer } from '@/src/shared/ui/AudioPlayer';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Section } from '@/src/shared/ui/Section';
import { Text } from '@/src/shared/ui/Text';
import { sizes, spacing, useColors } from '@/src/theme';

interface RecordingProps {
  call: Call;
  recording: Recording;
}

export function RecordingSection({ call, recording }: RecordingProps): ReactElement {
  const member = useCurrentMember();
  const isOwner = useIsOwner();
  const { id, audioUrl, durationSec, createdAt, createdById, createdByName } = recording;

  return (
    <Section label={createdByName ? `Recording by ${getFirstName(createdByName)}` : 'Recording'}>
      <Card style={styles.card}>
        {audioUrl ? (
          <>
            <View style={styles.body}>
              <AudioPlayer
                audioId={id}
                url={audioUrl}
                durationSec={durationSec}
                label="recording"
              />
            </View>
            {(isOwner || createdById === member.id) && (
              <DeleteRecordingButton call={call} recording={recording} />
            )}
          </>
        ) : (
          <PendingRecording isRunning={call.recordingStartedAt === createdAt} />
        )}
      </Card>
    </Section>
  );
}

function PendingRecording({ isRunning }: { isRunning: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View role="status" style={styles.pending}>
      {isRunning ? (
        <Icon name="record-circle" color="error" />
      ) : (
        <ActivityIndicator color={colors.primary} />
      )}
      <Text variant="detail" color="textSecondary" style={styles.body}>
        {isRunning ? 'Recording now. You can play it once it stops.' : 'Saving the recording…'}
      </Text>
    </View>
  );
}

function DeleteRecordingButton({ call, recording }: RecordingProps): ReactElement {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const deleteMutation = useMutation({
    mutationFn: () => deleteRecording(call.id, recording.id),
    onSuccess: () => {
      showToast('Recording deleted');
      return queryClient.invalidateQueries({ queryKey: getCallQueryKey(call.id) });
    },
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this recording?',
      message: 'It’s deleted for your whole team, and can’t be recovered.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label="Delete recording"
      color="textSecondary"
      disabled={deleteMutation.isPending}
      onPress={confirmDeletion}
      style={styles.deleteButton}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1 },
  pending: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  deleteButton: { marginEnd: -spacing.md },
});
