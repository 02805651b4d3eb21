import { yupResolver } from '@hookform/resolvers/yup';
import { useQueryClient } from '@tanstack/react-query';
import { formatDistanceToNow } from 'date-fns';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { updateCachedMember, updateMember } from '@/src/api/members';
import type { Member, PhoneNumber } from '@/src/api/types';
import { EditorPlaceholder } from '@/src/shared/components/EditorPlaceholder';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { useCloseEditor } from '@/src/shared/hooks/useCloseEditor';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { useSubmitForm } from '@/src/shared/hooks/useSubmitForm';
import { Screen } from '@/src/shared/layout/Screen';
import { pickDirtyValues } from '@/src/shared/lib/dirty-values';
import { describePresence } from '@/src/shared/lib/member-status';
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
  const refreshTeam = useRefreshTeam();
  const { displayName, email, extension, numberIds } = member;
  const form = useForm({
    resolver: yupResolver(memberSchema),
    defaultValues: { displayName, email, extension, numberIds },
  });
  const { isDirty, dirtyFields } = form.formState;
  const closeEditor = useCloseEditor(isDirty);
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const isPending = member.inviteState === 'pending';

  async function saveMember(values: MemberValues): Promise<Member> {
    // An unedited field is omitted, so that a change made on another phone meanwhile stays.
    const savedMember = await updateMember(member.id, pickDirtyValues(values, dirtyFields));
    updateCachedMember(queryClient, savedMember);
    void refreshTeam();
    return savedMember;
  }
  const { submitForm, isSaving } = useSubmitForm(form, saveMember, (savedMember) => {
    const hasNewEmail = savedMember.email !== form.formState.defaultValues?.email;
    closeEditor(hasNewEmail ? `Invitation sent to ${savedMember.email}` : 'Changes saved');
  });

  function finishRemoval(message: string): void {
    void refreshTeam();
    closeEditor(message);
  }

  return (
    <Screen
      title={isPending ? 'Invitation' : 'Team member'}
      footer={
        <FormFooter
          control={form.control}
          label="Save changes"
          loading={isSaving}
          onPress={submitForm}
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
            icon="account-remove-outline"
            onPress={() => setIsRemovalOpen(true)}
          />
          <RemovalSheet
            member={member}
            visible={isRemovalOpen}
            onClose={() => setIsRemovalOpen(false)}
            onRemoved={finishRemoval}
          />
        </>
      )}
    </Screen>
  );
}
