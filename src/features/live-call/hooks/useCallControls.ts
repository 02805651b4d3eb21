import { useMutation } from '@tanstack/react-query';

import { sendDtmf } from '@/src/api/calls';
import { useServices } from '@/src/services';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';

import { useLiveCallStore } from '../lib/live-call-store';

interface CallControls {
  isMuted: boolean;
  isSpeakerOn: boolean;
  sentDigits: string;
  toggleMute: () => void;
  toggleSpeaker: () => void;
  sendDigit: (digit: string) => void;
}

/** Each control shows its new state only after the change has taken effect. */
export function useCallControls(callId: string): CallControls {
  const { voiceClient } = useServices();
  const showErrorToast = useErrorToast();
  const { isMuted, isSpeakerOn, sentDigits } = useLiveCallStore();

  const dtmfMutation = useMutation({
    // Mutations in one scope run serially, so digits reach the other party in order.
    scope: { id: `dtmf-${callId}` },
    mutationFn: (digit: string) => sendDtmf(callId, digit),
    onSuccess: (_result, digit) =>
      useLiveCallStore.setState((state) => ({ sentDigits: state.sentDigits + digit })),
    onError: showErrorToast,
  });

  return {
    isMuted,
    isSpeakerOn,
    sentDigits,
    toggleMute: () =>
      void voiceClient
        .setMuted(!isMuted)
        .then(() => useLiveCallStore.setState({ isMuted: !isMuted }), showErrorToast),
    toggleSpeaker: () =>
      void voiceClient
        .setAudioRoute(isSpeakerOn ? 'earpiece' : 'speaker')
        .then(() => useLiveCallStore.setState({ isSpeakerOn: !isSpeakerOn }), showErrorToast),
    sendDigit: dtmfMutation.mutate,
  };
}
