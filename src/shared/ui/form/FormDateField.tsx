import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DateField, type DateFieldProps } from '@/src/shared/ui/DateField';
import type { FormControlProps } from '@/src/shared/ui/form/form-control-props';
import {
  type UncontrolledProps,
  useTextController,
} from '@/src/shared/ui/form/use-text-controller';

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormControlProps<Input, Output> & UncontrolledProps<DateFieldProps>): ReactElement {
  const controlledProps = useTextController({ control, name });

  return <DateField {...fieldProps} {...controlledProps} />;
}
