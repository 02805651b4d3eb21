import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/src/shared/ui/Text';
import type { ColorName } from '@/src/theme';

import { splitIntoSpans, type TextLink } from '../lib/links';

interface LinkedTextProps {
  body: string;
  color: ColorName;
  onLinkPress: (link: TextLink) => void;
  /** A link handles its own touches, so its bubble's long press is repeated here. */
  onLongPress: () => void;
}

export function LinkedText({
  body,
  color,
  onLinkPress,
  onLongPress,
}: LinkedTextProps): ReactElement {
  const spans = splitIntoSpans(body);
  return (
    <Text variant="message" color={color}>
      {spans.map(({ text, link }, index) =>
        link ? (
          <Text
            key={index}
            role="link"
            variant="message"
            color={color}
            onPress={() => onLinkPress(link)}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
