import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOwnStatus } from '@/src/shared/hooks/useOwnStatus';
import { playSelectionHaptic } from '@/src/shared/lib/haptics';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, maxFontScale, radius, sizes, spacing } from '@/src/theme';

/** The header pill that shows and toggles whether the signed-in member takes calls. */
export function StatusSwitch(): ReactElement {
  const styles = useStyles();
  const { isOnline, toggleStatus } = useOwnStatus();

  return (
    <Touchable
      role="switch"
      aria-label="Online"
      aria-checked={isOnline}
      accessibilityHint="Business calls ring on this phone only while you are online"
      onPress={() => {
        playSelectionHaptic();
        toggleStatus();
      }}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isOnline && styles.onlinePill]}>
        <View style={[styles.dot, isOnline && styles.onlineDot]} />
        <Text
          variant="detail"
          weight="bold"
          color={isOnline ? 'success' : 'textSecondary'}
          maxFontSizeMultiplier={maxFontScale.compact}
        >
          {isOnline ? 'Online' : 'Offline'}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  onlinePill: { borderColor: colors.successContainer, backgroundColor: colors.successContainer },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  onlineDot: { borderColor: colors.success, backgroundColor: colors.success },
}));
