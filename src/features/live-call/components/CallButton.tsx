import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { playTapHaptic } from '@/src/shared/lib/haptics';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { callColors, maxFontScale, opacity, radius, spacing, useColors } from '@/src/theme';

import { useCallMetrics } from '../hooks/useCallMetrics';

interface CallButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'control' | 'answer' | 'hangUp';
  /** Makes the button a switch. */
  checked?: boolean;
  hideLabel?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

export function CallButton({
  icon,
  label,
  onPress,
  variant = 'control',
  checked,
  hideLabel,
  loading,
  disabled,
}: CallButtonProps): ReactElement {
  const colors = useColors();
  const size = useCallMetrics().controlSize;
  const backgroundColor = callColors[checked ? 'controlActive' : variant];

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => {
        playTapHaptic();
        onPress();
      }}
      style={[styles.button, disabled && styles.disabled]}
    >
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        {loading ? (
          <ActivityIndicator color={colors.onBrand} />
        ) : (
          <Icon name={icon} size={30} color={checked ? 'brand' : 'onBrand'} />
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
