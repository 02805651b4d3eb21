import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { getUnsentTextCount } from '@/src/data/user-storage';
import { getUnsyncedMemoCount } from '@/src/features/memos/lib/queue-store';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useSignOut } from '@/src/shared/hooks/useAuthentication';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';
import { useColors } from '@/src/theme';

function getSignOutWarning(textCount: number, memoCount: number): string {
  const texts = textCount === 1 ? '1 text hasn’t' : `${textCount} texts haven’t`;
  const memos = memoCount === 1 ? '1 memo hasn’t' : `${memoCount} memos haven’t`;
  const sentences = [
    textCount > 0 && `${texts} been sent and will be deleted, along with your drafts.`,
    memoCount > 0 && `${memos} synced and will be lost.`,
    'Business calls will stop ringing on this phone.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function AccountActions(): ReactElement {
  const colors = useColors();
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: getSignOutWarning(getUnsentTextCount(), getUnsyncedMemoCount()),
      confirmLabel: 'Yes, sign out',
      destructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <ListGroup label="Account">
      <ListRow
        aria-label="Sign out"
        leading={<IconTile icon="logout" />}
        title="Sign out"
        trailing={signOut.isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
        disabled={signOut.isPending}
        onPress={confirmSignOut}
      />
      <ListRow
        leading={<IconTile icon="trash-can-outline" tone="error" />}
        title="Delete account"
        titleColor="error"
        chevron
        onPress={() => router.push('/delete-account')}
      />
    </ListGroup>
  );
}
