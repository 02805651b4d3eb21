import { useQuery } from '@tanstack/react-query';

import { listPorts, PORTS_QUERY_KEY } from '@/src/api/ports';
import type { PhoneNumber } from '@/src/api/types';

/** A number stays `porting` until it is paid for, but can be released once its port completes. */
export function useCanRelease(number: PhoneNumber): boolean {
  const isPorting = number.state === 'porting';
  const { data: ports = [] } = useQuery({
    queryKey: PORTS_QUERY_KEY,
    queryFn: listPorts,
    enabled: isPorting,
  });
  return (
    !isPorting || ports.some((port) => port.numberId === number.id && port.state === 'completed')
  );
}
