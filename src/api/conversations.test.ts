import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';

import { buildConversation } from '@/test/factories';

import { INBOX_QUERY_KEY, updateCachedConversation } from './conversations';
import { getLoadedRows } from './paged-cache';

const NEEDS_REPLY_KEY = [...INBOX_QUERY_KEY, { filter: 'needs_reply' }];
const buildWaitingConversation = (day, overrides = {}) =>
  buildConversation({ id: `day-${day}`, waitingSince: `2027-01-0${day}T17:00:00Z`, ...overrides });

function listIdsAfterUpdates(firstPage, updates) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(NEEDS_REPLY_KEY, { pages: [firstPage], pageParams: [undefined] });
  updates.forEach((conversation) => updateCachedConversation(queryClient, conversation));
  return getLoadedRows(queryClient.getQueryData(NEEDS_REPLY_KEY)).map(({ id }) => id);
}

test('updates in any order leave the unanswered conversations, longest wait first', () => {
  const updates = [
    ...[1, 2, 3, 4].map((day) => buildWaitingConversation(day)),
    buildWaitingConversation(2, { version: 2, waitingSince: null }),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(updates, { minLength: updates.length }), (shuffledUpdates) => {
      const ids = listIdsAfterUpdates({ results: [], nextCursor: null }, shuffledUpdates);

      expect(ids).toEqual(['day-1', 'day-3', 'day-4']);
    }),
    { seed: 1 },
  );
});

test('a wait shorter than the loaded ones is left for its own page', () => {
  const firstPage = { results: [buildWaitingConversation(1)], nextCursor: 'cursor' };

  expect(listIdsAfterUpdates(firstPage, [buildWaitingConversation(2)])).toEqual(['day-1']);
});
