import { differenceInSeconds } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CallDetail } from '@/src/api/calls';
import { formatDuration } from '@/src/shared/lib/duration';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { Section } from '@/src/shared/ui/Section';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { describeStep } from '../lib/call-steps';

export function CallTimeline({ call }: { call: CallDetail }): ReactElement {
  return (
    <Section label="How the call went">
      <Card style={styles.steps}>
        {call.steps.map((step, index) => {
          const { icon, text } = describeStep(step, call.direction);
          return (
            <View key={index} accessible style={styles.step}>
              <Icon name={icon} size={18} color="primary" />
              <Text variant="detail" style={styles.text}>
                {text}
              </Text>
              <Text variant="detail" color="textSecondary" tabular>
                {formatDuration(differenceInSeconds(step.occurredAt, call.startedAt))}
              </Text>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
