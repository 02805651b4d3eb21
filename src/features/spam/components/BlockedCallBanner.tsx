import type { ReactElement } from 'react';

import type { Block } from '@/src/api/blocked-numbers';
import type { Call } from '@/src/api/types';
import { Banner } from '@/src/shared/feedback/Banner';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';

import { useBlockedRemotes } from '../hooks/useBlockedNumbers';
import { useSpamActions } from '../hooks/useSpamActions';
import { describeBlock } from '../lib/block-reason';

type BlockedCall = Pick<Call, 'remote' | 'contact' | 'blockReason' | 'reportCount'>;

/** Says why `call` was blocked and offers Unblock. It renders nothing for any other call. */
export function BlockedCallBanner({ call }: { call: BlockedCall }): ReactElement | null {
  const { blockReason: reason, reportCount } = call;
  return reason ? <ReasonBanner call={call} block={{ reason, reportCount }} /> : null;
}

function ReasonBanner({ call, block }: { call: BlockedCall; block: Block }): ReactElement {
  const { unblockRemotes } = useSpamActions();
  const remotes = [call.remote];
  const isUnblocked = useBlockedRemotes(remotes)?.length === 0;
  const { name } = describeRemoteParty(call);

  return isUnblocked ? (
    <Banner
      tone="success"
      title="No longer blocked"
      message="This call was blocked as spam. Their next call will ring."
    />
  ) : (
    <Banner
      icon="shield-check-outline"
      title={describeBlock(block)}
      message="Deskbell blocked this call, so nobody’s phone rang."
      action={{ label: 'Unblock', onPress: () => unblockRemotes({ name, remotes }) }}
    />
  );
}
