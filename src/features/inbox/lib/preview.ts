import type { Conversation } from '@/src/api/conversations';
import type { Schemas } from '@/src/api/types';
import { formatDuration } from '@/src/shared/lib/duration';
import type { IconName } from '@/src/shared/ui/Icon';

import type { RowLabels } from '../hooks/useRowLabels';

export interface RowPreview {
  text: string;
  icon?: IconName;
  marker?: 'draft' | 'failure' | 'review';
}

interface PreviewContext {
  labels: RowLabels;
  draft: { text: string; photoCount: number } | null;
  /** Whether this phone holds a text that never reached the server. */
  hasUnsentText: boolean;
}

export function formatAuthorPrefix(authorName: string | undefined): string {
  return authorName ? `${authorName}: ` : '';
}

/** Members send only photos, while an inbound attachment can be any file. */
export function describeContent(
  text: string,
  attachmentCount: number,
  direction: 'in' | 'out',
): string {
  if (text.trim()) return text.trim().replace(/\s+/g, ' ');
  if (attachmentCount === 0) return 'Empty message';
  const noun = direction === 'in' ? 'Attachment' : 'Photo';
  return attachmentCount === 1 ? noun : `${attachmentCount} ${noun.toLowerCase()}s`;
}

function describeActivity(preview: Schemas['Preview'], authorName: string | undefined): RowPreview {
  const direction = preview.authorId ? 'out' : 'in';
  const text =
    formatAuthorPrefix(authorName) +
    describeContent(preview.text, preview.attachmentCount, direction);
  switch (preview.kind) {
    case 'missed_call':
      return { text: 'Missed call', icon: 'phone-missed-outline' };
    case 'voicemail':
      return { text: `Voicemail · ${formatDuration(preview.durationSec)}`, icon: 'voicemail' };
    case 'note':
      return { text: `Note · ${text}`, icon: 'lock-outline' };
    case 'text':
      return { text, icon: preview.attachmentCount > 0 ? 'paperclip' : undefined };
  }
}

/** Returns the first that applies. Unread activity takes precedence over a scheduled text. */
export function describePreview(
  { preview, unreadCount, nextScheduledAt, hasTextToReview }: Conversation,
  { labels, draft, hasUnsentText }: PreviewContext,
): RowPreview {
  if (hasUnsentText) return { text: 'Not sent', icon: 'alert-circle', marker: 'failure' };
  if (preview?.isFailed) return { text: 'Not delivered', icon: 'alert-circle', marker: 'failure' };
  if (hasTextToReview) {
    return { text: 'Scheduled text needs review', icon: 'clock-alert-outline', marker: 'review' };
  }
  if (draft) return { text: describeContent(draft.text, draft.photoCount, 'out'), marker: 'draft' };
  if (nextScheduledAt && !(preview && unreadCount > 0)) {
    const sendTime = labels
      .formatSendTime(nextScheduledAt)
      .replace(/^(Today|Tomorrow)/, (day) => day.toLowerCase());
    return { text: `Scheduled for ${sendTime}`, icon: 'clock-outline' };
  }
  if (!preview) return { text: 'No messages yet' };
  return describeActivity(preview, labels.getMemberName(preview.authorId));
}
