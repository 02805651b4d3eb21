import { focusManager, InfiniteQueryObserver, onlineManager } from '@tanstack/react-query';

import { keepFirstRows, MAX_REFETCHED_ROW_COUNT, RETAINED_ROW_COUNT } from './page-limits';
import { getLoadedRows } from './paged-cache';
import { createQueryClient } from './query-client';
import { restartQuery } from './query-updates';

const PAGE_SIZE = 20;
const QUERY_KEY = ['rows'];

function buildList(pageSizes) {
  return {
    pages: pageSizes.map((size, index) => ({
      results: Array(size).fill({}),
      nextCursor: index + 1,
    })),
    pageParams: pageSizes.map((_, index) => index),
  };
}

function observeList(rowCount) {
  const queryClient = createQueryClient();
  queryClient.mount();
  const queryFn = jest.fn(async () => buildList([PAGE_SIZE]).pages[0]);
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn,
    initialData: buildList(Array(rowCount / PAGE_SIZE).fill(PAGE_SIZE)),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextCursor,
  });
  return { queryClient, queryFn, unsubscribe: observer.subscribe(() => {}) };
}

const getRowCount = (queryClient) => getLoadedRows(queryClient.getQueryData(QUERY_KEY)).length;

beforeEach(() => jest.useFakeTimers());

test.each([
  [[20, 20, 20], 20, 1],
  [[20, 20, 20], 21, 2],
  [[0, 1, 20, 20], 20, 3],
  [[20, 20], 60, 2],
])('of pages sized %j, the first %i rows keep %i', (pageSizes, rowCount, expectedPageCount) => {
  expect(keepFirstRows(buildList(pageSizes), rowCount)).toEqual(
    buildList(pageSizes.slice(0, expectedPageCount)),
  );
});

test('a restart requests a bounded number of pages', async () => {
  const { queryClient, queryFn } = observeList(10_000);

  await restartQuery(queryClient, QUERY_KEY);

  expect(queryFn).toHaveBeenCalledTimes(MAX_REFETCHED_ROW_COUNT / PAGE_SIZE);
});

test('a restart keeps every row within the limit', async () => {
  const { queryClient } = observeList(200);

  await restartQuery(queryClient, QUERY_KEY);

  expect(getRowCount(queryClient)).toBe(200);
});

describe.each([
  ['focus', (isFocused) => focusManager.setFocused(isFocused)],
  ['the network', (isOnline) => onlineManager.setOnline(isOnline)],
])('when %s returns', (_, setAvailable) => {
  test.each([
    [40, 2],
    [10_000, 0],
  ])('a stale list of %i rows requests %i pages', async (rowCount, expectedRequestCount) => {
    const { queryFn } = observeList(rowCount);
    setAvailable(false);
    await jest.advanceTimersByTimeAsync(60_000);

    setAvailable(true);
    await jest.advanceTimersByTimeAsync(1);

    expect(queryFn).toHaveBeenCalledTimes(expectedRequestCount);
  });
});

test('a closed list keeps only its first rows', () => {
  const { queryClient, unsubscribe } = observeList(10_000);

  unsubscribe();

  expect(getRowCount(queryClient)).toBe(RETAINED_ROW_COUNT);
});

test('an invalidated list stays invalidated when it is closed', async () => {
  const { queryClient, unsubscribe } = observeList(200);
  await queryClient.invalidateQueries({ refetchType: 'none' });

  unsubscribe();

  expect(queryClient.getQueryState(QUERY_KEY).isInvalidated).toBe(true);
});
