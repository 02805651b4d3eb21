import type { RemovalPreview } from '@/src/api/members';
import type { Member } from '@/src/api/types';
import { formatQuantity } from '@/src/shared/lib/quantity';
import type { IconName } from '@/src/shared/ui/Icon';

export interface RemovalEffect {
  icon: IconName;
  title: string;
  detail: string;
}

/** Lists what changes for the team when `member` is removed, apart from the routes to them. */
export function listRemovalEffects(
  member: Member,
  { emptiedGroupNames, conversationCount, scheduledTextCount }: RemovalPreview,
): RemovalEffect[] {
  const effects: RemovalEffect[] = [];
  if (member.isOnCall) {
    effects.push({
      icon: 'phone-hangup-outline',
      title: 'They’re on a call now',
      detail: 'Removing them hangs up their phone.',
    });
  }
  for (const name of emptiedGroupNames) {
    effects.push({
      icon: 'account-group-outline',
      title: `${name} will be empty`,
      detail: 'Its calls will count as unanswered.',
    });
  }
  if (conversationCount > 0) {
    effects.push({
      icon: 'message-outline',
      title: formatQuantity(conversationCount, 'conversation'),
      detail: 'Unassigned, for anyone to pick up.',
    });
  }
  if (scheduledTextCount > 0) {
    effects.push({
      icon: 'clock-outline',
      title: formatQuantity(scheduledTextCount, 'scheduled text'),
      detail: 'Held for your team to send or delete.',
    });
  }
  if (member.inviteState === 'accepted') {
    effects.push({
      icon: 'history',
      title: 'Their history stays',
      detail: 'Calls, texts and notes keep their name.',
    });
  }
  effects.push({
    icon: 'dialpad',
    title: `Extension ${member.extension} becomes free`,
    detail: 'You can give it to someone else.',
  });
  return effects;
}
