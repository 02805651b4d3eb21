import { View } from 'react-native';

import { describeTextLength, measureText } from '@/src/features/conversation/lib/text-length';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/src/theme';

/** Shows `body` as it arrives on the customer's phone, with its segment count. */
export function TextPreview({ body }: { body: string }) {
  const styles = useStyles();
  if (!body.trim()) return null;
  const length = measureText(body);
  return (
    <View style={styles.preview}>
      <Text variant="sectionLabel" color="textSecondary">
        What they get
      </Text>
      <View style={styles.bubble}>
        <Text variant="message" color="onPrimary">
          {body.trim()}
        </Text>
      </View>
      <Text
        variant="caption"
        align="right"
        color={length.remainingLength < 0 ? 'error' : 'textSecondary'}
      >
        {describeTextLength(length) ?? 'Fits in 1 text'}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  preview: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderBottomEndRadius: radius.small,
    backgroundColor: colors.primary,
  },
}));
