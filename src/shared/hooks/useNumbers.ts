import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listNumbers, NUMBERS_QUERY_KEY } from '@/src/api/numbers';
import type { PhoneNumber } from '@/src/api/types';

export function omitReleasedNumbers(numbers: PhoneNumber[]): PhoneNumber[] {
  return numbers.filter(({ state }) => state !== 'released');
}

/** Marking the label tells a released number from a later one with the same label. */
function markReleasedNumbers(numbers: PhoneNumber[]): PhoneNumber[] {
  const releasedNumbers = numbers
    .filter(({ state }) => state === 'released')
    .map((number) => ({ ...number, label: `${number.label} (released)` }));
  return [...omitReleasedNumbers(numbers), ...releasedNumbers];
}

/** The numbers that the business holds and the signed-in member may use. */
export function useNumbers(): UseQueryResult<PhoneNumber[]> {
  return useQuery({
    queryKey: NUMBERS_QUERY_KEY,
    queryFn: listNumbers,
    select: omitReleasedNumbers,
  });
}

/** For calls and texts of the past: `useNumbers`, followed by the released numbers. */
export function useNumbersWithReleased(): UseQueryResult<PhoneNumber[]> {
  return useQuery({
    queryKey: NUMBERS_QUERY_KEY,
    queryFn: listNumbers,
    select: markReleasedNumbers,
  });
}
