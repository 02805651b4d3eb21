import type { Conversation } from '@/src/api/conversations';
import { formatDuration } from '@/src/shared/lib/duration';
import type { IconName } from '@/src/shared/ui/Icon';

export interface RowPreview {
  text: string;
  icon?: IconName;
  marker?: 'draft' | 'failure';
}

interface PreviewContext {
  authorName: string | undefined;
  draft: { text: string; photoCount: number } | null;
  /** Whether this phone holds a text that never reached the server. */
  hasUnsentText: boolean;
}

export function formatAuthorPrefix(authorName: string | undefined): string {
  return authorName ? `${authorName}: ` : '';
}

function describeContent(text: string, photoCount: number): string {
  if (text.trim()) return text.trim().replace(/\s+/g, ' ');
  if (photoCount === 0) return 'Empty message';
  return photoCount === 1 ? 'Photo' : `${photoCount} photos`;
}

/** A failure takes precedence over a draft, and a draft over the latest activity. */
export function describePreview(
  preview: Conversation['preview'],
  { authorName, draft, hasUnsentText }: PreviewContext,
): RowPreview {
  if (hasUnsentText) return { text: 'Not sent', icon: 'alert-circle', marker: 'failure' };
  if (preview?.isFailed) return { text: 'Not delivered', icon: 'alert-circle', marker: 'failure' };
  if (draft) return { text: describeContent(draft.text, draft.photoCount), marker: 'draft' };
  if (!preview) return { text: 'No messages yet' };

  switch (preview.kind) {
    case 'missed_call':
      return { text: 'Missed call', icon: 'phone-missed-outline' };
    case 'voicemail':
      return { text: `Voicemail · ${formatDuration(preview.durationSec)}`, icon: 'voicemail' };
    case 'note':
      return {
        text: `${authorName ? `Note from ${authorName === 'You' ? 'you' : authorName}` : 'Note'}: ${preview.text}`,
        icon: 'lock-outline',
      };
    case 'text':
      return {
        text:
          formatAuthorPrefix(authorName) + describeContent(preview.text, preview.attachmentCount),
        icon: preview.attachmentCount > 0 ? 'image-outline' : undefined,
      };
  }
}
