import type { ReactElement } from 'react';

import type { BlockedNumber } from '@/src/api/blocked-numbers';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { Button } from '@/src/shared/ui/Button';
import { ListRow } from '@/src/shared/ui/ListRow';

import type { SpamActions } from '../hooks/useSpamActions';
import { describeBlock } from '../lib/block-reason';

interface BlockedNumberRowProps {
  number: BlockedNumber;
  onUnblock: SpamActions['unblockRemotes'];
}

export function BlockedNumberRow({ number, onUnblock }: BlockedNumberRowProps): ReactElement {
  const { name } = describeRemoteParty(number);
  const reason = describeBlock(number);
  return (
    <ListRow
      title={name}
      subtitle={number.contact ? `${formatPhoneNumber(number.remote)}\n${reason}` : reason}
      numberOfLines={3}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${name}`}
          variant="text"
          size="small"
          onPress={() => onUnblock({ name, remotes: [number.remote] })}
        />
      }
    />
  );
}
