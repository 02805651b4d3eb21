import type { ReactElement } from 'react';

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
  return (
    <ChipRow>
      {FILTERS.map((filter) => {
        const { label } = INBOX_FILTERS[filter];
        const count = counts[filter];
        return (
          <Chip
            key={filter}
            label={count ? `${label} · ${formatBadgeCount(count)}` : label}
            selected={filter === value}
            onPress={() => onChange(filter)}
          />
        );
      })}
    </ChipRow>
  );
}
