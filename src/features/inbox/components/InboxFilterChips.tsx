import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import type { InboxFilter } from '@/src/api/conversations';
import { formatBadgeCount } from '@/src/shared/ui/Badge';
import { Chip, ChipRow } from '@/src/shared/ui/Chip';

import { INBOX_FILTERS } from '../lib/filters';

const FILTERS = Object.keys(INBOX_FILTERS) as InboxFilter[];

interface InboxFilterChipsProps {
  value: InboxFilter;
  counts: Partial<Record<InboxFilter, number>>;
  onChange: (filter: InboxFilter) => void;
}

export function InboxFilterChips({ value, counts, onChange }: InboxFilterChipsProps): ReactElement {
  const rowRef = useRef<ScrollView>(null);

  /** The chips overflow a phone's width, so the row scrolls to the end nearer the selection. */
  function selectFilter(filter: InboxFilter): void {
    if (FILTERS.indexOf(filter) > FILTERS.length / 2) rowRef.current?.scrollToEnd();
    else rowRef.current?.scrollTo({ x: 0 });
    onChange(filter);
  }

  return (
    <ChipRow ref={rowRef}>
      {FILTERS.map((filter) => {
        const { label } = INBOX_FILTERS[filter];
        const count = counts[filter];
        return (
          <Chip
            key={filter}
            label={count ? `${label} · ${formatBadgeCount(count)}` : label}
            selected={filter === value}
            onPress={() => selectFilter(filter)}
          />
        );
      })}
    </ChipRow>
  );
}
