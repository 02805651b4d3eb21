import type { Href } from 'expo-router';

import { useMenus } from '@/src/features/receptionist/hooks/useMenus';
import { useRingGroups } from '@/src/features/receptionist/hooks/useRingGroups';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import type { IconName } from '@/src/shared/ui/Icon';

interface SetupLink {
  title: string;
  icon: IconName;
  href: Href;
  /** Undefined until the list has loaded. */
  summary: string | undefined;
}

function formatCount(items: unknown[] | undefined, noun: string): string | undefined {
  if (!items) return undefined;
  if (items.length === 0) return 'None yet';
  return `${items.length} ${noun}${items.length === 1 ? '' : 's'}`;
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
      summary: formatCount(numbers, 'number'),
    },
    {
      title: 'Receptionist',
      icon: 'room-service-outline',
      href: '/menus',
      summary: formatCount(menus, 'menu'),
    },
    {
      title: 'Ring groups',
      icon: 'account-multiple-outline',
      href: '/ring-groups',
      summary: formatCount(ringGroups, 'group'),
    },
  ];
}
