import type { ReactElement } from 'react';
import {
  Controller,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import TextField, { type TextFieldProps } from './TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a form whose validation messages are error codes. */
export default function FormTextField<Values extends FieldValues>({
  control,
  name,
  error,
  onChangeText,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message ?? error}
          onBlur={field.onBlur}
          onChangeText={text => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          {...props}
        />
      )}
    />
  );
}
