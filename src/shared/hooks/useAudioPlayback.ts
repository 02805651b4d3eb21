import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import { create } from 'zustand';

import { setAudioMode, useAudioSessionStore } from '@/src/shared/lib/audio-session';

import { useIsAppActive } from './useIsAppActive';
import { useIsScreenFocused } from './useIsScreenFocused';

const STATUS_INTERVAL_MS = 100;
const END_TOLERANCE_SEC = 0.1;

const useActivePlayerStore = create<{ playerId: string | null }>(() => ({ playerId: null }));

interface AudioPlayback {
  isPlaying: boolean;
  hasFailed: boolean;
  /** True after `play` was refused because a call, in this app or another, holds the audio. */
  isBlockedByCall: boolean;
  positionSec: number;
  /** 0 until the audio has loaded. */
  durationSec: number;
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
}

/**
 * Plays the first `url` it is given, so that a re-signed URL does not interrupt playback; the latest
 * `url` is loaded only after a failure. Pauses when another player starts, a call begins, the
 * screen loses focus or the app enters the background.
 */
export function useAudioPlayback(url: string): AudioPlayback {
  const [initialUrl] = useState(url);
  const player = useAudioPlayer(initialUrl, { updateInterval: STATUS_INTERVAL_MS });
  const status = useAudioPlayerStatus(player);
  const playerId = useId();
  const isActive = useActivePlayerStore((state) => state.playerId === playerId);
  const isScreenFocused = useIsScreenFocused();
  const isAppActive = useIsAppActive();
  const isCallInProgress = useAudioSessionStore((state) => state.isCallInProgress);
  const isStarted = useRef(false);
  const [isBlockedByCall, setIsBlockedByCall] = useState(false);
  const hasFailed = Boolean(status.error);
  const isAtEnd = status.duration > 0 && status.currentTime >= status.duration - END_TOLERANCE_SEC;
  const canPlay = isActive && isScreenFocused && isAppActive && !isCallInProgress;

  function pausePlayback(): void {
    isStarted.current = false;
    player.pause();
  }

  // On iOS, pausing even an idle player deactivates the audio session, which silences a call.
  const interruptPlayback = useEffectEvent(() => {
    if (isStarted.current && !isAtEnd) pausePlayback();
  });

  useEffect(() => {
    if (!canPlay) interruptPlayback();
  }, [canPlay]);

  async function startPlayback(): Promise<void> {
    setIsBlockedByCall(isCallInProgress);
    if (isCallInProgress) return;
    useActivePlayerStore.setState({ playerId });
    await setAudioMode('playback');
    if (hasFailed) player.replace(url);
    else if (isAtEnd) await player.seekTo(0);
    player.play();
    isStarted.current = true;
  }

  return {
    isPlaying: status.playing && !hasFailed,
    hasFailed,
    isBlockedByCall,
    positionSec: isAtEnd && !status.playing ? 0 : status.currentTime,
    durationSec: status.duration || 0,
    // iOS throws when it cannot activate the audio session, as during a phone call.
    play: () => void startPlayback().catch(() => setIsBlockedByCall(true)),
    pause: pausePlayback,
    seekTo: (positionSec) => void player.seekTo(positionSec),
  };
}
