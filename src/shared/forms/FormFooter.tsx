import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Button, type ButtonProps } from '@/src/shared/ui/Button';

import { FieldError } from './Field';

/** The submit button, under the root error or a notice of field errors that may be out of view. */
export function FormFooter<Values extends FieldValues>({
  control,
  ...buttonProps
}: ButtonProps & { control: Control<Values> }) {
  const { errors } = useFormState({ control });
  const summary =
    Object.keys(errors).length > 0 ? 'Fix the errors above, then try again.' : undefined;
  return (
    <>
      <FieldError message={errors.root?.message ?? summary} />
      <Button {...buttonProps} />
    </>
  );
}
