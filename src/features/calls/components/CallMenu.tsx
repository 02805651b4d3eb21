import { useState, type ReactElement } from 'react';

import type { Call } from '@/src/api/types';
import { useBlockedRemotes } from '@/src/features/spam/hooks/useBlockedNumbers';
import { useSpamActions } from '@/src/features/spam/hooks/useSpamActions';
import { ActionSheet } from '@/src/shared/feedback/ActionSheet';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { IconButton } from '@/src/shared/ui/IconButton';

/** Call Detail's "More" button, for a `call` whose caller ID is not withheld. */
export function CallMenu({ call }: { call: Call }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { markSpam, unblockRemotes } = useSpamActions();
  const target = { name: describeRemoteParty(call).name, remotes: [call.remote] };
  const isBlocked = Boolean(useBlockedRemotes(target.remotes)?.length);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="More"
        variant="outlined"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={target.name}
        onClose={() => setIsOpen(false)}
        actions={[
          isBlocked
            ? {
                label: 'Unblock',
                icon: 'shield-off-outline',
                onPress: () => unblockRemotes(target),
              }
            : {
                label: 'Mark spam',
                icon: 'cancel',
                isDestructive: true,
                onPress: () => markSpam(target),
              },
        ]}
      />
    </>
  );
}
