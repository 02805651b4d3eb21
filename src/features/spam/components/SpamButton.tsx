import type { ReactElement } from 'react';

import { Button } from '@/src/shared/ui/Button';

import { useBlockedRemotes } from '../hooks/useBlockedNumbers';
import { useSpamActions, type SpamTarget } from '../hooks/useSpamActions';

/** Offers Unblock if every one of `remotes` is blocked, and otherwise Mark spam. */
export function SpamButton(target: SpamTarget): ReactElement {
  const { markSpam, unblock } = useSpamActions();
  const isBlocked = useBlockedRemotes(target.remotes)?.length === target.remotes.length;
  return isBlocked ? (
    <Button
      label="Unblock"
      icon="shield-off-outline"
      variant="tonal"
      onPress={() => unblock(target)}
    />
  ) : (
    <Button
      label="Mark spam"
      icon="cancel"
      variant="destructiveTonal"
      onPress={() => markSpam(target)}
    />
  );
}
