import { createContext, use, useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';

import type { EventSocket } from '@/src/api/socket';
import type { SocketEvents } from '@/src/api/types';

export const SocketContext = createContext<EventSocket | null>(null);

/** Calls `handler` for each `name` event while the component is mounted. */
export function useSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  handler: (payload: SocketEvents[Name]) => void,
): void {
  // socket.io's listener type cannot be resolved for a generic event name.
  const socket = use(SocketContext) as Socket | null;
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (payload: SocketEvents[Name]): void => handleEvent(payload);
    socket?.on<string>(name, listener);
    return () => {
      socket?.off<string>(name, listener);
    };
  }, [socket, name]);
}
