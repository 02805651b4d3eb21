import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { radius, sizes, spacing, type ColorName } from '@/src/theme';

interface InlineActionProps {
  label: string;
  color?: ColorName;
  onPress: () => void;
}

/** A text button narrow enough to share a line with a caption. */
export function InlineAction({
  label,
  color = 'primary',
  onPress,
}: InlineActionProps): ReactElement {
  return (
    <Touchable feedback="tint" onPress={() => onPress()} style={styles.action}>
      <Text variant="detail" weight="bold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
  },
});
