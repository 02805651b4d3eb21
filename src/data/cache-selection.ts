import { partialMatchKey, type DehydratedState, type QueryKey } from '@tanstack/react-query';

import { CALL_LOG_QUERY_KEY, CALL_SUMMARY_QUERY_KEY } from '@/src/api/calls';
import { CHECKLIST_QUERY_KEY } from '@/src/api/checklist';
import { getContactListQueryKey } from '@/src/api/contacts';
import {
  getConversationQueryKey,
  INBOX_QUERY_KEY,
  INBOX_SUMMARY_QUERY_KEY,
} from '@/src/api/conversations';
import { MEMBERS_QUERY_KEY } from '@/src/api/members';
import { MEMOS_QUERY_KEY } from '@/src/api/memos';
import { NUMBERS_QUERY_KEY } from '@/src/api/numbers';
import { SAVED_REPLIES_QUERY_KEY } from '@/src/api/saved-replies';
import { SCHEDULE_QUERY_KEY } from '@/src/api/schedule';
import { getScheduleQueryKey } from '@/src/api/scheduled-texts';
import { SESSION_QUERY_KEY } from '@/src/api/session';

type DehydratedQuery = DehydratedState['queries'][number];

export const MAX_CONVERSATION_COUNT = 20;
const MAX_MEMO_LIST_COUNT = 50;
/** In UTF-16 code units of at most 3 bytes each. Android cannot read a row over 2 MB. */
const MAX_CACHE_LENGTH = 400_000;

/** Key prefixes, in order of priority. */
const LIST_QUERY_KEYS: QueryKey[] = [
  SESSION_QUERY_KEY,
  MEMBERS_QUERY_KEY,
  NUMBERS_QUERY_KEY,
  CHECKLIST_QUERY_KEY,
  INBOX_SUMMARY_QUERY_KEY,
  INBOX_QUERY_KEY,
  CALL_SUMMARY_QUERY_KEY,
  CALL_LOG_QUERY_KEY,
  SAVED_REPLIES_QUERY_KEY,
  SCHEDULE_QUERY_KEY,
  getContactListQueryKey(''),
];

/** The prefixes of every key that `selectPersistedQueries` can return. */
export const PERSISTED_QUERY_KEYS: QueryKey[] = [
  ...LIST_QUERY_KEYS,
  ['conversations', 'detail'],
  ['timeline'],
  ['scheduled-texts'],
  MEMOS_QUERY_KEY,
];

function isLatestTimeline({ queryKey }: DehydratedQuery): boolean {
  return queryKey[0] === 'timeline' && queryKey[2] === 'latest';
}

function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: [null] } : data;
}

/** A restored query shows its data, even if its last refetch failed, and is refetched on use. */
function prepareQuery(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: keepFirstPage(query.state.data),
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      fetchMeta: null,
      fetchStatus: 'idle',
      isInvalidated: true,
    },
  };
}

/** Selects the lists and the recent conversations and memos that fit in `MAX_CACHE_LENGTH`. */
export function selectPersistedQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  const newestFirst = [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const findQueries = (prefix: QueryKey): DehydratedQuery[] =>
    newestFirst.filter(({ queryKey }) => partialMatchKey(queryKey, prefix));

  const conversationQueries = newestFirst
    .filter(isLatestTimeline)
    .slice(0, MAX_CONVERSATION_COUNT)
    .flatMap((timeline) => [
      ...findQueries(getConversationQueryKey(String(timeline.queryKey[1]))),
      timeline,
      ...findQueries(getScheduleQueryKey(String(timeline.queryKey[1]))),
    ]);

  const memoQueries = findQueries(MEMOS_QUERY_KEY).slice(0, MAX_MEMO_LIST_COUNT);

  let remainingLength = MAX_CACHE_LENGTH;
  return [...LIST_QUERY_KEYS.flatMap(findQueries), ...conversationQueries, ...memoQueries]
    .map(prepareQuery)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
}
