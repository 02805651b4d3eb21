import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { createSocket } from '@/src/api/socket';
import { SocketContext } from '@/src/shared/hooks/useSocketEvent';
import { useSessionStore } from '@/src/stores/session-store';

import { maintainConnection } from './maintain-connection';

export function RealtimeProvider({ children }: PropsWithChildren): ReactElement {
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.token);
  const socket = useMemo(() => (token ? createSocket(token) : null), [token]);

  useEffect(() => {
    if (socket) return maintainConnection(socket, queryClient);
  }, [socket, queryClient]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
