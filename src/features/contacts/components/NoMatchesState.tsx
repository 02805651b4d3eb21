import type { ReactElement } from 'react';

import { EmptyState } from '@/src/shared/feedback/EmptyState';

export function NoMatchesState(): ReactElement {
  return (
    <EmptyState
      icon="account-search-outline"
      title="No matching contacts"
      message="Try another name or company, or any part of a number."
    />
  );
}
