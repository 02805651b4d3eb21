import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { startTransfer } from '@/src/api/call-controls';
import { getErrorMessage } from '@/src/api/errors';
import type { Call, Member } from '@/src/api/types';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { FieldError } from '@/src/shared/forms/Field';
import { SearchField } from '@/src/shared/forms/SearchField';
import { SegmentedControl } from '@/src/shared/forms/SegmentedControl';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { useCurrentMember } from '@/src/shared/hooks/useSession';
import { getFirstName } from '@/src/shared/lib/names';
import { Button } from '@/src/shared/ui/Button';

import { applyLegUpdate } from '../lib/live-call-store';
import { canReceiveTransfer, searchTeammates } from '../lib/transfers';
import { TeammatePicker } from './TeammatePicker';

const MODE_OPTIONS = [
  { value: true, label: 'Talk first' },
  { value: false, label: 'Transfer now' },
];

interface TransferSheetProps {
  call: Call;
  visible: boolean;
  onClose: () => void;
}

export function TransferSheet({ call, visible, onClose }: TransferSheetProps): ReactElement {
  const memberId = useCurrentMember().id;
  const membersQuery = useMembers();
  const [isAnnounced, setIsAnnounced] = useState(true);
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const mutation = useMutation({
    mutationFn: (targetId: string) => startTransfer(call.id, { targetId, isAnnounced }),
    onSuccess: applyLegUpdate,
  });

  const teammates = membersQuery.data?.filter((member) => member.id !== memberId) ?? [];
  const hasTeammates = teammates.length > 0;
  const matches = searchTeammates(teammates, query);
  // A single match needs no tap, so that typing an extension is enough.
  const candidate =
    matches.length === 1 ? matches[0] : matches.find((member) => member.id === selectedId);
  const target = candidate && canReceiveTransfer(candidate) ? candidate : undefined;

  function submitTransfer(): void {
    if (target) mutation.mutate(target.id);
  }

  function closeSheet(): void {
    mutation.reset();
    setQuery('');
    onClose();
  }

  const footer = (
    <>
      {mutation.error && <FieldError message={getErrorMessage(mutation.error)} />}
      <Button
        icon="phone-forward"
        label={getSubmitLabel(target, isAnnounced, teammates)}
        disabled={!target}
        loading={mutation.isPending}
        onPress={submitTransfer}
      />
    </>
  );

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      title={`Transfer ${call.contact ? getFirstName(call.contact.name) : 'call'}`}
      footer={hasTeammates && footer}
    >
      <QueryContent query={membersQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {() =>
          hasTeammates ? (
            <>
              <SegmentedControl
                label="How to transfer"
                options={MODE_OPTIONS}
                value={isAnnounced}
                onValueChange={setIsAnnounced}
              />
              <SearchField filled label="Name or extension" value={query} onChangeText={setQuery} />
              <TeammatePicker
                teammates={matches}
                query={query}
                selectedId={target?.id}
                onSelect={(id) => {
                  mutation.reset();
                  setSelectedId(id);
                }}
              />
            </>
          ) : (
            <EmptyState
              icon="account-multiple-outline"
              title="No teammates yet"
              message="Invite someone from the Team tab, and you can transfer calls to them."
            />
          )
        }
      </QueryContent>
    </Sheet>
  );
}

function getSubmitLabel(
  target: Member | undefined,
  isAnnounced: boolean,
  teammates: Member[],
): string {
  if (!target) {
    return teammates.some(canReceiveTransfer) ? 'Choose a teammate' : 'Nobody is available';
  }
  const name = getFirstName(target.displayName);
  return isAnnounced ? `Call ${name} first` : `Transfer to ${name}`;
}
