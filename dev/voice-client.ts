import { httpClient } from '@/src/api/client';
import type { MediaState, VoiceClient } from '@/src/services';

/** Tells the fake carrier when this device's media connects and disconnects. It has no audio. */
export function createFakeVoiceClient(): VoiceClient {
  const listeners = new Set<(legId: string, state: MediaState) => void>();

  function emitMediaState(legId: string, state: MediaState): void {
    listeners.forEach((listener) => listener(legId, state));
  }

  return {
    async connectLeg(legId) {
      emitMediaState(legId, 'connecting');
      try {
        await httpClient.post(`/dev/legs/${legId}/connect`);
      } catch (error) {
        emitMediaState(legId, 'disconnected');
        throw error;
      }
      emitMediaState(legId, 'connected');
    },

    async disconnectLeg(legId) {
      emitMediaState(legId, 'disconnected');
      await httpClient.post(`/dev/legs/${legId}/disconnect`);
    },

    setMuted: () => Promise.resolve(),
    setAudioRoute: () => Promise.resolve(),

    addMediaStateListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
