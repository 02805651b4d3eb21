import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMenus, MENUS_QUERY_KEY, type Menu } from '@/src/api/menus';

export function useMenus(): UseQueryResult<Menu[]> {
  return useQuery({ queryKey: MENUS_QUERY_KEY, queryFn: listMenus });
}
