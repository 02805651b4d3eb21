import { yupResolver } from '@hookform/resolvers/yup';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getNextExtension, inviteMember } from '@/src/api/members';
import type { Member, PhoneNumber } from '@/src/api/types';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { useCloseEditor } from '@/src/shared/hooks/useCloseEditor';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { useSubmitForm } from '@/src/shared/hooks/useSubmitForm';
import { Screen } from '@/src/shared/layout/Screen';

import { useRefreshTeam } from '../hooks/useRefreshTeam';
import { memberSchema, type MemberValues } from '../lib/member-form';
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
  const closeEditor = useCloseEditor(form.formState.isDirty);

  async function sendInvitation(values: MemberValues): Promise<Member> {
    const member = await inviteMember(values);
    void refreshTeam();
    return member;
  }
  const { submitForm, isSaving } = useSubmitForm(form, sendInvitation, ({ email }) =>
    closeEditor(`Invitation sent to ${email}`),
  );

  return (
    <Screen
      title={TITLE}
      footer={
        <FormFooter
          control={form.control}
          label="Send invitation"
          loading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <MemberFields control={form.control} numbers={numbers} />
    </Screen>
  );
}
