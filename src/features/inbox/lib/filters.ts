import type { InboxFilter } from '@/src/api/conversations';
import type { IconName } from '@/src/shared/ui/Icon';

interface FilterDefinition {
  label: string;
  emptyState: { icon: IconName; badgeIcon?: IconName; title: string; message: string };
}

/** In the order of their chips. */
export const INBOX_FILTERS: Record<InboxFilter, FilterDefinition> = {
  all: {
    label: 'All',
    emptyState: {
      icon: 'message-text-outline',
      badgeIcon: 'square-edit-outline',
      title: 'No conversations yet',
      message:
        'Texts from your customers show up here, shared with your team. Tap the pencil to send the first one.',
    },
  },
  unread: {
    label: 'Unread',
    emptyState: {
      icon: 'message-check-outline',
      title: 'You’re all caught up',
      message: 'New texts and voicemails wait here until you read them.',
    },
  },
};
