import { router } from 'expo-router';

import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useAutoReplies } from '../hooks/useAutoReplies';
import { countEnabledReplies } from '../lib/kinds';

function formatEnabledCount(count: number): string {
  return count > 0 ? `${count} on` : 'Off';
}

/** A Settings row, for the owner only. */
export function AutoRepliesRow() {
  const { data: numbers } = useAutoReplies();
  return (
    <ListRow
      title="Auto-replies"
      leading={<IconTile icon="reply-outline" />}
      value={numbers && formatEnabledCount(countEnabledReplies(numbers))}
      chevron
      onPress={() => router.push('/auto-replies')}
    />
  );
}
