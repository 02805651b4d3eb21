import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { CallSettingsChanges } from '@/src/api/call-settings';
import { getLoadFailure } from '@/src/shared/components/QueryContent';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { SwitchRow } from '@/src/shared/forms/SwitchRow';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { useIsOwner } from '@/src/shared/hooks/useSession';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useCallSettings, useUpdateCallSettings } from '../hooks/useCallSettings';

export function CallsGroup(): ReactElement {
  const isOwner = useIsOwner();
  return (
    <ListGroup label="Calls">
      {isOwner && <OwnerRows />}
      <ListRow
        leading={<IconTile icon="cancel" />}
        title="Blocked numbers"
        chevron
        onPress={() => router.push('/blocked-numbers')}
      />
    </ListGroup>
  );
}

function OwnerRows(): ReactElement {
  const query = useCallSettings();
  const updateMutation = useUpdateCallSettings();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();

  function saveChanges(changes: CallSettingsChanges): void {
    updateMutation.mutate(changes, {
      onError: showErrorToast,
    });
  }

  async function changeAnnouncement(announceRecording: boolean): Promise<void> {
    const isConfirmed =
      announceRecording ||
      (await confirm({
        title: 'Stop announcing recordings?',
        message:
          'Some states require everyone’s consent before a call is recorded. Without the notice, your team must ask for it themselves.',
        confirmLabel: 'Turn off',
        cancelLabel: 'Keep it on',
        destructive: true,
      }));
    if (isConfirmed) saveChanges({ announceRecording });
  }

  if (!query.data) {
    const failure = getLoadFailure(query);
    return (
      <ListRow
        leading={<IconTile icon="shield-check-outline" tone="neutral" />}
        title="Spam, recording and voicemail"
        subtitle={failure ? `${failure.title}. Tap to try again.` : 'Loading…'}
        onPress={failure ? query.refetch : undefined}
      />
    );
  }

  const { spamBlocking, announceRecording, blockedCallCount, voicemailGreeting } = {
    ...query.data,
    ...(updateMutation.isPending && updateMutation.variables),
  };
  return (
    <>
      <SwitchRow
        leading={<IconTile icon="shield-check-outline" />}
        title="Block spam calls"
        subtitle={
          spamBlocking
            ? `${blockedCallCount || 'None'} blocked this month`
            : 'Every call and text comes through'
        }
        value={spamBlocking}
        onValueChange={(value) => saveChanges({ spamBlocking: value })}
      />
      <SwitchRow
        leading={<IconTile icon="record-circle-outline" />}
        title="Announce recording"
        subtitle={announceRecording ? 'Both sides hear a short notice' : 'Nobody hears a notice'}
        value={announceRecording}
        onValueChange={changeAnnouncement}
      />
      <ListRow
        leading={<IconTile icon="voicemail" />}
        title="Voicemail greeting"
        subtitle={voicemailGreeting ? 'Your recording' : 'Standard'}
        chevron
        onPress={() => router.push('/voicemail-greeting')}
      />
    </>
  );
}
