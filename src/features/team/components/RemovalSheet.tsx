import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage, isNotFoundError } from '@/src/api/errors';
import {
  cancelInvitation,
  getRemovalPreview,
  removeMember,
  type RemovalPreview,
} from '@/src/api/members';
import type { Member } from '@/src/api/types';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { FieldError } from '@/src/shared/forms/Field';
import { getFirstName } from '@/src/shared/lib/names';
import { Button } from '@/src/shared/ui/Button';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { listRemovalEffects } from '../lib/removal-effects';

/** Fits a 60-character name on a small phone. */
const ROW_LINE_COUNT = 4;

interface RemovalSheetProps {
  member: Member;
  visible: boolean;
  onClose: () => void;
  /** Receives the confirmation to show. */
  onRemoved: (message: string) => void;
}

function getRemovalAction({ displayName, inviteState }: Member) {
  const firstName = getFirstName(displayName);
  return inviteState === 'pending'
    ? {
        title: 'Cancel this invitation?',
        subtitle: `${firstName} won’t be able to join.`,
        confirmLabel: 'Yes, cancel it',
        successMessage: 'Invitation cancelled',
        sendRequest: cancelInvitation,
      }
    : {
        title: `Remove ${firstName}?`,
        subtitle: 'They’ll be signed out right away.',
        confirmLabel: 'Yes, remove',
        successMessage: `${displayName} was removed`,
        sendRequest: removeMember,
      };
}

/** Shows what removing an employee or cancelling their invitation changes, and then does it. */
export function RemovalSheet({
  member,
  visible,
  onClose,
  onRemoved,
}: RemovalSheetProps): ReactElement {
  const action = getRemovalAction(member);
  const preview = useQuery({
    queryKey: ['removal-preview', member.id],
    queryFn: () => getRemovalPreview(member.id),
    enabled: visible,
    staleTime: 0,
    gcTime: 0,
  });
  const removal = useMutation({
    mutationFn: () =>
      action.sendRequest(member.id).catch((error: unknown) => {
        // A 404 means that another phone, or a request whose response was lost, already did it.
        if (!isNotFoundError(error)) throw error;
      }),
    onSuccess: () => onRemoved(action.successMessage),
  });

  function closeSheet(): void {
    if (removal.isError) removal.reset();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      title={action.title}
      subtitle={action.subtitle}
      footer={
        <>
          <FieldError message={removal.error ? getErrorMessage(removal.error) : undefined} />
          <Button
            label={action.confirmLabel}
            variant="destructive"
            disabled={!preview.data}
            loading={removal.isPending}
            onPress={() => removal.mutate()}
          />
        </>
      }
    >
      <QueryContent query={preview} skeleton={<ListSkeleton rowCount={3} />}>
        {(data) => <RemovalEffects member={member} preview={data} />}
      </QueryContent>
    </Sheet>
  );
}

function RemovalEffects({
  member,
  preview,
}: {
  member: Member;
  preview: RemovalPreview;
}): ReactElement {
  return (
    <>
      {preview.routes.length > 0 && (
        <ListGroup label="These will go to voicemail">
          {preview.routes.map((route, index) => (
            <ListRow
              key={index}
              leading={<IconTile icon="voicemail" tone="warning" />}
              title={route}
              numberOfLines={ROW_LINE_COUNT}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup label={preview.routes.length > 0 ? 'What else happens' : 'What happens'}>
        {listRemovalEffects(member, preview).map(({ icon, title, detail }, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={detail}
            numberOfLines={ROW_LINE_COUNT}
          />
        ))}
      </ListGroup>
    </>
  );
}
