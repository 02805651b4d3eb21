import type { ReactElement } from 'react';

import { IconButton } from '@/src/shared/ui/IconButton';
import { createStyleHook } from '@/src/theme';

import type { ComposerMode } from './ComposerModeSwitch';

const APPEARANCES = {
  text: { icon: 'arrow-up', label: 'Send', color: 'onPrimary' },
  note: { icon: 'lock-plus-outline', label: 'Add note', color: 'onAccent' },
} as const;

interface SendButtonProps {
  mode: ComposerMode;
  disabled: boolean;
  onPress: () => void;
}

export function SendButton({ mode, disabled, onPress }: SendButtonProps): ReactElement {
  const styles = useStyles();
  const { icon, label, color } = APPEARANCES[mode];
  return (
    <IconButton
      variant="filled"
      icon={icon}
      label={label}
      color={disabled ? 'text' : color}
      disabled={disabled}
      onPress={onPress}
      style={[mode === 'note' && styles.note, disabled && styles.disabled]}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  note: { backgroundColor: colors.accent },
  disabled: { backgroundColor: colors.border },
}));
