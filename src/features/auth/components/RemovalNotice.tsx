import type { ReactElement } from 'react';

import { Banner } from '@/src/shared/feedback/Banner';

export function RemovalNotice({ businessName }: { businessName?: string }): ReactElement {
  return (
    <Banner
      tone="warning"
      icon="account-off-outline"
      title={
        businessName ? `You’re no longer part of ${businessName}` : 'You’re no longer on a team'
      }
      message="Its calls, texts and anything unsent were cleared from this phone. Sign in to join or start another business."
    />
  );
}
