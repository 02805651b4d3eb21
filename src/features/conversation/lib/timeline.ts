import type { InfiniteData } from '@tanstack/react-query';

import type { TimelineEntry, TimelinePage, TimelinePageParams } from '@/src/api/timeline';

interface CachedPage extends TimelinePage {
  /** Tombstones, so that a late response or event cannot restore a removed entry. */
  removedIds?: string[];
}

/** Pages run from newest to oldest. `listEntries` orders and deduplicates their entries. */
export type Timeline = InfiniteData<CachedPage, TimelinePageParams>;

export type TimelineChange = { entry: TimelineEntry } | { removedId: string };

/** Compares text, since `Date` drops microseconds. The server omits a fraction of zero. */
export function compareTimestamps(first: string, second: string): number {
  const [firstKey, secondKey] = [first.replace('Z', ''), second.replace('Z', '')];
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

function compareEntries(first: TimelineEntry, second: TimelineEntry): number {
  return (
    compareTimestamps(first.occurredAt, second.occurredAt) ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

/** Returns the highest version of each entry that has not been removed, oldest first. */
export function listEntries({ pages }: Timeline): TimelineEntry[] {
  const entriesById = new Map<string, TimelineEntry>();
  for (const entry of pages.flatMap((page) => page.results)) {
    if (entry.version > (entriesById.get(entry.id)?.version ?? -1))
      entriesById.set(entry.id, entry);
  }
  for (const id of pages.flatMap((page) => page.removedIds ?? [])) entriesById.delete(id);
  return [...entriesById.values()].sort(compareEntries);
}

/** An entry outside the loaded range would hide a gap, and arrives with its own page. */
function isInLoadedRange({ pages }: Timeline, entry: TimelineEntry): boolean {
  const entries = pages.flatMap((page) => page.results);
  const isTooOld =
    !!pages.at(-1)?.nextCursor && entries.every((other) => compareEntries(entry, other) < 0);
  const isTooNew =
    !!pages[0]?.previousCursor && entries.every((other) => compareEntries(entry, other) > 0);
  return !isTooOld && !isTooNew;
}

function updatePage(
  timeline: Timeline,
  pageIndex: number,
  update: (page: CachedPage) => Partial<CachedPage>,
): Timeline {
  const pages = timeline.pages.map((page, index) =>
    index === pageIndex ? { ...page, ...update(page) } : page,
  );
  return { ...timeline, pages };
}

/** Changes are idempotent and commutative, so they may be applied in any order, repeatedly. */
export function applyChange(timeline: Timeline, change: TimelineChange): Timeline {
  if ('removedId' in change) {
    return updatePage(timeline, 0, ({ removedIds = [] }) => ({
      removedIds: [...new Set([...removedIds, change.removedId])],
    }));
  }

  const { entry } = change;
  if (!isInLoadedRange(timeline, entry)) return timeline;
  // The entry joins the page that spans its time, so that dropping old pages leaves no gap.
  const pageIndex = timeline.pages.findIndex(({ results }) =>
    results.some((other) => compareEntries(other, entry) <= 0),
  );
  return updatePage(timeline, pageIndex < 0 ? timeline.pages.length - 1 : pageIndex, (page) => {
    const isCurrent = page.results.some(
      (other) => other.id === entry.id && other.version >= entry.version,
    );
    return isCurrent
      ? {}
      : { results: [...page.results.filter((other) => other.id !== entry.id), entry] };
  });
}
