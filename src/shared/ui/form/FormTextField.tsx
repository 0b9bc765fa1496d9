import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FormControlProps } from '@/src/shared/ui/form/form-control-props';
import {
  type UncontrolledProps,
  useTextController,
} from '@/src/shared/ui/form/use-text-controller';
import { TextField, type TextFieldProps } from '@/src/shared/ui/TextField';

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormControlProps<Input, Output> & UncontrolledProps<TextFieldProps>): ReactElement {
  const controlledProps = useTextController({ control, name });

  return <TextField {...fieldProps} {...controlledProps} />;
}
