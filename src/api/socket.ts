import { io, type Socket } from 'socket.io-client';

import { API_URL } from './client';
import type { SocketEvents } from './types';

type SocketListeners = {
  [Name in keyof SocketEvents]: (payload: SocketEvents[Name]) => void;
};

export type EventSocket = Socket<SocketListeners, Record<string, never>>;

export const MAX_RECONNECTION_DELAY_MS = 10_000;

/** Creates an unconnected socket. Once connected, it reconnects with exponential backoff. */
export function createSocket(token: string): EventSocket {
  return io(API_URL, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    timeout: 10_000,
    reconnectionDelay: 500,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
}
