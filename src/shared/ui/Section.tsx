import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { spacing } from '@/src/theme';

import { Text } from './Text';

export function SectionLabel({
  children,
  style,
}: {
  children: string;
  style?: StyleProp<TextStyle>;
}) {
  return (
    <Text role="heading" variant="sectionLabel" color="textSecondary" style={[styles.label, style]}>
      {children}
    </Text>
  );
}

export interface SectionProps {
  label?: string;
  /** Explanatory text under the content. */
  hint?: string;
  children: ReactNode;
}

export function Section({ label, hint, children }: SectionProps) {
  return (
    <View>
      {!!label && <SectionLabel>{label}</SectionLabel>}
      {children}
      {!!hint && (
        <Text variant="detail" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  hint: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
