import type { Href } from 'expo-router';

import type { PhoneNumber } from '@/src/api/types';
import { useMenus } from '@/src/features/receptionist/hooks/useMenus';
import { useRingGroups } from '@/src/features/receptionist/hooks/useRingGroups';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { formatQuantity } from '@/src/shared/lib/quantity';
import type { IconName } from '@/src/shared/ui/Icon';

const EMPTY_SUMMARY = 'None yet';

interface SetupLink {
  title: string;
  icon: IconName;
  href: Href;
  /** Undefined until the list has loaded. */
  summary: string | undefined;
}

function describeItemCount(items: unknown[] | undefined, noun: string): string | undefined {
  if (!items) return undefined;
  if (items.length === 0) return EMPTY_SUMMARY;
  return formatQuantity(items.length, noun);
}

/** Counts the numbers in the state that the owner most needs to know about. */
function describeNumbers(numbers: PhoneNumber[]): string {
  for (const state of ['suspended', 'active', 'porting', 'pending'] as const) {
    const count = numbers.filter((number) => number.state === state).length;
    if (count > 0) return `${count} ${state}`;
  }
  return EMPTY_SUMMARY;
}

/** The owner's set-up screens, each with the size of its list. */
export function useSetupLinks(): SetupLink[] {
  const numbers = useNumbers().data;
  const menus = useMenus().data;
  const ringGroups = useRingGroups().data;
  return [
    {
      title: 'Numbers',
      icon: 'phone-classic',
      href: '/numbers',
      summary: numbers && describeNumbers(numbers),
    },
    {
      title: 'Receptionist',
      icon: 'room-service-outline',
      href: '/menus',
      summary: describeItemCount(menus, 'menu'),
    },
    {
      title: 'Ring groups',
      icon: 'account-multiple-outline',
      href: '/ring-groups',
      summary: describeItemCount(ringGroups, 'group'),
    },
  ];
}
