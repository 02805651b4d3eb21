import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/src/shared/lib/haptics';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, maxFontScale, radius, sizes, spacing } from '@/src/theme';

export type ComposerMode = 'text' | 'note';

const OPTIONS = [
  { mode: 'text', label: 'Text', selectedColor: 'primary' },
  { mode: 'note', label: 'Team note', selectedColor: 'onAccent' },
] as const;

interface ComposerModeSwitchProps {
  value: ComposerMode;
  onChange: (mode: ComposerMode) => void;
}

export function ComposerModeSwitch({ value, onChange }: ComposerModeSwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="What to write" style={styles.options}>
      {OPTIONS.map(({ mode, label, selectedColor }) => {
        const isSelected = mode === value;
        const color = isSelected ? selectedColor : 'textSecondary';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(mode);
            }}
            style={styles.touchTarget}
          >
            <View style={[styles.pill, isSelected && styles[mode]]}>
              {mode === 'note' && <Icon name="lock-outline" size={16} color={color} />}
              <Text
                variant="detail"
                weight="bold"
                color={color}
                maxFontSizeMultiplier={maxFontScale.compact}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  options: { flexDirection: 'row', gap: spacing.xs, marginVertical: -spacing.sm },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radius.round,
  },
  text: { backgroundColor: colors.primaryContainer },
  note: { backgroundColor: colors.accent },
}));
