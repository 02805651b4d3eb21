import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { CallFilter } from '@/src/api/calls';
import { NumberFilterHeader } from '@/src/shared/components/NumberFilterHeader';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { useNumberFilter } from '@/src/shared/hooks/useNumberFilter';
import { Screen } from '@/src/shared/layout/Screen';
import { Chip, ChipRow } from '@/src/shared/ui/Chip';
import { FloatingButton } from '@/src/shared/ui/FloatingButton';

import { useCallLog } from '../hooks/useCallLog';
import { useMarkCallsSeen } from '../hooks/useUnseenCalls';
import { CallList } from './CallList';
import { EmptyCallLog } from './EmptyCallLog';

const FILTER_OPTIONS: { value: CallFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'missed', label: 'Missed' },
  { value: 'voicemail', label: 'Voicemail' },
  { value: 'recorded', label: 'Recorded' },
];

export function CallsScreen(): ReactElement {
  const [filter, setFilter] = useState<CallFilter>('all');
  const numberFilter = useNumberFilter();
  const { numbersQuery, selectedNumber, includedNumbers } = numberFilter;
  const logQuery = useCallLog({ filter, numberId: selectedNumber?.id });
  const hasCalls = Boolean(logQuery.data?.length);
  const hasFilters = hasCalls || includedNumbers.length > 0 || filter !== 'all';
  const skeleton = <ListSkeleton avatar rowCount={6} />;
  useMarkCallsSeen();

  const header = (
    <NumberFilterHeader title="Calls" pickerTitle="Show calls for" numberFilter={numberFilter}>
      {hasFilters && (
        <ChipRow>
          {FILTER_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      )}
    </NumberFilterHeader>
  );

  return (
    <Screen
      header={header}
      scroll={!hasCalls}
      onRefresh={() => Promise.all([logQuery.refetch(), numbersQuery.refetch()])}
      floatingButton={
        <FloatingButton
          icon="dialpad"
          label="Dialpad"
          onPress={() => router.navigate('/dialpad')}
        />
      }
    >
      <QueryContent query={logQuery} skeleton={skeleton}>
        {() =>
          hasCalls ? (
            <CallList key={`${filter}:${selectedNumber?.id}`} query={logQuery} />
          ) : (
            <QueryContent query={numbersQuery} skeleton={skeleton}>
              {() => <EmptyCallLog filter={filter} numbers={includedNumbers} />}
            </QueryContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
