import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { FormControlProps } from '@/src/shared/ui/form/form-control-props';
import { SelectField, type SelectFieldProps } from '@/src/shared/ui/SelectField';

export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormControlProps<Input, Output> &
  Omit<SelectFieldProps<string>, 'value' | 'onChange' | 'error'>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <SelectField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
