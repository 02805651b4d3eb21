import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { Member, PhoneNumber } from '@/src/api/types';
import { Checklist } from '@/src/shared/forms/Checklist';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { IconTile } from '@/src/shared/ui/IconTile';

import type { MemberValues } from '../lib/member-form';

interface MemberFieldsProps {
  control: Control<MemberValues>;
  numbers: PhoneNumber[];
  /** Undefined for a new invitation. */
  member?: Member;
}

export function MemberFields({ control, numbers, member }: MemberFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
      {member?.inviteState !== 'accepted' && (
        <FormTextField
          control={control}
          name="email"
          label="Email"
          hint={
            member
              ? 'If you change it, the invitation goes to the new address.'
              : 'They’ll sign in with this address.'
          }
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      <FormTextField
        control={control}
        name="extension"
        label="Extension"
        hint="Callers can dial it during your receptionist’s greeting."
        icon="dialpad"
        inputMode="numeric"
      />
      {member?.role !== 'owner' && numbers.length > 0 && (
        <NumberChoices control={control} numbers={numbers} />
      )}
    </>
  );
}

function NumberChoices({ control, numbers }: MemberFieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'numberIds' });
  const options = numbers.map((number) => ({
    id: number.id,
    title: number.label,
    subtitle: formatPhoneNumber(number.e164),
    leading: <IconTile icon="phone-outline" />,
  }));

  return (
    <Checklist
      label="Numbers"
      hint="They can call and text from these numbers, and see their history."
      options={options}
      selectedIds={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
