import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Transforms typed text before it is stored in the form. */
  formatText?: (text: string) => string;
}

/** A TextField bound to a react-hook-form field, including its error and focus on error. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  formatText,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
