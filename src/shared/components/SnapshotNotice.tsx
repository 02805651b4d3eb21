import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/src/shared/feedback/Banner';
import { spacing } from '@/src/theme';

/** Says which part of a list is available offline. `scope` is such as "the newest 200 calls". */
export function SnapshotNotice({ scope }: { scope: string }): ReactElement {
  return (
    <View style={styles.notice}>
      <Banner
        tone="primary"
        icon="cellphone-arrow-down"
        message={`Only ${scope} are saved on this phone. Connect to see and search the rest.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: spacing.lg } });
