import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { dropPagesBeyond, MAX_REFETCHED_ROW_COUNT } from './page-limits';

/** Applies `patch` to each cached query under `queryKey`, and again after a fetch in flight. */
export function patchQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  patch: (data: Data, queryKey: QueryKey) => Data,
): void {
  function patchQuery(query: Query): void {
    const { isInvalidated, dataUpdatedAt } = query.state;
    queryClient.setQueryData<Data>(query.queryKey, (data) => data && patch(data, query.queryKey), {
      // A patch renews no signed URL, so the data keeps its age.
      updatedAt: dataUpdatedAt,
    });
    // `setQueryData` clears the flag, but a query that missed events still needs its refetch.
    if (isInvalidated) query.invalidate();
  }

  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    patchQuery(query);
    // A response in flight may predate the event, and will replace the patched data.
    if (query.state.fetchStatus !== 'idle') {
      query.promise?.then(
        () => patchQuery(query),
        () => {},
      );
    }
  }
}

/** Invalidation alone does not restart a first fetch, whose response may predate the event. */
export async function restartQuery(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    dropPagesBeyond(query, MAX_REFETCHED_ROW_COUNT);
  }
  await queryClient.invalidateQueries({ queryKey });
}
