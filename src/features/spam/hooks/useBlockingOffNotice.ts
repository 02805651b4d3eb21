import { useCallSettings } from '@/src/features/settings/hooks/useCallSettings';
import { useIsOwner } from '@/src/shared/hooks/useSession';

/** Returns what the member should know while spam blocking is off, and otherwise null. */
export function useBlockingOffNotice(): string | null {
  const isOwner = useIsOwner();
  const isBlockingOff = useCallSettings().data?.spamBlocking === false;
  if (!isBlockingOff) return null;
  return `Every call and text comes through until ${isOwner ? 'you turn' : 'the owner turns'} it on in Settings.`;
}
