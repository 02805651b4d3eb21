import { View } from 'react-native';

import { formatDuration } from '@/src/shared/lib/duration';
import { playTapHaptic } from '@/src/shared/lib/haptics';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { callColors, createStyleHook, radius, spacing } from '@/src/theme';

import { MAX_GREETING_SEC } from '../hooks/useGreetingRecorder';
import { LevelMeter } from './LevelMeter';

const BUTTON_SIZE = 88;

interface RecordingControlsProps {
  isRecording: boolean;
  elapsedSec: number;
  levels: number[];
  onPress: () => void;
}

export function RecordingControls({
  isRecording,
  elapsedSec,
  levels,
  onPress,
}: RecordingControlsProps) {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <View style={styles.status}>
        <LevelMeter levels={levels} />
        <Text role="timer" variant="timer" tabular>
          {formatDuration(elapsedSec)}
        </Text>
        <View style={styles.caption}>
          {isRecording && <View style={styles.indicator} />}
          <Text aria-live="polite" variant="detail" color="textSecondary">
            {`${isRecording ? 'Recording' : 'Tap to record'} · up to ${formatDuration(MAX_GREETING_SEC)}`}
          </Text>
        </View>
      </View>
      <Touchable
        aria-label={isRecording ? 'Stop recording' : 'Start recording'}
        onPress={() => {
          playTapHaptic();
          onPress();
        }}
        style={styles.button}
      >
        <View style={[styles.symbol, isRecording ? styles.stopSymbol : styles.recordSymbol]} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: { flexGrow: 1, alignItems: 'center', gap: spacing.md },
  status: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  indicator: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.error,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  symbol: { backgroundColor: callColors.hangUp },
  recordSymbol: { width: 64, height: 64, borderRadius: radius.round },
  stopSymbol: { width: 32, height: 32, borderRadius: radius.small },
}));
