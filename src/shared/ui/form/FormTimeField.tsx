import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FormControlProps } from '@/src/shared/ui/form/form-control-props';
import {
  type UncontrolledProps,
  useTextController,
} from '@/src/shared/ui/form/use-text-controller';
import { TimeOfDayField, type TimeOfDayFieldProps } from '@/src/shared/ui/TimeOfDayField';

export function FormTimeField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormControlProps<Input, Output> & UncontrolledProps<TimeOfDayFieldProps>): ReactElement {
  const controlledProps = useTextController({ control, name });

  return <TimeOfDayField {...fieldProps} {...controlledProps} />;
}
