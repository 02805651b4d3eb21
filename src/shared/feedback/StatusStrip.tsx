import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { sizes, spacing, tones, useColors, type Tone } from '@/src/theme';

interface StatusStripProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

/** A one-line app-wide bar, such as "No connection". */
export function StatusStrip({ icon, label, tone = 'inverse', onPress }: StatusStripProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const stripStyle = [styles.strip, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon name={icon} size={16} color={foreground} />
      <Text
        variant="detail"
        weight="bold"
        color={foreground}
        tabular
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={[stripStyle, styles.pressable]}>
        {content}
      </Touchable>
    );
  }
  return (
    <View role="status" aria-live="polite" style={stripStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  pressable: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
