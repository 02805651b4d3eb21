import { View } from 'react-native';

import { playTapHaptic } from '@/src/shared/lib/haptics';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, maxFontScale, opacity, radius, sizes, spacing } from '@/src/theme';

import { MENU_KEYS } from '../lib/forms';
import type { MenuKey } from '../lib/menu-draft';

interface KeyPickerProps {
  value: MenuKey;
  freeKeys: MenuKey[];
  onChange: (key: MenuKey) => void;
}

export function KeyPicker({ value, freeKeys, onChange }: KeyPickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Key" style={styles.grid}>
      {MENU_KEYS.map((key) => {
        const isSelected = key === value;
        const isTaken = !isSelected && !freeKeys.includes(key);
        return (
          <Touchable
            key={key}
            role="radio"
            aria-label={`Key ${key}`}
            aria-checked={isSelected}
            disabled={isTaken}
            onPress={() => {
              playTapHaptic();
              onChange(key);
            }}
            style={[styles.key, isSelected && styles.selected, isTaken && styles.taken]}
          >
            <Text
              variant="heading"
              color={isSelected ? 'onPrimary' : 'primary'}
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {key}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  key: {
    flexBasis: '17%',
    flexGrow: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
  selected: { backgroundColor: colors.primary },
  taken: { opacity: opacity.disabled, backgroundColor: colors.background },
}));
