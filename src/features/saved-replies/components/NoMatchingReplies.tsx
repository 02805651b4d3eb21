import type { ReactElement } from 'react';

import { EmptyState } from '@/src/shared/feedback/EmptyState';

export function NoMatchingReplies(): ReactElement {
  return <EmptyState icon="magnify" title="No matching replies" message="Try a different word." />;
}
