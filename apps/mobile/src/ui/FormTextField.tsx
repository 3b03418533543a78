import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  name: FieldPath<Values>;
  /** Not needed inside a FormProvider. */
  control?: Control<Values, unknown, Output>;
}

export function FormTextField<Values extends FieldValues, Output = Values>({
  name,
  control,
  ...textField
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ name, control });
  return (
    <TextField
      {...textField}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
