import type { InfiniteData } from '@tanstack/react-query';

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
