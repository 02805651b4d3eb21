import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Checklist } from '@/src/api/checklist';
import { AddNumberSheet } from '@/src/features/numbers/components/AddNumberSheet';
import { Card } from '@/src/shared/ui/Card';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { buildSteps, describeNextStep, findNextStep, type Step } from '../lib/steps';
import { ProgressRing } from './ProgressRing';
import { StepRow } from './StepRow';

export function ChecklistSteps({ checklist }: { checklist: Checklist }): ReactElement {
  const [isAddingNumber, setIsAddingNumber] = useState(false);
  const steps = buildSteps(checklist.progress);
  const nextStep = findNextStep(steps);
  const isCompleted = checklist.state === 'completed';

  function openStep({ destination }: Step): void {
    if (destination === 'add-number') setIsAddingNumber(true);
    else if (destination) router.push(destination);
  }

  return (
    <>
      <Card variant="brand" style={styles.summary}>
        <ProgressRing steps={steps} variant="large" />
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="title" color="onBrand">
            {isCompleted ? 'You’re open for business' : 'Get ready for customers'}
          </Text>
          <Text variant="detail" color="onBrandSecondary">
            {isCompleted ? 'Calls and texts are all set.' : describeNextStep(steps)}
          </Text>
        </View>
      </Card>
      <ListGroup>
        {steps.map((step) => (
          <StepRow
            key={step.title}
            step={step}
            isNext={step === nextStep}
            onPress={step.destination ? () => openStep(step) : undefined}
          />
        ))}
      </ListGroup>
      <AddNumberSheet visible={isAddingNumber} onClose={() => setIsAddingNumber(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
});
