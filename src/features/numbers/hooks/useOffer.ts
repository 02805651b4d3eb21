import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getOffer, OFFER_QUERY_KEY, type Offer } from '@/src/api/billing';
import { useServices } from '@/src/services';

import { redeemUnverifiedReceipts } from '../lib/purchase';

/** The slot for the next number. `isPaid` accounts for receipts from an earlier launch. */
export function useOffer(): UseQueryResult<Offer> {
  const { billing } = useServices();
  return useQuery({
    queryKey: OFFER_QUERY_KEY,
    queryFn: async () => {
      await redeemUnverifiedReceipts(billing);
      return getOffer();
    },
    staleTime: 0,
  });
}
