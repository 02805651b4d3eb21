import { setAudioModeAsync, type AudioMode } from 'expo-audio';
import { create } from 'zustand';

/** While `isCallInProgress`, the ringtone or the voice client owns the app's one audio session. */
export const useAudioSessionStore = create(() => ({ isCallInProgress: false }));

// Each mode replaces the previous one whole: an omitted field returns to its default.
const AUDIO_MODES = {
  ringtone: { playsInSilentMode: false },
  playback: {
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    // Otherwise expo-audio pauses in the background, and resumes aloud in the foreground.
    // `useAudioPlayback` pauses there instead.
    shouldPlayInBackground: true,
  },
  recording: { playsInSilentMode: true, interruptionMode: 'doNotMix', allowsRecording: true },
} satisfies Record<string, Partial<AudioMode>>;

export function setAudioMode(name: keyof typeof AUDIO_MODES): Promise<void> {
  return setAudioModeAsync(AUDIO_MODES[name]);
}
