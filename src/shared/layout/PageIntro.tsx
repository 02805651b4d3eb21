import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '@/src/shared/hooks/useIsNarrowScreen';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

/** The large heading and explanation of a screen that has no title bar. */
export function PageIntro({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const titleVariant = useIsNarrowScreen() ? 'title' : 'display';
  return (
    <View style={styles.intro}>
      <Text role="heading" variant={titleVariant}>
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.md, marginBottom: spacing.xs } });
