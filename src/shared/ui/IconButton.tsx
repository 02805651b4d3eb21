import type { StyleProp, ViewStyle } from 'react-native';

import { createStyleHook, opacity, radius, sizes, type ColorName } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  variant?: 'plain' | 'outlined' | 'filled';
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  onLongPress,
  variant = 'plain',
  color,
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const isFilled = variant === 'filled';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      feedback={isFilled ? 'scale' : 'tint'}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={24} color={color ?? (isFilled ? 'onPrimary' : 'text')} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: opacity.disabled },
}));
