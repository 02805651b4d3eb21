import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { PhoneNumber } from '@/src/api/types';

import { omitReleasedNumbers, useNumbersWithReleased } from './useNumbers';

export interface NumberFilter {
  /** Includes released numbers, whose calls and texts are still listed. */
  numbersQuery: UseQueryResult<PhoneNumber[]>;
  /** The numbers to choose from. Empty unless the member has several. */
  options: PhoneNumber[];
  /** Undefined means all numbers, also once the member has lost access to the chosen one. */
  selectedNumber: PhoneNumber | undefined;
  /** The chosen number, or else every number that the business still holds. */
  includedNumbers: PhoneNumber[];
  selectNumber: (numberId: string | null) => void;
}

export function useNumberFilter(): NumberFilter {
  const [numberId, selectNumber] = useState<string | null>(null);
  const numbersQuery = useNumbersWithReleased();
  const numbers = numbersQuery.data ?? [];
  const options = numbers.length > 1 ? numbers : [];
  const selectedNumber = options.find(({ id }) => id === numberId);
  const includedNumbers = selectedNumber ? [selectedNumber] : omitReleasedNumbers(numbers);
  return { numbersQuery, options, selectedNumber, includedNumbers, selectNumber };
}
