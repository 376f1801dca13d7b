import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Parsed> extends Omit<FieldProps, 'value' | 'onChangeText'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Props<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...rest} value={field.value} onChangeText={field.onChange} />
  );
}
