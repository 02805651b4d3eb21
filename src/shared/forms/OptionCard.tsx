import { View } from 'react-native';

import { playSelectionHaptic } from '@/src/shared/lib/haptics';
import type { IconName } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, radius, sizes, spacing } from '@/src/theme';

import { ChoiceMark } from './ChoiceRow';

interface OptionCardProps {
  icon: IconName;
  title: string;
  description: string;
  checked: boolean;
  onPress: () => void;
}

/** A large radio option. */
export function OptionCard({ icon, title, description, checked, onPress }: OptionCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.card, checked && styles.checked]}
    >
      <IconTile icon={icon} size={sizes.touchTarget} />
      <View style={styles.texts}>
        <Text variant="rowTitle" weight="bold">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {description}
        </Text>
      </View>
      <ChoiceMark role="radio" checked={checked} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.primary },
  texts: { flex: 1 },
}));
