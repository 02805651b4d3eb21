import type { AutoRepliesInput } from '@/src/api/auto-replies';
import type { IconName } from '@/src/shared/ui/Icon';

export type AutoReplyKind = keyof AutoRepliesInput;

interface KindDescription {
  title: string;
  triggerDescription: string;
  fieldLabel: string;
  icon: IconName;
  /** Uses straight apostrophes: a curly one cuts a segment from 160 characters to 70. */
  buildSuggestion: (businessName: string) => string;
}

export const AUTO_REPLY_KINDS: AutoReplyKind[] = ['missedCall', 'away'];

export const KIND_DESCRIPTIONS: Record<AutoReplyKind, KindDescription> = {
  missedCall: {
    title: 'Missed call',
    triggerDescription: 'Nobody answers, or the caller leaves a voicemail',
    fieldLabel: 'Missed call reply',
    icon: 'phone-missed-outline',
    buildSuggestion: (businessName) =>
      `${businessName}: Sorry we missed your call! Text us here and we'll get right back to you.`,
  },
  away: {
    title: 'Away',
    triggerDescription: 'A text arrives while everyone with this number is offline',
    fieldLabel: 'Away reply',
    icon: 'weather-night',
    buildSuggestion: (businessName) =>
      `${businessName}: Thanks for your text! We're away right now and will reply as soon as we're back.`,
  },
};

export function countEnabledReplies(numbers: AutoRepliesInput[]): number {
  return numbers.flatMap((replies) => AUTO_REPLY_KINDS.filter((kind) => replies[kind].isEnabled))
    .length;
}
