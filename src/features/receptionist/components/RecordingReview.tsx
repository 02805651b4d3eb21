import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/src/shared/forms/Field';
import { AudioPlayer } from '@/src/shared/ui/AudioPlayer';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Section } from '@/src/shared/ui/Section';
import { spacing } from '@/src/theme';

import type { Recording } from '../hooks/useGreetingRecorder';

interface RecordingReviewProps {
  recording: Recording;
  isSaving: boolean;
  error?: string;
  onSave: () => void;
  onRecordAgain: () => void;
  onDiscard: () => void;
}

export function RecordingReview({
  recording,
  isSaving,
  error,
  onSave,
  onRecordAgain,
  onDiscard,
}: RecordingReviewProps) {
  const secondaryProps = {
    size: 'small',
    disabled: isSaving,
    style: styles.secondaryAction,
  } as const;
  return (
    <View style={styles.review}>
      <View style={styles.player}>
        <Section label="Your recording">
          <Card>
            <AudioPlayer
              audioId={recording.uri}
              url={recording.uri}
              durationSec={recording.durationSec}
              label="recording"
            />
          </Card>
        </Section>
      </View>
      <FieldError message={error} />
      <View style={styles.secondaryActions}>
        <Button
          {...secondaryProps}
          label="Discard"
          variant="destructiveTonal"
          onPress={onDiscard}
        />
        <Button {...secondaryProps} label="Re-record" variant="tonal" onPress={onRecordAgain} />
      </View>
      <Button label="Save greeting" loading={isSaving} onPress={onSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  review: { flexGrow: 1, gap: spacing.sm },
  player: { flexGrow: 1, justifyContent: 'center' },
  secondaryActions: { flexDirection: 'row', gap: spacing.sm },
  secondaryAction: { flex: 1 },
});
