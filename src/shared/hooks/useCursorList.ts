import {
  useInfiniteQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { dropPagesBeyond, hasPagesBeyond, RETAINED_ROW_COUNT } from '@/src/api/page-limits';
import { getLoadedRows, type Page } from '@/src/api/paged-cache';

export type PagedQuery<Row> = UseInfiniteQueryResult<Row[]> & {
  /** Call when the list is back at its start. Stale rows are then refetched. */
  dropDistantPages: () => void;
};

interface CursorListOptions<Row> extends Pick<
  UseInfiniteQueryOptions<Page<Row>, Error, Row[], QueryKey, string | undefined>,
  'queryKey' | 'staleTime' | 'placeholderData'
> {
  getPage: (cursor: string | undefined) => Promise<Page<Row>>;
}

/** Loads a list by cursor. Its data is the rows of the loaded pages. */
export function useCursorList<Row>({
  getPage,
  ...options
}: CursorListOptions<Row>): PagedQuery<Row> {
  const queryClient = useQueryClient();
  const result = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: getLoadedRows,
    // Sharing compares by index, so one inserted row would copy and re-render every later one.
    structuralSharing: false,
  });

  function dropDistantPages(): void {
    const query = queryClient.getQueryCache().find({ queryKey: options.queryKey });
    if (!query || !hasPagesBeyond(query, RETAINED_ROW_COUNT)) return;
    dropPagesBeyond(query, RETAINED_ROW_COUNT);
    // A request in flight would restore the dropped pages, and `refetch` cancels it.
    if (query.isStale() || query.state.fetchStatus !== 'idle') void result.refetch();
  }

  return { ...result, dropDistantPages };
}
