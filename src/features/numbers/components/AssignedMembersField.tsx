import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { MemberChecklist } from '@/src/shared/components/MemberChecklist';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { useMembers } from '@/src/shared/hooks/useMembers';

import type { NumberValues } from '../lib/schemas';

export function AssignedMembersField({
  control,
}: {
  control: Control<NumberValues>;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: 'assignedMemberIds' });
  const membersQuery = useMembers();

  return (
    <QueryContent query={membersQuery} skeleton={<ListSkeleton rowCount={2} />}>
      {(members) => (
        <MemberChecklist
          label="Assigned to"
          hint="They can call and text from this number, and see its history. The owner always can."
          members={members}
          selectedIds={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    </QueryContent>
  );
}
