import { View } from 'react-native';

import { PreviewBubble } from '@/src/features/conversation/components/PreviewBubble';
import { describeTextLength, measureText } from '@/src/features/conversation/lib/text-length';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/src/theme';

/** Shows `body` as an outbound text, with its segment count. */
export function TextPreview({ body }: { body: string }) {
  const styles = useStyles();
  if (!body.trim()) return null;
  const length = measureText(body);
  return (
    <View style={styles.preview}>
      <Text variant="sectionLabel" color="textSecondary">
        What they get
      </Text>
      <PreviewBubble body={body.trim()} />
      <Text variant="caption" align="right" color={length.isTooLong ? 'error' : 'textSecondary'}>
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
}));
