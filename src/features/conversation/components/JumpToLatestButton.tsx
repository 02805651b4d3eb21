import type { ReactElement } from 'react';

import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, radius, shadows, sizes, spacing } from '@/src/theme';

interface JumpToLatestButtonProps {
  newCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({ newCount, onPress }: JumpToLatestButtonProps): ReactElement {
  const styles = useStyles();
  const countLabel = newCount > 0 ? `${newCount} new` : null;
  return (
    <Touchable
      aria-label={countLabel ? `Jump to latest, ${countLabel}` : 'Jump to latest'}
      onPress={() => onPress()}
      style={[styles.button, !!countLabel && styles.withCount]}
    >
      <Icon name="arrow-down" color={countLabel ? 'onAccent' : 'primary'} />
      {countLabel && (
        <Text variant="detail" weight="bold" color="onAccent">
          {countLabel}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: spacing.md,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  withCount: {
    paddingHorizontal: spacing.lg,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
}));
