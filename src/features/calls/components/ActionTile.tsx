import type { ReactElement } from 'react';

import type { Action } from '@/src/shared/ui/Button';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, opacity, radius, sizes, spacing } from '@/src/theme';

interface ActionTileProps extends Action {
  icon: IconName;
  disabled?: boolean;
}

export function ActionTile({ icon, label, onPress, disabled }: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color="primary" />
      <Text variant="caption" weight="bold" color="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flex: 1,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: opacity.disabled },
}));
