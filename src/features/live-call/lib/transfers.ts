import type { CallLeg, CallStep } from '@/src/api/calls';
import type { Call, Member } from '@/src/api/types';
import { getFirstName } from '@/src/shared/lib/names';
import { createWordMatcher, normalizeSearchText } from '@/src/shared/lib/search-text';

const EXTENSION_QUERY_PATTERN = /^(?:ext(?:ension)?\.?|x|#)?\s*(\d+)#?$/;
const FAILURE_PHRASES: Partial<Record<CallStep['kind'], string>> = {
  declined: 'declined',
  no_answer: 'didn’t answer',
  hung_up: 'hung up',
  failed: 'couldn’t connect',
};

/** Whether `memberId` started a transfer of `call` that is still ringing or consulting. */
export function isTransferring(call: Call, memberId: string): boolean {
  return (
    call.memberId === memberId && call.transfer !== null && call.transfer.state !== 'returning'
  );
}

/** Whether `leg` ended in a blind transfer whose outcome is not known yet. */
export function isAwaitingBlindTransfer(leg: CallLeg, memberId: string): boolean {
  return leg.endReason === 'transferred' && isTransferring(leg.call, memberId);
}

/** Says why the latest transfer in `steps` did not complete, or returns null if it has not failed. */
export function describeTransferFailure(steps: CallStep[]): string | null {
  const startIndex = steps.findLastIndex((step) => step.kind === 'started_transfer');
  const resultStep = startIndex === -1 ? undefined : steps[startIndex + 1];
  if (!resultStep) return null;
  if (resultStep.kind === 'cancelled_transfer') return 'Transfer cancelled';
  const phrase = FAILURE_PHRASES[resultStep.kind];
  const [targetName] = resultStep.names;
  return phrase && targetName ? `${getFirstName(targetName)} ${phrase}` : null;
}

export function canReceiveTransfer(member: Member): boolean {
  return member.inviteState === 'accepted' && member.status === 'online' && !member.isOnCall;
}

/** Returns the digits of a query such as "802" or "ext. 802", or null for any other query. */
export function parseExtension(query: string): string | null {
  return EXTENSION_QUERY_PATTERN.exec(normalizeSearchText(query).trim())?.[1] ?? null;
}

/** Filters by name or extension prefix. Members who can receive a transfer come first. */
export function searchTeammates(teammates: Member[], query: string): Member[] {
  const extension = parseExtension(query);
  const matchesWords = createWordMatcher(query);
  return teammates
    .filter((member) =>
      extension === null
        ? matchesWords(member.displayName)
        : member.extension.startsWith(extension),
    )
    .sort(
      (first, second) =>
        Number(canReceiveTransfer(second)) - Number(canReceiveTransfer(first)) ||
        first.displayName.localeCompare(second.displayName),
    );
}
