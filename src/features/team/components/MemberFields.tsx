import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { Member, PhoneNumber } from '@/src/api/types';
import { ChoiceRow } from '@/src/shared/forms/ChoiceRow';
import { FieldError } from '@/src/shared/forms/Field';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';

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

  function toggleNumber(toggledId: string): void {
    const numberIds = numbers.map((number) => number.id);
    field.onChange(numberIds.filter((id) => field.value.includes(id) !== (id === toggledId)));
  }

  return (
    <>
      <ListGroup label="Numbers" hint="They can call from these numbers and see their calls.">
        {numbers.map((number) => (
          <ChoiceRow
            key={number.id}
            role="checkbox"
            leading={<IconTile icon="phone-outline" />}
            title={number.label}
            subtitle={formatPhoneNumber(number.e164)}
            checked={field.value.includes(number.id)}
            onPress={() => toggleNumber(number.id)}
          />
        ))}
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
