import { createAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import { Vibration } from 'react-native';

import type { CallLeg } from '@/src/api/calls';
import { useServices } from '@/src/services';
import { useIsAppActive } from '@/src/shared/hooks/useIsAppActive';
import { setAudioMode } from '@/src/shared/lib/audio-session';

import { markLegEnded } from '../lib/live-call-store';

const RINGTONE: number = require('@/assets/sounds/ringtone.wav');
const VIBRATION_PATTERN_MS = [0, 1200, 1800];
/** Exceeds the longest ring time, 60 s, so it applies only when the leg's end was not received. */
const RING_TIMEOUT_MS = 65_000;

/** Rings and vibrates for as long as `leg` is given. In the background, the push rings instead. */
export function useRinging(leg: CallLeg | undefined): void {
  const { notifications } = useServices();
  const isAppActive = useIsAppActive();
  const legId = leg?.id;
  const callId = leg?.call.id;
  const shouldRing = leg !== undefined && isAppActive;

  useEffect(() => {
    if (!shouldRing) return;
    void setAudioMode('ringtone');
    // Otherwise iOS deactivates the audio session 100 ms after the pause, as the call connects.
    const player = createAudioPlayer(RINGTONE, { keepAudioSessionActive: true });
    player.loop = true;
    // Playback starts once loaded, so that a ring that stops early leaves no pending request.
    const loadSubscription = player.addListener('playbackStatusUpdate', ({ isLoaded }) => {
      if (!isLoaded) return;
      loadSubscription.remove();
      try {
        player.play();
      } catch {
        // iOS can refuse the audio session during a phone call. The vibration continues.
      }
    });
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => {
      Vibration.cancel();
      loadSubscription.remove();
      player.pause();
      player.release();
    };
  }, [shouldRing]);

  useEffect(() => {
    if (!legId || !callId) return;
    const timer = setTimeout(() => markLegEnded(legId, null), RING_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      void notifications.dismissCallNotifications(callId);
    };
  }, [legId, callId, notifications]);
}
