import type { ComponentProps, ReactElement } from 'react';

import { Field, type FieldProps } from '@/panel/src/ui/Field';

type TextFieldProps = FieldProps & ComponentProps<'input'>;

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => <input spellCheck={false} {...controlProps} {...inputProps} />}
    </Field>
  );
}
