import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { FieldError } from './Field';

/** An error inside a ListGroup, under the row that it concerns. */
export function RowError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <View style={styles.error}>
      <FieldError message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
