import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useNow } from '@/src/shared/hooks/useNow';
import { useBusiness, useCurrentMember } from '@/src/shared/hooks/useSession';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';

import { summarizeStatus } from '../lib/status-text';

export function AvailabilityRow(): ReactElement {
  const member = useCurrentMember();
  const { timeZone } = useBusiness();
  const now = useNow();
  return (
    <ListRow
      title="Availability"
      value={summarizeStatus(member, now, timeZone)}
      leading={<IconTile icon="clock-outline" />}
      chevron
      onPress={() => router.push('/availability')}
    />
  );
}
