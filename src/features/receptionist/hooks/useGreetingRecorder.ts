import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useEnsureMicrophone } from '@/src/shared/hooks/useEnsureMicrophone';
import { setAudioMode, useAudioSessionStore } from '@/src/shared/lib/audio-session';

export const MAX_GREETING_SEC = 120;
const MIN_GREETING_SEC = 1;
const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -55;
const MICROPHONE_BUSY_MESSAGE = 'The microphone isn’t available. End any call and try again.';
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export interface Recording {
  uri: string;
  durationSec: number;
}

interface GreetingRecorder {
  isRecording: boolean;
  elapsedSec: number;
  /** The input level at each poll, from 0 to 1. */
  levels: number[];
  recording: Recording | null;
  errorMessage: string | null;
  startRecording: () => Promise<void>;
  stopRecording: () => Promise<void>;
  discardRecording: () => void;
}

const INITIAL_PROGRESS = { elapsedSec: 0, levels: [] as number[] };

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** While recording is allowed, iOS holds the microphone's audio session for playback too. */
function leaveRecordingMode(): void {
  // A call that interrupted the recording has already set its own mode.
  if (!useAudioSessionStore.getState().isCallInProgress) void setAudioMode('playback');
}

export function useGreetingRecorder(): GreetingRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const navigation = useNavigation();
  const ensureMicrophone = useEnsureMicrophone();
  const [isRecording, setIsRecording] = useState(false);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [recording, setRecording] = useState<Recording | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The recorder throws when it is prepared or stopped twice, as a double tap would do.
  const phase = useRef<'idle' | 'starting' | 'recording' | 'stopping'>('idle');

  function discardRecording(): void {
    setRecording(null);
    setProgress(INITIAL_PROGRESS);
    setErrorMessage(null);
  }

  async function startRecording(): Promise<void> {
    if (phase.current !== 'idle') return;
    if (useAudioSessionStore.getState().isCallInProgress) {
      setErrorMessage(MICROPHONE_BUSY_MESSAGE);
      return;
    }
    phase.current = 'starting';
    if (!(await ensureMicrophone())) {
      phase.current = 'idle';
      return;
    }
    discardRecording();
    try {
      await setAudioMode('recording');
      // Without options, iOS reuses the previous recording's file.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
      phase.current = 'recording';
      setIsRecording(true);
    } catch {
      phase.current = 'idle';
      setErrorMessage(MICROPHONE_BUSY_MESSAGE);
      leaveRecordingMode();
    }
  }

  async function stopRecording(): Promise<void> {
    if (phase.current !== 'recording') return;
    phase.current = 'stopping';
    const uri = await recorder.stop().then(
      () => recorder.uri,
      () => null,
    );
    const durationSec = Math.min(progress.elapsedSec, MAX_GREETING_SEC);
    if (uri && durationSec >= MIN_GREETING_SEC) {
      setRecording({ uri, durationSec: Math.round(durationSec) });
    } else {
      setProgress(INITIAL_PROGRESS);
      setErrorMessage(uri ? 'That was too short. Try again.' : 'Recording failed. Try again.');
    }
    phase.current = 'idle';
    setIsRecording(false);
  }

  const handleInterruption = useEffectEvent(() => void stopRecording());

  const pollRecorder = useEffectEvent(() => {
    const status = recorder.getStatus();
    const elapsedSec = status.durationMillis / 1000;
    // The system pauses the recorder for a phone call.
    if (!status.isRecording || !navigation.isFocused() || progress.elapsedSec >= MAX_GREETING_SEC) {
      void stopRecording();
      return;
    }
    const level = convertDecibelsToLevel(status.metering);
    setProgress(({ levels }) => ({ elapsedSec, levels: [...levels, level] }));
  });

  useEffect(() => {
    if (!isRecording) return;
    const pollTimer = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
    // expo-audio only pauses in the background, and would resume unannounced in the foreground.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') handleInterruption();
    });
    const removeNavigationListener = navigation.addListener('beforeRemove', () =>
      handleInterruption(),
    );
    return () => {
      clearInterval(pollTimer);
      appStateSubscription.remove();
      removeNavigationListener();
      leaveRecordingMode();
    };
  }, [isRecording, navigation]);

  return {
    ...progress,
    isRecording,
    recording,
    errorMessage,
    startRecording,
    stopRecording,
    discardRecording,
  };
}
