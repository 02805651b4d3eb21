import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook, opacity } from '@/src/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `scale` suits buttons and cards; `tint` suits transparent rows and icons. */
  feedback?: 'scale' | 'tint';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a Pressable with press feedback and the button role by default. */
export function Touchable({ feedback = 'scale', style, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  scale: { opacity: opacity.pressed, transform: [{ scale: 0.98 }] },
  tint: { backgroundColor: colors.pressed },
}));
