import { INVOICES_QUERY_KEY, listInvoices, type Invoice } from '@/src/api/billing';
import { useCursorList, type PagedQuery } from '@/src/shared/hooks/useCursorList';

export function useInvoices(): PagedQuery<Invoice> {
  return useCursorList({
    queryKey: INVOICES_QUERY_KEY,
    getPage: listInvoices,
  });
}
