import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPort, listPorts, PORTS_QUERY_KEY, type Port } from '@/src/api/ports';

export function usePorts(): UseQueryResult<Port[]> {
  return useQuery({ queryKey: PORTS_QUERY_KEY, queryFn: listPorts });
}

export function usePort(portId: string): UseQueryResult<Port> {
  return useQuery({ queryKey: [...PORTS_QUERY_KEY, portId], queryFn: () => getPort(portId) });
}
