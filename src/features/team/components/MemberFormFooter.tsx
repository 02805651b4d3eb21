import type { ReactElement } from 'react';
import { useFormState, type Control } from 'react-hook-form';

import { FieldError } from '@/src/shared/forms/Field';
import { Button, type ButtonProps } from '@/src/shared/ui/Button';

import type { MemberValues } from '../lib/member-form';

/** The submit button, under any error that belongs to no field, so that error is always in view. */
export function MemberFormFooter({
  control,
  ...buttonProps
}: ButtonProps & { control: Control<MemberValues> }): ReactElement {
  const { errors } = useFormState({ control });
  return (
    <>
      <FieldError message={errors.root?.message} />
      <Button {...buttonProps} />
    </>
  );
}
