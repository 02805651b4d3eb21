import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Centres each child in a column of equal width. */
export function ControlRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

/** Leaves one column of a ControlRow empty. */
export function EmptyColumn(): null {
  return null;
}

const styles = StyleSheet.create({
  row: { alignSelf: 'center', width: '100%', maxWidth: 312, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
