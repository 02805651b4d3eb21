import { createStyleHook, radius, shadows, sizes, spacing } from '@/src/theme';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** A screen's main action. Pass it as Screen's `floatingButton`, which positions it. */
export function FloatingButton({ icon, label, onPress }: Action & { icon: IconName }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    position: 'absolute',
    end: spacing.gutter,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));
