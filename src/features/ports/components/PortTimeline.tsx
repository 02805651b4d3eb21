import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Port } from '@/src/api/ports';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, spacing } from '@/src/theme';

import { PORT_STATE_LABELS } from '../lib/states';
import { listTimelineSteps, type TimelineStep } from '../lib/timeline';

const MARKERS = {
  done: { icon: 'check-circle', color: 'success', label: 'done' },
  current: { icon: 'progress-clock', color: 'primary', label: 'in progress' },
  upcoming: { icon: 'circle-outline', color: 'outline', label: 'not yet' },
  failed: { icon: 'close-circle', color: 'error', label: 'stopped' },
} as const;

const UPCOMING_DETAILS: Partial<Record<Port['state'], string>> = {
  in_review: 'Your carrier checks the account details.',
  approved: 'Your carrier agrees to the move.',
  completed: 'The number arrives in Deskbell.',
};

function getDetail({ state, status, occurredAt }: TimelineStep): string {
  if (status === 'upcoming') return UPCOMING_DETAILS[state] ?? '';
  if (!occurredAt) return '';
  const date = format(occurredAt, 'MMM d, h:mm a');
  return status === 'current' ? `Since ${date}` : date;
}

export function PortTimeline({ port }: { port: Port }): ReactElement {
  const styles = useStyles();
  const steps = listTimelineSteps(port);

  return (
    <Card>
      {steps.map((step, index) => {
        const label = PORT_STATE_LABELS[step.state];
        const marker = MARKERS[step.status];
        const detail = getDetail(step);
        const nextStep = steps.at(index + 1);
        return (
          <View
            key={step.state}
            accessible
            aria-label={`${label}: ${marker.label}. ${detail}`}
            style={styles.step}
          >
            <View style={styles.track}>
              <Icon name={marker.icon} size={22} color={marker.color} />
              {nextStep && (
                <View
                  style={[styles.connector, nextStep.status !== 'upcoming' && styles.doneConnector]}
                />
              )}
            </View>
            <View style={[styles.texts, nextStep && styles.stepGap]}>
              <Text
                variant="rowTitle"
                color={step.status === 'upcoming' ? 'textSecondary' : 'text'}
              >
                {label}
              </Text>
              {!!detail && (
                <Text variant="detail" color="textSecondary">
                  {detail}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xxs, backgroundColor: colors.border },
  doneConnector: { backgroundColor: colors.success },
  texts: { flex: 1 },
  stepGap: { paddingBottom: spacing.lg },
}));
