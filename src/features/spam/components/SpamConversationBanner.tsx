import type { ReactElement } from 'react';

import { Banner } from '@/src/shared/feedback/Banner';

export function SpamConversationBanner({ onUnblock }: { onUnblock: () => void }): ReactElement {
  return (
    <Banner
      variant="bar"
      icon="shield-check-outline"
      title="Blocked as spam"
      message="Their calls and texts don’t notify anyone."
      action={{ label: 'Unblock', onPress: onUnblock }}
    />
  );
}
