import { useMutation } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useLocalSearchParams } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { getErrorMessage, isNoConnectionError } from '@/src/api/errors';
import { createGreeting } from '@/src/api/greetings';
import { useServices } from '@/src/services';
import { Banner } from '@/src/shared/feedback/Banner';
import { useIsNarrowScreen } from '@/src/shared/hooks/useIsNarrowScreen';
import { useRunWhenFocused } from '@/src/shared/hooks/useRunWhenFocused';
import { useUnsavedChangesGuard } from '@/src/shared/hooks/useUnsavedChangesGuard';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { Card } from '@/src/shared/ui/Card';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { useGreetingRecorder, type Recording } from '../hooks/useGreetingRecorder';
import { sendGreeting } from '../lib/screen-results';
import { RecordingControls } from './RecordingControls';
import { RecordingReview } from './RecordingReview';

const DEFAULT_GREETING_NAME = 'Welcome greeting';

function getUploadErrorMessage(error: Error): string {
  return isNoConnectionError(error)
    ? 'No connection. Your recording is still here, so try again when you’re back online.'
    : getErrorMessage(error);
}

export function GreetingRecorderScreen() {
  const { resultId, script, name } = useLocalSearchParams<{
    resultId?: string;
    script?: string;
    name?: string;
  }>();
  const runWhenFocused = useRunWhenFocused();
  const isNarrowScreen = useIsNarrowScreen();
  const { files } = useServices();
  const recorder = useGreetingRecorder();
  const { recording, isRecording } = recorder;
  const { allowNavigation } = useUnsavedChangesGuard(isRecording || recording !== null);
  // An auto-lock would send the app to the background, which ends the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const upload = useMutation({
    mutationFn: async ({ uri }: Recording) => {
      const body = new FormData();
      body.append('name', name ?? DEFAULT_GREETING_NAME);
      await files.appendFile(body, 'audio', { uri, name: 'greeting.m4a', type: 'audio/mp4' });
      return createGreeting(body);
    },
    onError: playErrorHaptic,
  });

  function saveRecording(finishedRecording: Recording): void {
    upload.mutate(finishedRecording, {
      onSuccess: (greeting) => {
        sendGreeting(resultId, greeting);
        allowNavigation();
        runWhenFocused(navigateBack);
      },
    });
  }

  function startRecording(): void {
    upload.reset();
    void recorder.startRecording();
  }

  return (
    <Screen title="Record greeting" scroll={false} contentStyle={styles.content}>
      {!!script && (
        <Card style={styles.scriptCard}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.script}>
            <Text role="heading" variant="sectionLabel" color="textSecondary">
              Suggested script
            </Text>
            <Text variant={isNarrowScreen ? 'message' : 'lead'}>{script}</Text>
          </ScrollView>
        </Card>
      )}
      {!!recorder.errorMessage && <Banner tone="error" message={recorder.errorMessage} />}
      {recording ? (
        <RecordingReview
          recording={recording}
          isSaving={upload.isPending}
          error={upload.error ? getUploadErrorMessage(upload.error) : undefined}
          onSave={() => saveRecording(recording)}
          onRecordAgain={startRecording}
          onDiscard={recorder.discardRecording}
        />
      ) : (
        <RecordingControls
          isRecording={isRecording}
          elapsedSec={recorder.elapsedSec}
          levels={recorder.levels}
          onPress={isRecording ? recorder.stopRecording : startRecording}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.lg },
  scriptCard: { flexShrink: 1, padding: 0, overflow: 'hidden' },
  script: { gap: spacing.sm, padding: spacing.lg },
});
