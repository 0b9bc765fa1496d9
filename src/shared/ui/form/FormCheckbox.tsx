import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Checkbox, type CheckboxProps } from '@/src/shared/ui/Checkbox';
import type { FormControlProps } from '@/src/shared/ui/form/form-control-props';

export function FormCheckbox<Input extends FieldValues, Output>({
  control,
  name,
  ...checkboxProps
}: FormControlProps<Input, Output> & Pick<CheckboxProps, 'label' | 'hint'>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <Checkbox
      {...checkboxProps}
      isChecked={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
