import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { radius, spacing } from '@/src/theme';

import { useChecklist, useIsChecklistOpen } from '../hooks/useChecklist';
import { buildSteps, describeNextStep } from '../lib/steps';
import { ProgressRing } from './ProgressRing';

/** A one-row summary that opens the checklist. It renders nothing unless the checklist is open. */
export function ChecklistCard({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const isOpen = useIsChecklistOpen();
  const checklist = useChecklist().data;
  if (!isOpen || !checklist) return null;

  const steps = buildSteps(checklist.progress);
  return (
    <Card variant="brand" onPress={() => router.push('/checklist')} style={[styles.card, style]}>
      <ProgressRing steps={steps} variant="small" />
      <View style={styles.texts}>
        <Text variant="rowTitle" weight="bold" color="onBrand">
          Finish setting up
        </Text>
        <Text variant="detail" color="onBrandSecondary">
          {describeNextStep(steps)}
        </Text>
      </View>
      <Icon name="chevron-right" color="accent" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
});
