import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Port } from '@/src/api/ports';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, spacing } from '@/src/theme';

import { PORT_BADGES } from '../lib/states';

export function PortTimeline({ port }: { port: Port }): ReactElement {
  const styles = useStyles();
  const steps = [
    { state: 'submitted', detail: format(port.createdAt, 'MMM d, h:mm a') },
    { state: 'in_review', detail: 'Your carrier checks the account details.' },
    { state: 'approved', detail: 'Your carrier agrees to the move.' },
    { state: 'completed', detail: 'Calls and texts arrive in Deskbell.' },
  ] as const;
  const currentIndex = steps.findIndex((step) => step.state === port.state);

  return (
    <Card>
      {steps.map(({ state, detail }, index) => {
        const { label } = PORT_BADGES[state];
        const isReached = index <= currentIndex;
        const isLast = index === steps.length - 1;
        return (
          <View
            key={state}
            accessible
            aria-label={`${label}: ${isReached ? 'done' : 'not yet'}. ${detail}`}
            style={styles.step}
          >
            <View style={styles.track}>
              <Icon
                name={isReached ? 'check-circle' : 'circle-outline'}
                size={22}
                color={isReached ? 'success' : 'outline'}
              />
              {!isLast && <View style={styles.connector} />}
            </View>
            <View style={[styles.texts, !isLast && styles.stepGap]}>
              <Text variant="rowTitle" color={isReached ? 'text' : 'textSecondary'}>
                {label}
              </Text>
              <Text variant="detail" color="textSecondary">
                {detail}
              </Text>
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
  texts: { flex: 1 },
  stepGap: { paddingBottom: spacing.lg },
}));
