import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useCancelDialogs } from '@/src/shared/feedback/DialogProvider';
import { useAudioSessionStore } from '@/src/shared/lib/audio-session';

import { useCurrentLeg } from '../hooks/useCurrentLeg';
import { useLegMedia } from '../hooks/useLegMedia';
import { useLegSync } from '../hooks/useLegSync';
import { useRinging } from '../hooks/useRinging';

/** Runs the member's calls whichever screen is open, and opens the call screen for each new one. */
export function LiveCallController(): null {
  const leg = useCurrentLeg();
  const legId = leg?.id;
  const isRinging = leg?.state === 'ringing';
  const cancelDialogs = useEffectEvent(useCancelDialogs());

  useLegSync();
  useRinging(isRinging ? leg : undefined);
  useLegMedia(isRinging ? undefined : leg);

  useEffect(() => {
    if (!legId) return;
    useAudioSessionStore.setState({ isCallInProgress: true });
    return () => useAudioSessionStore.setState({ isCallInProgress: false });
  }, [legId]);

  useEffect(() => {
    if (!legId) return;
    Keyboard.dismiss();
    cancelDialogs();
    // The current screen stays mounted beneath, with its unsaved input.
    router.navigate('/live-call');
  }, [legId]);

  return null;
}
