import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryContent } from '@/src/shared/components/QueryContent';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';

import { NumberForm } from './NumberForm';

export function NumberEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const numbersQuery = useNumbers();
  const number = numbersQuery.data?.find((candidate) => candidate.id === id);
  if (number) return <NumberForm number={number} />;
  return (
    <Screen title="Edit number">
      <QueryContent query={numbersQuery}>
        {() => (
          <EmptyState
            icon="phone-off-outline"
            title="Number not found"
            message="It isn’t one of this business’s numbers."
            secondaryAction={{ label: 'Go back', onPress: navigateBack }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
