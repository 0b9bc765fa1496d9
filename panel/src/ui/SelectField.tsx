import type { ComponentProps, ReactElement } from 'react';

import { Field, type FieldProps } from '@/panel/src/ui/Field';
import type { Option } from '@/src/shared/ui/option';

type SelectFieldProps = FieldProps &
  ComponentProps<'select'> & {
    options: readonly Option<string>[];
    /** Adds a first option whose value is the empty string. */
    emptyLabel?: string;
  };

export function SelectField({
  label,
  hint,
  error,
  options,
  emptyLabel,
  ...selectProps
}: SelectFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => (
        <select {...controlProps} {...selectProps}>
          {emptyLabel && <option value="">{emptyLabel}</option>}
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}
