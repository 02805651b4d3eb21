import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { INVOICES_QUERY_KEY, listInvoices, type Invoice } from '@/src/api/billing';

export function useInvoices(): UseInfiniteQueryResult<Invoice[]> {
  return useInfiniteQuery({
    queryKey: INVOICES_QUERY_KEY,
    queryFn: ({ pageParam }) => listInvoices(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: (list) => list.pages.flatMap((page) => page.results),
  });
}
