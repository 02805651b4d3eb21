import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';

import { flushUpdates } from './flush-updates';

/** The part of socket.io's client that the app uses. It connects only when a test says so. */
class FakeSocket extends EventEmitter {
  connected = false;
  /** True while socket.io would keep reconnecting by itself. */
  active = false;

  connect = jest.fn(() => {
    this.active = true;
    return this;
  });

  disconnect = jest.fn(() => {
    this.connected = this.active = false;
    return this;
  });

  off(name, listener) {
    return name ? super.off(name, listener) : this.removeAllListeners();
  }
}

let currentSocket;

/** Replaces socket.io-client's `io`. */
export const io = jest.fn(() => (currentSocket = new FakeSocket()));

export function getSocket() {
  return currentSocket;
}

/** Delivers a server event, or one of socket.io's own, such as "connect", to the app. */
export async function emitSocketEvent(name, payload = undefined) {
  if (name === 'connect' || name === 'disconnect') currentSocket.connected = name === 'connect';
  act(() => void currentSocket.emit(name, payload));
  await flushUpdates();
}
