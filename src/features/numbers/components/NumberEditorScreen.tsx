import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditorPlaceholder } from '@/src/shared/components/EditorPlaceholder';
import { useNumbersWithReleased } from '@/src/shared/hooks/useNumbers';

import { NumberForm } from './NumberForm';
import { ReleasedNumberScreen } from './ReleasedNumberScreen';

export function NumberEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const numbersQuery = useNumbersWithReleased();
  const number = numbersQuery.data?.find((candidate) => candidate.id === id);
  if (number?.state === 'released') return <ReleasedNumberScreen number={number} />;
  if (number) return <NumberForm number={number} />;
  return (
    <EditorPlaceholder
      title="Edit number"
      query={numbersQuery}
      notFound={{
        icon: 'phone-off-outline',
        title: 'Number not found',
        message: 'It isn’t one of this business’s numbers.',
      }}
    />
  );
}
