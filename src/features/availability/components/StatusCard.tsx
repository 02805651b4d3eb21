import type { ReactElement } from 'react';

import { SwitchRow } from '@/src/shared/forms/SwitchRow';
import { useNow } from '@/src/shared/hooks/useNow';
import { useOwnStatus } from '@/src/shared/hooks/useOwnStatus';
import { useBusiness, useCurrentMember } from '@/src/shared/hooks/useSession';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { sizes } from '@/src/theme';

import { explainStatus } from '../lib/status-text';

export function StatusCard(): ReactElement {
  const member = useCurrentMember();
  const { timeZone } = useBusiness();
  const now = useNow();
  const { isOnline, toggleStatus } = useOwnStatus();
  const isSaved = isOnline === (member.status === 'online');

  return (
    <ListGroup>
      <SwitchRow
        leading={
          <IconTile
            icon={isOnline ? 'phone-ring-outline' : 'phone-off-outline'}
            tone={isOnline ? 'success' : 'neutral'}
            size={sizes.avatar}
            round
          />
        }
        title={isOnline ? 'You’re online' : 'You’re offline'}
        titleWeight="bold"
        subtitle={isSaved ? explainStatus(member, now, timeZone) : 'Saving…'}
        value={isOnline}
        onValueChange={toggleStatus}
      />
    </ListGroup>
  );
}
