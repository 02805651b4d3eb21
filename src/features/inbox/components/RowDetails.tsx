import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import type { RowDetail } from '../lib/row-details';

export function RowDetails({ details }: { details: RowDetail[] }): ReactElement {
  return (
    <View style={styles.line}>
      {details.map(({ text, icon, color = 'textSecondary' }, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant="caption" color="textSecondary">
              ·
            </Text>
          )}
          {icon && <Icon name={icon} size={14} color={color} />}
          <Text variant="caption" color={color} numberOfLines={1} style={styles.text}>
            {text}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
