import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PreviewBubble } from '@/src/features/conversation/components/PreviewBubble';
import { describeTextLength, measureText } from '@/src/features/conversation/lib/text-length';
import { Card } from '@/src/shared/ui/Card';
import { Section } from '@/src/shared/ui/Section';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { usePlaceholderValues } from '../hooks/usePlaceholderValues';
import { fillTemplate } from '../lib/placeholders';

const SAMPLE_CONTACT = { name: 'Dana' };

export function ReplyPreview({ template }: { template: string }): ReactElement {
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
          <CaptionedBubble text={namedText} caption="To any customer" />
        ) : (
          <>
            <CaptionedBubble
              text={namedText}
              caption={`To a contact named ${SAMPLE_CONTACT.name}`}
            />
            <CaptionedBubble text={unnamedText} caption="When there’s no name" />
          </>
        )}
      </Card>
    </Section>
  );
}

function CaptionedBubble({ text, caption }: { text: string; caption: string }): ReactElement {
  return (
    <View style={styles.message}>
      <PreviewBubble body={text} />
      <Text variant="caption" color="textSecondary" align="right">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  message: { gap: spacing.xs },
});
