import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, radius } from '@/src/theme';

import { Section, type SectionProps } from './Section';

/** A labelled card of ListRows. */
export function ListGroup({ label, hint, children }: SectionProps) {
  return (
    <Section label={label} hint={hint}>
      <ListGroupItem isFirst isLast>
        {children}
      </ListGroupItem>
    </Section>
  );
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a ListGroup card, for virtualized lists. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      <View style={isFirst && styles.clipFirstSeparator}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  item: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  // Every ListRow draws a 1 dp separator along its top edge.
  clipFirstSeparator: { marginTop: -1 },
}));
