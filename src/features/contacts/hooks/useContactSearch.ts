import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { getContactListQueryKey, listContacts, type Contact } from '@/src/api/contacts';
import { useDebouncedValue } from '@/src/shared/hooks/useDebouncedValue';

const DEBOUNCE_MS = 150;

/**
 * Lists alphabetically the contacts whose name, company or number matches `text`, or all of them
 * when it is blank. The previous result remains while the next one loads.
 */
export function useContactSearch(text: string): UseInfiniteQueryResult<Contact[]> {
  const debouncedText = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  // Clearing the text takes effect at once.
  const query = text.trim() && debouncedText;
  return useInfiniteQuery({
    queryKey: getContactListQueryKey(query),
    queryFn: ({ pageParam }) => listContacts(query, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
    placeholderData: keepPreviousData,
  });
}
