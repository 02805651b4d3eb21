import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/src/api/errors';
import type { Greeting } from '@/src/api/greetings';
import { useGreetingListener } from '@/src/features/receptionist/lib/screen-results';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { Banner } from '@/src/shared/feedback/Banner';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { useBusiness } from '@/src/shared/hooks/useSession';
import { Screen } from '@/src/shared/layout/Screen';
import { AudioPlayer } from '@/src/shared/ui/AudioPlayer';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Section } from '@/src/shared/ui/Section';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { useCallSettings, useUpdateCallSettings } from '../hooks/useCallSettings';

export function VoicemailGreetingScreen(): ReactElement {
  const business = useBusiness();
  const confirm = useConfirm();
  const query = useCallSettings();
  const updateMutation = useUpdateCallSettings();
  const resultId = useGreetingListener(({ id }) =>
    updateMutation.mutate({ voicemailGreetingId: id }),
  );

  function openRecorder(): void {
    const script = `You’ve reached ${business.name}. We can’t take your call right now. Leave your name, number and a short message after the beep, and we’ll call you back.`;
    const params = { resultId, script, name: 'Voicemail greeting' };
    router.push({ pathname: '/menus/greeting', params });
  }

  async function restoreStandardGreeting(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Use the standard greeting?',
      message: 'Your recording will be removed. You can record a new one at any time.',
      confirmLabel: 'Use standard',
      destructive: true,
    });
    if (isConfirmed) updateMutation.mutate({ voicemailGreetingId: null });
  }

  function renderGreeting(greeting: Greeting | null): ReactElement {
    if (updateMutation.isPending) return <ListSkeleton rowCount={1} />;
    if (!greeting) {
      return (
        <EmptyState
          icon="voicemail"
          badgeIcon="microphone-outline"
          title="Callers hear the standard greeting"
          message="It doesn’t name your business. Record your own, so callers know they reached the right place."
          action={{ label: 'Record a greeting', onPress: openRecorder }}
        />
      );
    }
    return (
      <>
        <GreetingPlayer greeting={greeting} />
        <Button
          label="Re-record"
          icon="microphone-outline"
          variant="tonal"
          onPress={openRecorder}
        />
        <Button
          label="Use the standard greeting"
          variant="text"
          onPress={restoreStandardGreeting}
        />
      </>
    );
  }

  return (
    <Screen title="Voicemail greeting" onRefresh={query.refetch}>
      {updateMutation.isError && (
        <Banner
          tone="error"
          title="Your greeting wasn’t changed"
          message={getErrorMessage(updateMutation.error)}
          action={{
            label: 'Try again',
            onPress: () => updateMutation.mutate(updateMutation.variables),
          }}
        />
      )}
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {({ voicemailGreeting }) => renderGreeting(voicemailGreeting)}
      </QueryContent>
    </Screen>
  );
}

function GreetingPlayer({ greeting }: { greeting: Greeting }): ReactElement {
  return (
    <Section label="Callers hear" hint="It plays on all of your numbers, followed by a beep.">
      <Card style={styles.card}>
        <Text variant="rowTitle" weight="bold">
          Your recording
        </Text>
        <AudioPlayer
          audioId={greeting.id}
          url={greeting.audioUrl}
          durationSec={greeting.durationSec}
          label="greeting"
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
