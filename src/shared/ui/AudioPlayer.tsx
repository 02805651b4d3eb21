import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAudioPlayback } from '@/src/shared/hooks/useAudioPlayback';
import { formatDuration } from '@/src/shared/lib/duration';
import { maxFontScale, sizes, spacing, useColors } from '@/src/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface AudioPlayerProps {
  /** Identifies the audio. A new `audioId` loads `url`; a new `url` alone is the same audio, re-signed. */
  audioId: string;
  url: string;
  durationSec: number;
  /** Completes the accessible names: "voicemail" gives "Play voicemail". */
  label: string;
  onPlay?: () => void;
}

export function AudioPlayer({ audioId, ...props }: AudioPlayerProps) {
  return <PlaybackControls key={audioId} {...props} />;
}

function PlaybackControls({ url, durationSec, label, onPlay }: Omit<AudioPlayerProps, 'audioId'>) {
  const colors = useColors();
  const playback = useAudioPlayback(url);
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  const positionSec = Math.min(dragPositionSec ?? playback.positionSec, durationSec);

  function startPlayback(): void {
    playback.play();
    onPlay?.();
  }

  if (playback.hasFailed || playback.isBlockedByCall) {
    return (
      <View style={styles.player}>
        <IconButton
          variant="outlined"
          icon="refresh"
          label={`Retry ${label}`}
          onPress={startPlayback}
        />
        <Text role="alert" variant="detail" color="error" style={styles.error}>
          {playback.isBlockedByCall
            ? 'This can’t play during a call. Try again after it ends.'
            : 'This audio couldn’t be loaded. Check your connection and try again.'}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.player}>
      <IconButton
        variant="filled"
        icon={playback.isPlaying ? 'pause' : 'play'}
        label={`${playback.isPlaying ? 'Pause' : 'Play'} ${label}`}
        onPress={playback.isPlaying ? playback.pause : startPlayback}
      />
      <Slider
        accessibilityLabel={`Position in ${label}`}
        value={dragPositionSec ?? playback.positionSec}
        maximumValue={playback.durationSec || durationSec}
        onSlidingStart={setDragPositionSec}
        onValueChange={(value) =>
          setDragPositionSec((current) => (current === null ? null : value))
        }
        onSlidingComplete={(value) => {
          playback.seekTo(value);
          setDragPositionSec(null);
        }}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Text
        variant="caption"
        color="textSecondary"
        tabular
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {`${formatDuration(positionSec)} / ${formatDuration(durationSec)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.touchTarget },
  error: { flex: 1 },
});
