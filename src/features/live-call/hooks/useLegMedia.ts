import { useEffect, useEffectEvent } from 'react';

import type { CallLeg } from '@/src/api/calls';
import { ServiceError, useServices } from '@/src/services';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useSession } from '@/src/shared/hooks/useSession';

import { closeLeg, INITIAL_MEDIA_STATE, useLiveCallStore } from '../lib/live-call-store';

const MEDIA_FAILURE_MESSAGE = 'The call’s audio couldn’t connect, so the call was ended.';

/** Keeps media connected for as long as `leg` is given, and hangs up when media fails. */
export function useLegMedia(leg: CallLeg | undefined): void {
  const { voiceClient } = useServices();
  const { deviceId } = useSession();
  const showToast = useToast();
  const legId = leg?.id;

  const handleDisconnect = useEffectEvent(() => {
    if (leg) closeLeg(leg, deviceId, 'call_ended');
  });
  const handleConnectError = useEffectEvent((error: unknown) => {
    if (leg) closeLeg(leg, deviceId, 'failed');
    const message = error instanceof ServiceError ? error.message : MEDIA_FAILURE_MESSAGE;
    showToast(message, { tone: 'error' });
  });

  useEffect(() => {
    if (!legId) return;
    let isCurrent = true;
    let hasConnected = false;

    const unsubscribe = voiceClient.addMediaStateListener((eventLegId, mediaState) => {
      if (eventLegId !== legId) return;
      hasConnected ||= mediaState === 'connected';
      // Before the first connection, `connectLeg` reports a failure by rejecting.
      if (!hasConnected) return;
      if (mediaState === 'disconnected') handleDisconnect();
      else useLiveCallStore.setState({ isReconnecting: mediaState === 'connecting' });
    });
    voiceClient.connectLeg(legId).catch((error: unknown) => {
      if (isCurrent) handleConnectError(error);
    });

    return () => {
      isCurrent = false;
      unsubscribe();
      useLiveCallStore.setState(INITIAL_MEDIA_STATE);
      // The leg is over either way, and the server ends it at the carrier.
      voiceClient.disconnectLeg(legId).catch(() => {});
    };
  }, [legId, voiceClient]);
}
