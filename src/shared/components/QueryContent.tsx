import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage, isNoConnectionError, NO_CONNECTION_MESSAGE } from '@/src/api/errors';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
  refetch: () => unknown;
};

export function isQueryOffline(query: Query<unknown>): boolean {
  return query.isPaused || isNoConnectionError(query.error);
}

/** Describes why `query` has no data, or returns null while it is still loading. */
export function getLoadFailure(query: Query<unknown>): { title: string; message: string } | null {
  if (isQueryOffline(query)) {
    return { title: NO_CONNECTION_MESSAGE, message: 'Check your connection and try again.' };
  }
  return query.error && { title: 'We couldn’t load this', message: getErrorMessage(query.error) };
}

interface QueryContentProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. Cached data outlives a failed refetch. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  const failure = getLoadFailure(query);
  if (!failure) return skeleton;
  return (
    <EmptyState
      {...failure}
      icon="cloud-off-outline"
      tone="error"
      action={{ label: 'Retry', icon: 'refresh', onPress: query.refetch }}
    />
  );
}
