import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { CallFilter } from '@/src/api/calls';
import { ChecklistCard } from '@/src/features/checklist/components/ChecklistCard';
import { NumberFilterHeader } from '@/src/shared/components/NumberFilterHeader';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { SnapshotNotice } from '@/src/shared/components/SnapshotNotice';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { useDebouncedValue } from '@/src/shared/hooks/useDebouncedValue';
import { useNumberFilter } from '@/src/shared/hooks/useNumberFilter';
import { useRefreshControl } from '@/src/shared/hooks/useRefreshControl';
import { Screen } from '@/src/shared/layout/Screen';
import { Button } from '@/src/shared/ui/Button';
import { FloatingButton } from '@/src/shared/ui/FloatingButton';
import { sizes, spacing } from '@/src/theme';

import { useCallLog } from '../hooks/useCallLog';
import { useMarkCallsSeen } from '../hooks/useUnseenCalls';
import { CallList } from './CallList';
import { CallLogControls } from './CallLogControls';
import { EmptyCallLog } from './EmptyCallLog';

const SEARCH_DEBOUNCE_MS = 250;
const DIALPAD_ACTION = {
  icon: 'dialpad',
  label: 'Dialpad',
  onPress: () => router.navigate('/dialpad'),
} as const;

export function CallsScreen(): ReactElement {
  const [selectedFilter, setSelectedFilter] = useState<CallFilter>('all');
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const trimmedText = searchText?.trim() || undefined;
  const debouncedText = useDebouncedValue(trimmedText, SEARCH_DEBOUNCE_MS);
  // Clearing the text takes effect at once.
  const query = trimmedText && debouncedText;
  // The search field hides the chips, so a hidden filter does not narrow its results.
  const filter = isSearching ? 'all' : selectedFilter;
  const numberFilter = useNumberFilter();
  const { numbersQuery, selectedNumber, includedNumbers } = numberFilter;
  const logQuery = useCallLog({ filter, numberId: selectedNumber?.id, query });
  const hasCalls = Boolean(logQuery.data?.length);
  const hasControls = hasCalls || isSearching || includedNumbers.length > 0 || filter !== 'all';
  const skeleton = <ListSkeleton avatar rowCount={6} />;
  const notice = logQuery.partialRowCount ? (
    <SnapshotNotice scope={`the newest ${logQuery.partialRowCount} calls`} />
  ) : null;
  const hasChecklist = filter === 'all' && !isSearching;
  const isAwaitingNumber =
    !!numbersQuery.data && includedNumbers.every(({ state }) => state === 'porting');
  // A floating button would cover the empty state's actions. Emergency calls need no number.
  const isDialpadInline = isAwaitingNumber && !hasCalls && !isSearching;
  const hasFloatingButton = !isSearching && !isDialpadInline;
  const refreshControl = useRefreshControl(() =>
    Promise.all([logQuery.refetch(), numbersQuery.refetch()]),
  );
  useMarkCallsSeen();

  const header = (
    <NumberFilterHeader title="Calls" pickerTitle="Show calls for" numberFilter={numberFilter}>
      {hasControls && (
        <CallLogControls
          filter={filter}
          onFilterChange={setSelectedFilter}
          searchText={searchText}
          onSearchTextChange={setSearchText}
        />
      )}
    </NumberFilterHeader>
  );

  return (
    <Screen
      header={header}
      // A change of `scroll` would remount the header, and the search field would lose its focus.
      scroll={false}
      floatingButton={hasFloatingButton && <FloatingButton {...DIALPAD_ACTION} />}
    >
      {hasCalls ? (
        <CallList
          key={`${filter}:${selectedNumber?.id}:${query}`}
          query={logQuery}
          header={
            <>
              {hasChecklist && <ChecklistCard style={styles.listChecklist} />}
              {notice}
            </>
          }
        />
      ) : (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.state, hasFloatingButton && styles.buttonClearance]}
        >
          {hasChecklist && <ChecklistCard />}
          {notice}
          <QueryContent query={logQuery} skeleton={skeleton}>
            {() => (
              <QueryContent query={numbersQuery} skeleton={skeleton}>
                {() => <EmptyCallLog filter={filter} query={query} numbers={includedNumbers} />}
              </QueryContent>
            )}
          </QueryContent>
          {isDialpadInline && <Button variant="text" {...DIALPAD_ACTION} />}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listChecklist: { marginTop: spacing.lg },
  state: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  buttonClearance: { paddingBottom: sizes.floatingButtonClearance },
});
