import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useId, useState } from 'react';
import { create } from 'zustand';

import { useIsScreenFocused } from './useIsScreenFocused';

const STATUS_INTERVAL_MS = 100;
const END_TOLERANCE_SEC = 0.1;

const useActivePlayerStore = create<{ playerId: string | null }>(() => ({ playerId: null }));

interface AudioPlayback {
  isPlaying: boolean;
  hasFailed: boolean;
  positionSec: number;
  /** 0 until the audio has loaded. */
  durationSec: number;
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
}

/**
 * Plays the first `url` it is given, so that a re-signed URL does not interrupt playback; the latest
 * `url` is loaded only after a failure. Pauses when another player starts or the screen loses focus.
 */
export function useAudioPlayback(url: string): AudioPlayback {
  const [initialUrl] = useState(url);
  const player = useAudioPlayer(initialUrl, { updateInterval: STATUS_INTERVAL_MS });
  const status = useAudioPlayerStatus(player);
  const playerId = useId();
  const isActive = useActivePlayerStore((state) => state.playerId === playerId);
  const isScreenFocused = useIsScreenFocused();
  const hasFailed = Boolean(status.error);
  const isAtEnd = status.duration > 0 && status.currentTime >= status.duration - END_TOLERANCE_SEC;

  useEffect(() => {
    if (!isActive || !isScreenFocused) player.pause();
  }, [isActive, isScreenFocused, player]);

  async function startPlayback(): Promise<void> {
    useActivePlayerStore.setState({ playerId });
    await setAudioModeAsync({ playsInSilentMode: true });
    if (hasFailed) player.replace(url);
    else if (isAtEnd) await player.seekTo(0);
    player.play();
  }

  return {
    isPlaying: status.playing && !hasFailed,
    hasFailed,
    positionSec: isAtEnd && !status.playing ? 0 : status.currentTime,
    durationSec: status.duration || 0,
    play: () => void startPlayback(),
    pause: () => player.pause(),
    seekTo: (positionSec) => void player.seekTo(positionSec),
  };
}
