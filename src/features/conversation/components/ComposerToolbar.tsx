import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

interface ComposerToolbarProps {
  modeSwitch: ReactNode;
  lengthDescription?: string | null;
  isTooLong?: boolean;
}

export function ComposerToolbar({
  modeSwitch,
  lengthDescription,
  isTooLong,
}: ComposerToolbarProps): ReactElement | null {
  if (!modeSwitch && !lengthDescription) return null;
  return (
    <View style={styles.toolbar}>
      {modeSwitch}
      {lengthDescription && (
        <Text
          role={isTooLong ? 'alert' : undefined}
          variant="caption"
          color={isTooLong ? 'error' : 'textSecondary'}
          align="right"
          tabular
          style={styles.length}
        >
          {lengthDescription}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  length: { flex: 1 },
});
