import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { formatDistanceToNow } from 'date-fns';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { updateCachedMember, updateMember } from '@/src/api/members';
import type { Member, PhoneNumber } from '@/src/api/types';
import { EditorPlaceholder } from '@/src/shared/components/EditorPlaceholder';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { useUnsavedChangesGuard } from '@/src/shared/hooks/useUnsavedChangesGuard';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { describePresence } from '@/src/shared/lib/member-status';
import { applyServerErrors } from '@/src/shared/lib/server-errors';
import { Button } from '@/src/shared/ui/Button';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useRefreshTeam } from '../hooks/useRefreshTeam';
import { memberSchema, type MemberValues } from '../lib/member-form';
import { MemberFields } from './MemberFields';
import { ProfileCard } from './ProfileCard';
import { RemovalSheet } from './RemovalSheet';
import { ResendInvitationButton } from './ResendInvitationButton';

export function MemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const members = useMembers();
  const numbers = useNumbers();
  const member = members.data?.find((candidate) => candidate.id === id);

  if (member && numbers.data) return <MemberForm member={member} numbers={numbers.data} />;
  return (
    <EditorPlaceholder
      title="Team member"
      query={member ? numbers : members}
      notFound={{
        icon: 'account-off-outline',
        title: 'Not on your team',
        message: 'They may have been removed, or their invitation was declined or cancelled.',
      }}
    />
  );
}

function MemberForm({ member, numbers }: { member: Member; numbers: PhoneNumber[] }): ReactElement {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const refreshTeam = useRefreshTeam();
  const { displayName, email, extension, numberIds } = member;
  const form = useForm({
    resolver: yupResolver(memberSchema),
    defaultValues: { displayName, email, extension, numberIds },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { allowNavigation } = useUnsavedChangesGuard(isDirty);
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const isPending = member.inviteState === 'pending';

  function closeForm(message: string): void {
    void refreshTeam();
    showToast(message);
    allowNavigation();
    navigateBack();
  }
  const save = useMutation({
    // Untouched `numberIds` are omitted, so an assignment made elsewhere in the meantime stays.
    mutationFn: (values: MemberValues) =>
      updateMember(member.id, { ...values, numberIds: dirtyFields.numberIds && values.numberIds }),
    onSuccess: (savedMember) => {
      updateCachedMember(queryClient, savedMember);
      closeForm(
        savedMember.email === email ? 'Changes saved' : `Invitation sent to ${savedMember.email}`,
      );
    },
    onError: (error) => applyServerErrors(form, error),
  });

  return (
    <Screen
      title={isPending ? 'Invitation' : 'Team member'}
      footer={
        <FormFooter
          control={form.control}
          label="Save changes"
          loading={save.isPending}
          onPress={form.handleSubmit((values) => save.mutate(values))}
        />
      }
    >
      {isPending ? (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="email-outline" tone="warning" />}
            title="Hasn’t joined yet"
            subtitle={`Invited ${formatDistanceToNow(member.createdAt, { addSuffix: true })}`}
            trailing={<ResendInvitationButton member={member} />}
          />
        </ListGroup>
      ) : (
        <ProfileCard member={member} detail={describePresence(member)} />
      )}
      <MemberFields control={form.control} numbers={numbers} member={member} />
      {member.role !== 'owner' && (
        <>
          <Button
            label={isPending ? 'Cancel invitation' : 'Remove from team'}
            variant="destructiveTonal"
            onPress={() => setIsRemovalOpen(true)}
          />
          <RemovalSheet
            member={member}
            visible={isRemovalOpen}
            onClose={() => setIsRemovalOpen(false)}
            onRemoved={closeForm}
          />
        </>
      )}
    </Screen>
  );
}
