import type { ReactElement } from 'react';

import { useCallControls } from '../hooks/useCallControls';
import { CallButton } from './CallButton';

export function MuteButton({ callId }: { callId: string }): ReactElement {
  const { isMuted, toggleMute } = useCallControls(callId);
  return <CallButton icon="microphone-off" label="Mute" checked={isMuted} onPress={toggleMute} />;
}

export function SpeakerButton({ callId }: { callId: string }): ReactElement {
  const { isSpeakerOn, toggleSpeaker } = useCallControls(callId);
  return (
    <CallButton icon="volume-high" label="Speaker" checked={isSpeakerOn} onPress={toggleSpeaker} />
  );
}
