import type { InboxFilter } from '@/src/api/conversations';
import type { IconName } from '@/src/shared/ui/Icon';

interface FilterDefinition {
  label: string;
  emptyState: { icon: IconName; badgeIcon?: IconName; title: string; message: string };
}

/** In the order of their chips. */
export const INBOX_FILTERS: Record<InboxFilter, FilterDefinition> = {
  open: {
    label: 'Open',
    emptyState: {
      icon: 'message-text-outline',
      badgeIcon: 'square-edit-outline',
      title: 'No open conversations',
      message: 'Customers’ texts show up here for your whole team. Tap the pencil to send one.',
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
  needs_reply: {
    label: 'Needs reply',
    emptyState: {
      icon: 'timer-sand-empty',
      badgeIcon: 'check',
      title: 'Nobody is waiting',
      message:
        'Customers show up here, longest wait first, until someone texts back or talks to them.',
    },
  },
  mine: {
    label: 'Mine',
    emptyState: {
      icon: 'account-check-outline',
      title: 'Nothing assigned to you',
      message: 'Touch and hold a conversation to take it yourself or hand it to a teammate.',
    },
  },
  done: {
    label: 'Done',
    emptyState: {
      icon: 'check-circle-outline',
      title: 'Nothing marked done',
      message: 'Swipe a conversation left when it’s handled. A new text or missed call reopens it.',
    },
  },
  spam: {
    label: 'Spam',
    emptyState: {
      icon: 'shield-check-outline',
      title: 'No spam',
      message: 'Texts from blocked numbers are kept here, without notifying anyone.',
    },
  },
};
