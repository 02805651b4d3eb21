import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Call } from '@/src/api/types';
import { SectionedList } from '@/src/shared/components/SectionedList';
import { useNow } from '@/src/shared/hooks/useNow';
import { formatDay } from '@/src/shared/lib/date-time';

import { CallRow } from './CallRow';

export function CallList({ query }: { query: UseInfiniteQueryResult<Call[]> }): ReactElement {
  const now = useNow();
  return (
    <SectionedList
      query={query}
      nextPageName="older calls"
      rows={query.data ?? []}
      getSectionLabel={(call) => formatDay(call.startedAt, now)}
      renderRow={(call) => <CallRow call={call} />}
    />
  );
}
