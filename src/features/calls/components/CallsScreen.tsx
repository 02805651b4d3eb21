import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { CallFilter } from '@/src/api/calls';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { TabScreenHeader } from '@/src/shared/components/TabScreenHeader';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { PickerSheet } from '@/src/shared/forms/PickerSheet';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { Screen } from '@/src/shared/layout/Screen';
import { Chip, ChipRow } from '@/src/shared/ui/Chip';
import { FloatingButton } from '@/src/shared/ui/FloatingButton';

import { useCallLog } from '../hooks/useCallLog';
import { useMarkCallsSeen } from '../hooks/useUnseenCalls';
import { buildNumberOptions } from '../lib/number-options';
import { CallList } from './CallList';
import { EmptyCallLog } from './EmptyCallLog';

const ALL_NUMBERS_OPTION = { value: null, title: 'All numbers' };
const FILTER_OPTIONS: { value: CallFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'missed', label: 'Missed' },
  { value: 'voicemail', label: 'Voicemail' },
];

export function CallsScreen(): ReactElement {
  const [filter, setFilter] = useState<CallFilter>('all');
  const [numberId, setNumberId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const numbersQuery = useNumbers();
  const numbers = numbersQuery.data ?? [];
  const hasNumberChoice = numbers.length > 1;
  const selectedNumber = hasNumberChoice ? numbers.find(({ id }) => id === numberId) : undefined;
  const logQuery = useCallLog({ filter, numberId: selectedNumber?.id });
  const hasCalls = Boolean(logQuery.data?.length);
  const hasFilters = hasCalls || numbers.length > 0 || filter !== 'all';
  const skeleton = <ListSkeleton avatar rowCount={6} />;
  useMarkCallsSeen();

  const header = (
    <TabScreenHeader
      title="Calls"
      subtitle={hasNumberChoice ? (selectedNumber?.label ?? ALL_NUMBERS_OPTION.title) : undefined}
      onSubtitlePress={hasNumberChoice ? () => setIsPickerOpen(true) : undefined}
    >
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
    </TabScreenHeader>
  );

  return (
    <>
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
                {() => (
                  <EmptyCallLog
                    filter={filter}
                    numbers={selectedNumber ? [selectedNumber] : numbers}
                  />
                )}
              </QueryContent>
            )
          }
        </QueryContent>
      </Screen>
      <PickerSheet<string | null>
        visible={isPickerOpen}
        title="Show calls for"
        options={[ALL_NUMBERS_OPTION, ...buildNumberOptions(numbers)]}
        value={selectedNumber?.id ?? null}
        onSelect={setNumberId}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
