import { useMembers } from '@/src/shared/hooks/useMembers';

import type { TargetDirectory } from '../lib/targets';
import { useMenus } from './useMenus';
import { useRingGroups } from './useRingGroups';

/** Each list is empty until it has loaded. */
export function useTargetDirectory(): TargetDirectory {
  return {
    members: useMembers().data ?? [],
    groups: useRingGroups().data ?? [],
    menus: useMenus().data ?? [],
  };
}
