import type { ReactElement } from 'react';

import type { InboxFilter } from '@/src/api/conversations';
import { NoNumbersState } from '@/src/features/numbers/components/NoNumbersState';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import type { NumberFilter } from '@/src/shared/hooks/useNumberFilter';

import { useInbox } from '../hooks/useInbox';
import { INBOX_FILTERS } from '../lib/filters';
import { ConversationList } from './ConversationList';
import { InboxSkeleton } from './InboxSkeleton';
import { ListPlaceholder } from './ListPlaceholder';

interface InboxContentProps {
  filter: InboxFilter;
  numberFilter: NumberFilter;
}

export function InboxContent({ filter, numberFilter }: InboxContentProps): ReactElement {
  const { numbersQuery, selectedNumber } = numberFilter;
  const inboxQuery = useInbox({ filter, numberId: selectedNumber?.id });

  // Every loaded row can leave a filter while older pages still hold some.
  if (inboxQuery.data?.length || inboxQuery.hasNextPage) {
    return (
      <ConversationList
        key={`${filter}:${selectedNumber?.id}`}
        filter={filter}
        query={inboxQuery}
      />
    );
  }
  return (
    <ListPlaceholder onRefresh={() => Promise.all([inboxQuery.refetch(), numbersQuery.refetch()])}>
      <QueryContent query={inboxQuery} skeleton={<InboxSkeleton />}>
        {() => (
          <QueryContent query={numbersQuery} skeleton={<InboxSkeleton />}>
            {(numbers) =>
              numbers.length > 0 ? (
                <EmptyState {...INBOX_FILTERS[filter].emptyState} />
              ) : (
                <NoNumbersState />
              )
            }
          </QueryContent>
        )}
      </QueryContent>
    </ListPlaceholder>
  );
}
