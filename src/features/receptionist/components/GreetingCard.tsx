import { StyleSheet, View } from 'react-native';

import type { Greeting } from '@/src/api/greetings';
import { FieldError } from '@/src/shared/forms/Field';
import { AudioPlayer } from '@/src/shared/ui/AudioPlayer';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Section } from '@/src/shared/ui/Section';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

interface GreetingCardProps {
  greeting: Greeting | null | undefined;
  error?: string;
  onRecord: () => void;
}

export function GreetingCard({ greeting, error, onRecord }: GreetingCardProps) {
  return (
    <Section label="Callers hear">
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text variant="rowTitle" weight="bold" style={styles.title}>
            {greeting?.name ?? 'No greeting yet'}
          </Text>
          <Button
            label={greeting ? 'Re-record' : 'Record'}
            icon="microphone-outline"
            variant="text"
            size="small"
            onPress={onRecord}
          />
        </View>
        {greeting ? (
          <AudioPlayer
            audioId={greeting.id}
            url={greeting.audioUrl}
            durationSec={greeting.durationSec}
            label="greeting"
          />
        ) : (
          <Text variant="detail" color="textSecondary">
            Until you record one, callers hear a standard prompt that doesn’t name your business or
            say what each key does.
          </Text>
        )}
        <FieldError message={error} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
  title: { flex: 1 },
});
