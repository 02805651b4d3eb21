import { dehydrate, QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';

import { MAX_CONVERSATION_COUNT, selectPersistedQueries } from './cache-selection';

/** `entries` are `[queryKey, data]` pairs, from the oldest update to the newest. */
function selectQueries(entries) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  entries.forEach(([key, data = {}], index) =>
    queryClient.setQueryData(key, data, { updatedAt: index + 1 }),
  );
  return selectPersistedQueries(dehydrate(queryClient).queries);
}

test.each([
  [['calls', 'live']],
  [['conversations', 'search', 'dana']],
  [['contacts', 'search', 'dana']],
  [['timeline', 'conversation-1', 'entry-7']],
  [['permission', 'microphone']],
])('omits %j', (queryKey) => {
  expect(selectQueries([[queryKey]])).toEqual([]);
});

test('keeps only the first page of a list', () => {
  const inbox = { pages: ['first', 'second'], pageParams: [undefined, 'cursor'] };

  const [query] = selectQueries([[['conversations', 'inbox', {}], inbox]]);

  expect(query.state.data.pages).toEqual(['first']);
});

test('drops the least recent conversation past the limit', () => {
  const entries = Array.from({ length: MAX_CONVERSATION_COUNT + 1 }, (_, index) => [
    [['conversations', 'detail', `id-${index}`]],
    [['timeline', `id-${index}`, 'latest']],
  ]).flat();

  const keys = selectQueries(entries).map((query) => query.queryKey);

  expect(keys).toHaveLength(MAX_CONVERSATION_COUNT * 2);
  expect(keys.flat()).not.toContain('id-0');
});

test('keeps the session and stays under 1.25 MB for any volume of long texts', () => {
  const textCounts = fc.array(fc.integer({ min: 0, max: 400 }), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(textCounts, (counts) => {
      const timelines = counts.map((count, index) => [
        ['timeline', `id-${index}`, 'latest'],
        { pages: [Array(count).fill('漢'.repeat(1600))], pageParams: [undefined] },
      ]);

      const queries = selectQueries([[['session']], ...timelines]);

      expect(queries[0].queryKey).toEqual(['session']);
      expect(Buffer.byteLength(JSON.stringify(queries))).toBeLessThan(1_250_000);
    }),
    { seed: 1, numRuns: 15 },
  );
});
