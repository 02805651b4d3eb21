import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeTextLength, measureText } from '@/src/features/conversation/lib/text-length';
import { Card } from '@/src/shared/ui/Card';
import { Section } from '@/src/shared/ui/Section';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/src/theme';

import { usePlaceholderValues } from '../hooks/usePlaceholderValues';
import { fillTemplate } from '../lib/placeholders';

const SAMPLE_CONTACT = { name: 'Dana' };

export function ReplyPreview({ template }: { template: string }): ReactElement {
  const styles = useStyles();
  const values = usePlaceholderValues(SAMPLE_CONTACT);
  const namedText = fillTemplate(template, values);
  const unnamedText = fillTemplate(template, { ...values, firstName: null });

  return (
    <Section label="Preview" hint={describeTextLength(measureText(namedText)) ?? undefined}>
      <Card style={styles.card}>
        {namedText === '' ? (
          <Text variant="detail" color="textSecondary">
            Write a message to see what customers get. Names are filled in each time you use it.
          </Text>
        ) : namedText === unnamedText ? (
          <PreviewBubble text={namedText} caption="To any customer" />
        ) : (
          <>
            <PreviewBubble text={namedText} caption={`To a contact named ${SAMPLE_CONTACT.name}`} />
            <PreviewBubble text={unnamedText} caption="When there’s no name" />
          </>
        )}
      </Card>
    </Section>
  );
}

function PreviewBubble({ text, caption }: { text: string; caption: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <View style={styles.bubble}>
        <Text variant="message" color="onPrimary">
          {text}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: spacing.md },
  message: { alignItems: 'flex-end', gap: spacing.xs },
  bubble: {
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderBottomEndRadius: radius.small,
    backgroundColor: colors.primary,
  },
}));
