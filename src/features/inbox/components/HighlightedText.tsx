import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/src/shared/ui/Text';
import { createStyleHook } from '@/src/theme';

import { splitAtMatches } from '../lib/highlight';

interface HighlightedTextProps extends TextProps {
  text: string;
  query: string;
  /** Precedes `text`, and is never highlighted. */
  prefix?: string;
}

export function HighlightedText({
  text,
  query,
  prefix,
  ...props
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text {...props}>
      {prefix}
      {splitAtMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <Text
            key={index}
            testID="search-match"
            variant={props.variant}
            color="warning"
            weight="bold"
            style={styles.match}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyleHook((colors) => ({
  match: { backgroundColor: colors.warningContainer },
}));
