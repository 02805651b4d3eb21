import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useSavedReplies } from '../hooks/useSavedReplies';

export function SavedRepliesRow(): ReactElement {
  const replyCount = useSavedReplies().data?.length;
  return (
    <ListRow
      title="Saved replies"
      value={replyCount === 0 ? 'None' : replyCount?.toString()}
      leading={<IconTile icon="lightning-bolt-outline" />}
      chevron
      onPress={() => router.push('/saved-replies')}
    />
  );
}
