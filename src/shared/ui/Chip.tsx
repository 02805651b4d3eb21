import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { playSelectionHaptic } from '@/src/shared/lib/haptics';
import { createStyleHook, opacity, radius, sizes, spacing } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ChipRowContext = createContext<RefObject<ScrollView | null> | null>(null);

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Shows only `icon`. `label` remains the accessible name. */
  hideLabel?: boolean;
  disabled?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  hideLabel,
  disabled,
  role = 'radio',
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'textSecondary';
  const rowRef = use(ChipRowContext);
  const { width: rowWidth } = useWindowDimensions();
  const [centerX, setCenterX] = useState(0);

  useEffect(() => {
    if (selected) rowRef?.current?.scrollTo({ x: Math.max(0, centerX - rowWidth / 2) });
  }, [selected, rowRef, centerX, rowWidth]);

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      onLayout={({ nativeEvent: { layout } }) => setCenterX(layout.x + layout.width / 2)}
      style={[styles.touchTarget, disabled && styles.disabled]}
    >
      <View style={[styles.chip, selected && styles.selected, hideLabel && styles.iconOnly]}>
        {icon && <Icon name={icon} size={hideLabel ? 20 : 16} color={color} />}
        {!hideLabel && (
          <Text variant="detail" weight="bold" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/**
 * Scrolls from screen edge to screen edge, so its parent must be padded by the page gutter. It
 * centres the selected chip as far as it can.
 */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rowRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={rowRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <ChipRowContext value={rowRef}>{children}</ChipRowContext>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  iconOnly: { paddingHorizontal: 0 },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: (sizes.chip - sizes.touchTarget) / 2,
  },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
