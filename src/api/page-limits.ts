/** A refetch requests every cached page of a list in turn. These limits bound its request count. */

import type { InfiniteData, Query } from '@tanstack/react-query';

/** The rows kept of a list that is closed, or scrolled back to its start. */
export const RETAINED_ROW_COUNT = 60;
/** A reader beyond this row loses their position when the list must be refetched. */
export const MAX_REFETCHED_ROW_COUNT = 500;

type Pages = InfiniteData<{ results: unknown[] }>;

/** Drops the pages after the one that holds row `rowCount`. Returns `list` if there are none. */
export function keepFirstRows<List extends Pages>(list: List, rowCount: number): List {
  let keptRowCount = 0;
  const pageCount =
    list.pages.findIndex(({ results }) => (keptRowCount += results.length) >= rowCount) + 1;
  if (pageCount === 0 || pageCount === list.pages.length) return list;
  return {
    ...list,
    pages: list.pages.slice(0, pageCount),
    pageParams: list.pageParams.slice(0, pageCount),
  };
}

function isPaged(data: unknown): data is Pages {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

export function hasPagesBeyond({ state: { data } }: Query, rowCount: number): boolean {
  return isPaged(data) && keepFirstRows(data, rowCount) !== data;
}

/** Applies `keepFirstRows` to a paged query. Unlike `setQueryData`, it leaves stale data stale. */
export function dropPagesBeyond(query: Query, rowCount: number): void {
  if (hasPagesBeyond(query, rowCount)) {
    query.setState({ data: keepFirstRows(query.state.data as Pages, rowCount) });
  }
}
