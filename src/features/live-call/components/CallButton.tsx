import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { playTapHaptic } from '@/src/shared/lib/haptics';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { callColors, maxFontScale, opacity, radius, spacing, useColors } from '@/src/theme';

import { useCallMetrics } from '../hooks/useCallMetrics';

const VARIANT_COLORS = {
  control: { background: callColors.control, foreground: 'onBrand' },
  active: { background: callColors.controlActive, foreground: 'brand' },
  stopRecording: { background: callColors.controlActive, foreground: 'recording' },
  answer: { background: callColors.answer, foreground: 'onBrand' },
  hangUp: { background: callColors.hangUp, foreground: 'onBrand' },
} as const;

interface CallButtonProps {
  icon: IconName;
  label: string;
  'aria-label'?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Makes the button a switch. */
  checked?: boolean;
  hideLabel?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

export function CallButton({
  icon,
  label,
  'aria-label': ariaLabel = label,
  onPress,
  variant = 'control',
  checked,
  hideLabel,
  loading,
  disabled,
}: CallButtonProps): ReactElement {
  const colors = useColors();
  const size = useCallMetrics().controlSize;
  const { background, foreground } = VARIANT_COLORS[checked ? 'active' : variant];

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={ariaLabel}
      aria-checked={checked}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => {
        playTapHaptic();
        onPress();
      }}
      style={[styles.button, disabled && styles.disabled]}
    >
      <View style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
        {loading ? (
          <ActivityIndicator color={colors[foreground]} />
        ) : (
          <Icon name={icon} size={30} color={foreground} />
        )}
      </View>
      {!hideLabel && (
        <Text variant="detail" color="onBrand" maxFontSizeMultiplier={maxFontScale.compact}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xs },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  disabled: { opacity: opacity.disabled },
});
