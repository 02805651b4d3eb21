import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { opacity, radius, sizes, spacing, useColors, type ColorName } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'text' | 'destructive' | 'destructiveTonal';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'onError', background: 'error' },
  destructiveTonal: { foreground: 'error', background: 'errorContainer' },
};

/** A labelled callback that a banner, toast or empty state renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  /** `small` is for actions inside a row or card. */
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Overrides the variant's label colour. */
  color?: ColorName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  color,
  loading = false,
  disabled = false,
  'aria-label': ariaLabel,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  const labelColor = color ?? foreground;
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={ariaLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      feedback={background ? 'scale' : 'tint'}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.text,
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!loading && icon && <Icon name={icon} size={isSmall ? 16 : 20} color={labelColor} />}
      <Text
        variant={isSmall ? 'detail' : 'rowTitle'}
        weight="bold"
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg, gap: spacing.sm },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, gap: spacing.xs },
  text: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
});
