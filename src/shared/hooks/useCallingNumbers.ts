import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PhoneNumber } from '@/src/api/types';

import { useNumbers } from './useNumbers';

const useCallFromStore = create<{ numberId: string | null }>()(
  persist(() => ({ numberId: null as string | null }), {
    name: 'deskbell.call-from',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

interface CallingNumbers {
  /** The numbers that can place a call, or undefined until they have loaded. */
  numbers: PhoneNumber[] | undefined;
  /** The last choice on this phone if it is still usable, or else the first number. */
  selectedNumber: PhoneNumber | undefined;
  selectNumber: (numberId: string) => void;
}

export function useCallingNumbers(): CallingNumbers {
  const numbers = useNumbers().data?.filter((number) => number.state === 'active');
  const selectedId = useCallFromStore((state) => state.numberId);
  return {
    numbers,
    selectedNumber: numbers?.find((number) => number.id === selectedId) ?? numbers?.[0],
    selectNumber: (numberId) => useCallFromStore.setState({ numberId }),
  };
}
