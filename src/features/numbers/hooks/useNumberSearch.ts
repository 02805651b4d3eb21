import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  AVAILABLE_NUMBERS_QUERY_KEY,
  searchNumbers,
  type AvailableNumber,
} from '@/src/api/numbers';

const DEBOUNCE_MS = 300;
/** An area code after an optional country code, or two letters of a city. */
const SEARCHABLE_PATTERN = /[02-9]\D*\d\D*\d|\p{L}.*\p{L}/u;

/** Searches once typing pauses. Returns null while `text` is too short to search for. */
export function useNumberSearch(text: string): UseQueryResult<AvailableNumber[]> | null {
  const query = text.trim();
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const isSearchable = SEARCHABLE_PATTERN.test(query);
  const search = useQuery({
    queryKey: [...AVAILABLE_NUMBERS_QUERY_KEY, query],
    queryFn: () => searchNumbers(query),
    enabled: isSearchable && query === debouncedQuery,
  });
  return isSearchable ? search : null;
}
