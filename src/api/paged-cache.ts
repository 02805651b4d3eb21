import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { dropPagesBeyond, MAX_REFETCHED_ROW_COUNT } from './page-limits';

interface VersionedRow {
  id: string;
  version: number;
}

export interface Page<Row> {
  results: Row[];
  nextCursor: string | null;
}

export type PagedList<Row> = InfiniteData<Page<Row>>;

interface RowPlacement<Row> {
  /** Whether the row passes the list's filters. */
  isListed: boolean;
  /** The timestamp that the server sorts by. Ties are ordered by id. */
  getTimestamp: (row: Row) => string | null;
  /** Whether the oldest row comes first. */
  isAscending?: boolean;
}

export function getLoadedRows<Row>(list: PagedList<Row>): Row[] {
  return list.pages.flatMap((page) => page.results);
}

/** Inserts, moves or removes `row`. One beyond the loaded pages arrives with its page. */
export function applyRowToPages<Row extends VersionedRow>(
  list: PagedList<Row>,
  row: Row,
  { isListed, getTimestamp, isAscending = false }: RowPlacement<Row>,
): PagedList<Row> {
  const cachedRow = getLoadedRows(list).find(({ id }) => id === row.id);
  if (cachedRow && cachedRow.version > row.version) return list;

  const getTime = (other: Row): number => new Date(getTimestamp(other) ?? 0).getTime();
  const compareRows = (first: Row, second: Row): number =>
    (isAscending ? 1 : -1) *
    (getTime(first) - getTime(second) || first.id.localeCompare(second.id));
  const pageIndex = list.pages.findIndex(({ results, nextCursor }) => {
    const lastRow = results.at(-1);
    return nextCursor === null || (lastRow !== undefined && compareRows(row, lastRow) <= 0);
  });
  const pages = list.pages.map((page, index) => {
    const results = page.results.filter(({ id }) => id !== row.id);
    if (isListed && index === pageIndex)
      return { ...page, results: [...results, row].sort(compareRows) };
    return results.length === page.results.length ? page : { ...page, results };
  });
  return { ...list, pages };
}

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
