import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getNextExtension, inviteMember } from '@/src/api/members';
import type { PhoneNumber } from '@/src/api/types';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { useUnsavedChangesGuard } from '@/src/shared/hooks/useUnsavedChangesGuard';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { applyServerErrors } from '@/src/shared/lib/server-errors';

import { useRefreshTeam } from '../hooks/useRefreshTeam';
import { memberSchema } from '../lib/member-form';
import { MemberFields } from './MemberFields';

const TITLE = 'Invite an employee';

export function InviteScreen(): ReactElement {
  const numbers = useNumbers();
  // `gcTime: 0` drops the result on leaving, since the invitation takes that extension.
  const nextExtension = useQuery({
    queryKey: ['next-extension'],
    queryFn: getNextExtension,
    gcTime: 0,
  });

  if (numbers.data && nextExtension.data) {
    return <InviteForm numbers={numbers.data} extension={nextExtension.data.extension} />;
  }
  return (
    <Screen title={TITLE}>
      <QueryContent<unknown> query={numbers.data ? nextExtension : numbers}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

function InviteForm({
  numbers,
  extension,
}: {
  numbers: PhoneNumber[];
  extension: string;
}): ReactElement {
  const showToast = useToast();
  const refreshTeam = useRefreshTeam();
  const form = useForm({
    resolver: yupResolver(memberSchema),
    defaultValues: {
      displayName: '',
      email: '',
      extension,
      numberIds: numbers.map((number) => number.id),
    },
  });
  const { allowNavigation } = useUnsavedChangesGuard(form.formState.isDirty);
  const invite = useMutation({
    mutationFn: inviteMember,
    onSuccess: (member) => {
      void refreshTeam();
      showToast(`Invitation sent to ${member.email}`);
      allowNavigation();
      navigateBack();
    },
    onError: (error) => applyServerErrors(form, error),
  });

  return (
    <Screen
      title={TITLE}
      footer={
        <FormFooter
          control={form.control}
          label="Send invitation"
          loading={invite.isPending}
          onPress={form.handleSubmit((values) => invite.mutate(values))}
        />
      }
    >
      <MemberFields control={form.control} numbers={numbers} />
    </Screen>
  );
}
