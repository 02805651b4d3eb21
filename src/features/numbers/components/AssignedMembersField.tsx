import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { formatMemberStatus } from '@/src/features/receptionist/lib/targets';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { ChoiceRow } from '@/src/shared/forms/ChoiceRow';
import { FieldError } from '@/src/shared/forms/Field';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { Avatar } from '@/src/shared/ui/Avatar';
import { ListGroup } from '@/src/shared/ui/ListGroup';

import type { NumberValues } from '../lib/schemas';

export function AssignedMembersField({
  control,
}: {
  control: Control<NumberValues>;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: 'assignedMemberIds' });
  const membersQuery = useMembers();

  function toggleMember(memberId: string): void {
    const otherIds = field.value.filter((id) => id !== memberId);
    // Sorted, so that toggling twice leaves the form unchanged.
    field.onChange(field.value.includes(memberId) ? otherIds : [...otherIds, memberId].sort());
  }

  return (
    <>
      <QueryContent query={membersQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(members) => (
          <ListGroup
            label="Assigned to"
            hint="They can call and text from this number, and see its history. The owner always can."
          >
            {members.map((member) => (
              <ChoiceRow
                key={member.id}
                role="checkbox"
                leading={<Avatar id={member.id} name={member.displayName} />}
                title={member.displayName}
                subtitle={formatMemberStatus(member)}
                checked={field.value.includes(member.id)}
                onPress={() => toggleMember(member.id)}
              />
            ))}
          </ListGroup>
        )}
      </QueryContent>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
