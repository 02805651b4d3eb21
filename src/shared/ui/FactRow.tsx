import { StyleSheet } from 'react-native';

import { spacing } from '@/src/theme';

import { ListRow } from './ListRow';
import { Text } from './Text';

/** A read-only label and value in a ListGroup, such as "Monthly price  $4.99". */
export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <ListRow
      title={label}
      titleColor="textSecondary"
      titleWeight="medium"
      trailing={
        <Text weight="bold" align="right" style={styles.value}>
          {value}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '60%', paddingVertical: spacing.md } });
