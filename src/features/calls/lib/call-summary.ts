import type { Call } from '@/src/api/types';
import { formatDuration } from '@/src/shared/lib/duration';
import { getFirstName } from '@/src/shared/lib/names';
import type { IconName } from '@/src/shared/ui/Icon';
import type { Tone } from '@/src/theme';

export interface CallBadge {
  label: string;
  tone: Tone;
  icon?: IconName;
  dot?: boolean;
}

const RECORDED_BADGE: CallBadge = {
  label: 'Recorded',
  tone: 'primary',
  icon: 'record-circle-outline',
};

const BLOCK_REASON_LABELS = { marked: 'Marked as spam', reported: 'Reported as spam' };

export function describeDirection(call: Call): string {
  return call.direction === 'in' ? 'Incoming' : 'Outgoing';
}

export function getDirectionIcon(call: Call): IconName {
  if (call.state === 'missed') return 'phone-missed';
  if (call.transferredFromName) return 'phone-forward-outline';
  return call.direction === 'in' ? 'phone-incoming-outline' : 'phone-outgoing-outline';
}

export function getCallBadge(call: Call): CallBadge | null {
  switch (call.state) {
    case 'ringing':
      return { label: call.direction === 'in' ? 'Ringing' : 'Calling', tone: 'success', dot: true };
    case 'active':
      return { label: 'In progress', tone: 'success', dot: true };
    case 'missed':
      return { label: 'Missed', tone: 'error' };
    case 'voicemail':
      return { label: 'Voicemail', tone: 'warning', icon: 'voicemail' };
    case 'texted':
      return { label: 'Texted', tone: 'primary', icon: 'message-text-outline' };
    case 'blocked':
      return { label: 'Blocked', tone: 'neutral' };
    case 'ended':
      if (call.recordingCount > 0) return RECORDED_BADGE;
      return call.answeredAt === null ? { label: 'No answer', tone: 'neutral' } : null;
  }
}

/** Returns the length of the conversation or voicemail, or null if the call had neither. */
export function formatCallLength(call: Call): string | null {
  if (call.voicemail) return formatDuration(call.voicemail.durationSec);
  return call.answeredAt && call.endedAt ? formatDuration(call.durationSec) : null;
}

/** Formats as "Maya", or "Maya to Theo" after a transfer. */
function formatMemberNames({ transferredFromName, memberName }: Call): string {
  return [transferredFromName, memberName]
    .flatMap((name) => (name ? getFirstName(name) : []))
    .join(' to ');
}

/** Formats as "Main line · Maya · 4:12". A missed call names its route in place of a member. */
export function summarizeCall(call: Call): string {
  if (call.blockReason) return `${call.numberLabel} · ${BLOCK_REASON_LABELS[call.blockReason]}`;
  const length = formatCallLength(call);
  const routeName = length ? null : call.routeName;
  const handler = call.memberName ? formatMemberNames(call) : routeName;
  return [call.numberLabel, handler, length].filter(Boolean).join(' · ');
}
