import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  AVAILABLE_NUMBERS_QUERY_KEY,
  searchNumbers,
  type AvailableNumber,
} from '@/src/api/numbers';
import { useDebouncedValue } from '@/src/shared/hooks/useDebouncedValue';

const DEBOUNCE_MS = 300;
/** An area code after an optional country code, or two letters of a city. */
const SEARCHABLE_PATTERN = /[02-9]\D*\d\D*\d|\p{L}.*\p{L}/u;

/** Searches once typing pauses. Returns null while `text` is too short to search for. */
export function useNumberSearch(text: string): UseQueryResult<AvailableNumber[]> | null {
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);

  const isSearchable = SEARCHABLE_PATTERN.test(query);
  const search = useQuery({
    queryKey: [...AVAILABLE_NUMBERS_QUERY_KEY, query],
    queryFn: () => searchNumbers(query),
    enabled: isSearchable && query === debouncedQuery,
  });
  return isSearchable ? search : null;
}
