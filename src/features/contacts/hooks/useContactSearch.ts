import { keepPreviousData } from '@tanstack/react-query';

import { getContactListQueryKey, listContacts, type Contact } from '@/src/api/contacts';
import { useContactSnapshot } from '@/src/data/snapshots';
import { useDebouncedValue } from '@/src/shared/hooks/useDebouncedValue';
import { useOfflineFallback, type OfflineListQuery } from '@/src/shared/hooks/useOfflineFallback';
import { useCursorList } from '@/src/shared/hooks/useCursorList';
import { createSearchMatcher } from '@/src/shared/lib/search-text';

const DEBOUNCE_MS = 150;

/**
 * Lists alphabetically the contacts whose name, company or number matches `text`, or all of them
 * when it is blank. The previous result remains while the next one loads.
 */
export function useContactSearch(text: string): OfflineListQuery<Contact> {
  const debouncedText = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  // Clearing the text takes effect at once.
  const query = text.trim() && debouncedText;
  const serverQuery = useCursorList({
    queryKey: getContactListQueryKey(query),
    getPage: (cursor) => listContacts(query, cursor),
    placeholderData: keepPreviousData,
  });
  return useOfflineFallback(serverQuery, useContactSnapshot(), createSearchMatcher(query));
}
