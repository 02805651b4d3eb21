import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/shared/ui/Text';
import { createStyleHook } from '@/src/theme';

import { BUBBLE_STYLE, JOINED_CORNER_RADIUS } from '../lib/bubble-style';

/** Shows `body` as an outbound text, in the editor of a text that is sent later. */
export function PreviewBubble({ body }: { body: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text variant="message" color="onPrimary">
        {body}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bubble: {
    ...BUBBLE_STYLE,
    alignSelf: 'flex-end',
    maxWidth: '90%',
    borderBottomEndRadius: JOINED_CORNER_RADIUS,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
