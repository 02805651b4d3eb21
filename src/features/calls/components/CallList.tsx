import type { ReactElement } from 'react';

import type { Call } from '@/src/api/types';
import { SectionedList } from '@/src/shared/components/SectionedList';
import { useNow } from '@/src/shared/hooks/useNow';
import type { PagedQuery } from '@/src/shared/hooks/useCursorList';
import { formatDay } from '@/src/shared/lib/date-time';

import { CallRow } from './CallRow';

interface CallListProps {
  query: PagedQuery<Call>;
  header: ReactElement | null;
}

export function CallList({ query, header }: CallListProps): ReactElement {
  const now = useNow();
  return (
    <SectionedList
      query={query}
      ListHeaderComponent={header}
      nextPageName="older calls"
      rows={query.data ?? []}
      getSectionLabel={(call) => formatDay(call.startedAt, now)}
      renderRow={(call) => <CallRow call={call} />}
    />
  );
}
