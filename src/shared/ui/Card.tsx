import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook, radius, spacing } from '@/src/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `brand` is deep teal in both modes; its text uses `onBrand`, `onBrandSecondary` or `accent`. */
  variant?: 'surface' | 'brand';
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ variant = 'surface', onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles[variant], style];
  if (onPress) return <Touchable {...props} onPress={() => onPress()} style={cardStyle} />;
  return <View {...props} style={cardStyle} />;
}

const useStyles = createStyleHook((colors) => ({
  surface: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  brand: { padding: spacing.xl, borderRadius: radius.sheet, backgroundColor: colors.brand },
}));
